import type { AppDependencies } from '../types/dependencies';
import type { DeviceFix, FixHandler } from '../types/location';
import { Connectivity } from './api/connectivity';
import { ServerClock } from './api/serverClock';
import { SessionManager } from './session/sessionManager';

/** The services that live as long as the process. Those of an account are on its Session. */
export interface Services {
  clock: ServerClock;
  sessionManager: SessionManager;
  /** Takes the fixes of the location updates, which can outlive the process that started them. */
  receiveFixes: FixHandler;
}

export function createServices(dependencies: AppDependencies): Services {
  const clock = new ServerClock(dependencies.storage);
  const connectivity = new Connectivity(dependencies);
  const sessionManager = new SessionManager({ dependencies, clock, connectivity });

  async function receiveFixes(fixes: DeviceFix[]): Promise<void> {
    const session = await sessionManager.restore();
    if (!session) return dependencies.location.stopUpdates();
    await session.location.reportFixes(fixes);
    await session.push.receive();
  }

  return { clock, sessionManager, receiveFixes };
}
