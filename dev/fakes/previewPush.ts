import { ServerPushGateway } from '../../src/adapters/push/serverPushGateway';
import type { SessionManager } from '../../src/services/session/sessionManager';
import type { TankPage } from '../../src/types/api';
import type { PushBackend, PushGateway } from '../../src/types/push';
import { FakePushGateway } from './fakePushGateway';

let currentGateway: FakePushGateway | undefined;

export function createPreviewPushGateway(backend: PushBackend): PushGateway {
  currentGateway = new FakePushGateway(new ServerPushGateway(backend));
  return currentGateway;
}

/** Adds `reportTankLevel('MT-01', 4)` to the browser's console. It changes nothing on the server. */
export function exposeTankAlarm(sessionManager: SessionManager): void {
  async function reportTankLevel(code: string, remainingT: number): Promise<void> {
    const session = await sessionManager.restore();
    const page = await session?.client.get<TankPage>('/tanks', { search: code });
    const tank = page?.items.find((each) => each.code === code);
    if (!tank) throw new Error(`The signed-in account has no tank with code=${code}`);
    await currentGateway?.reportTankLevel(tank, remainingT);
  }
  Object.assign(globalThis, { reportTankLevel });
}
