import { createServices, type Services } from '../../src/services/createServices';
import type { Session } from '../../src/services/session/session';
import type { Account } from '../../src/types/api';
import type { AppDependencies } from '../../src/types/dependencies';
import { addAuthRoutes } from '../fakes/api/authRoutes';
import { FakeApi } from '../fakes/api/fakeApi';
import { FakeDateTimeInput } from '../fakes/FakeDateTimeInput';
import { FakeDeviceMonitor } from '../fakes/fakeDeviceMonitor';
import { FakeLocationGateway } from '../fakes/fakeLocationGateway';
import { FakeNotifier } from '../fakes/fakeNotifier';
import { FakePhotoGateway } from '../fakes/fakePhotoGateway';
import { FakePushGateway } from '../fakes/fakePushGateway';
import { createFakeTokenStore } from '../fakes/fakeTokenStore';
import { SchematicMapSurface } from '../fakes/map/SchematicMapSurface';
import { MemoryStorage } from '../fakes/memoryStorage';
import { buildAccount } from './factories/accounts';

export interface TestDependencies extends AppDependencies {
  api: FakeApi;
  device: FakeDeviceMonitor;
  storage: MemoryStorage;
  photos: FakePhotoGateway;
  location: FakeLocationGateway;
  notifier: FakeNotifier;
}

export interface TestSessionOptions {
  api?: FakeApi;
  /** A manager by default. */
  account?: Account;
  dependencies?: Partial<TestDependencies>;
}

export interface TestSession {
  api: FakeApi;
  dependencies: TestDependencies;
  services: Services;
  session: Session;
}

const startedSessions: Session[] = [];

afterEach(async () => {
  await Promise.all(startedSessions.splice(0).map((session) => session.end()));
});

export function createTestDependencies(api = new FakeApi()): TestDependencies {
  return {
    api,
    apiUrl: 'https://api.drumway.test',
    appVersion: '1.0.0',
    httpAdapter: api.httpAdapter,
    openSocket: api.openSocket,
    device: new FakeDeviceMonitor(),
    tokenStore: createFakeTokenStore(new MemoryStorage()),
    storage: new MemoryStorage(),
    photos: new FakePhotoGateway(),
    location: new FakeLocationGateway(),
    createPushGateway: () => new FakePushGateway(),
    notifier: new FakeNotifier(),
    sharePdf: jest.fn(async () => undefined),
    clearFileCache: jest.fn(async () => undefined),
    DateTimeInput: FakeDateTimeInput,
    MapSurface: SchematicMapSurface,
  };
}

/** Creates the services, as a launch of the app does. Their sessions end after the test. */
export function createTestServices(dependencies: AppDependencies): Services {
  const services = createServices(dependencies);
  const { state } = services.sessionManager;
  state.subscribe(() => {
    const currentState = state.get();
    if (currentState.status === 'signed_in') startedSessions.push(currentState.session);
  });
  return services;
}

export async function startTestSession({
  api = new FakeApi(),
  account = buildAccount(),
  dependencies: overrides,
}: TestSessionOptions = {}): Promise<TestSession> {
  addAuthRoutes(api, account);
  const dependencies = { ...createTestDependencies(api), ...overrides };
  const services = createTestServices(dependencies);
  await services.sessionManager.signIn({ identifier: account.user.username, password: 'any' });
  const session = await services.sessionManager.restore();
  if (!session) throw new Error('The test session ended as soon as it started');
  return { api, dependencies, services, session };
}

/** Turns the device's network off or on. Wrap it in `act` while a screen is rendered. */
export function setOnline({ api, device }: TestDependencies, isOnline: boolean): void {
  api.isReachable = isOnline;
  device.isConnected.set(isOnline);
}
