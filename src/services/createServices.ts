import type { AppDependencies } from '../types/dependencies';
import { Connectivity } from './api/connectivity';
import { ServerClock } from './api/serverClock';
import { SessionManager } from './session/sessionManager';

/** The services that live as long as the process. Those of an account are on its Session. */
export interface Services {
  clock: ServerClock;
  sessionManager: SessionManager;
}

export function createServices(dependencies: AppDependencies): Services {
  const clock = new ServerClock(dependencies.storage);
  const connectivity = new Connectivity(dependencies);
  const sessionManager = new SessionManager({ dependencies, clock, connectivity });
  return { clock, sessionManager };
}
