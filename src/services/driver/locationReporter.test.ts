import { addDriverRoutes } from '../../../dev/fakes/api/driverRoutes';
import { FakeApi, replyWithError } from '../../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { buildFix } from '../../../dev/testing/factories/driver';
import { createTestServices, setOnline, startTestSession } from '../../../dev/testing/testServices';
import { MAX_BATCH_COUNT, MAX_BATCH_FIX_COUNT } from './locationOutbox';
import { FIX_TIMEOUT_MS } from './locationReporter';

const OTHER_VEHICLE = {
  id: 'other-vehicle',
  plate: 'HR-0952',
  active: true,
  isServiceExpired: false,
};

const advanceTime = (durationMs = 500) => jest.advanceTimersByTimeAsync(durationMs);

function buildFixes(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildFix({ timestampMs: Date.now() - (count - index) * 15_000 }),
  );
}

async function startDriver({ clockOffsetMs = 0 } = {}) {
  const api = new FakeApi();
  api.clockOffsetMs = clockOffsetMs;
  const records = addDriverRoutes(api);
  const testSession = await startTestSession({ api, account: buildAccount('driver') });
  await advanceTime();
  return {
    ...testSession,
    records,
    gateway: testSession.dependencies.location,
    getBatches: () => api.getRequests('POST', '/positions').map(({ body }) => body),
    getRefusals: () => api.getRequests('POST', '/positions/permission-refusal'),
  };
}

async function startSharing(options?: { clockOffsetMs: number }) {
  const driver = await startDriver(options);
  await driver.session.location.enableSharing();
  return driver;
}

async function startRefused() {
  const driver = await startDriver();
  driver.gateway.promptAnswer = 'denied';
  await driver.session.location.enableSharing();
  await advanceTime();
  return driver;
}

async function restartApp({ session, dependencies }) {
  await session.end();
  return createTestServices(dependencies);
}

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

describe('starting and stopping', () => {
  test('a granted permission alone does not start the updates', async () => {
    const { gateway, dependencies } = await startDriver();
    gateway.access = 'granted';

    dependencies.device.isForeground.set(false);
    dependencies.device.isForeground.set(true);
    await advanceTime();

    expect(gateway.isRunning).toBe(false);
  });

  test('the updates continue in the background', async () => {
    const { gateway, dependencies } = await startSharing();

    dependencies.device.isForeground.set(false);
    await advanceTime();

    expect(gateway.isRunning).toBe(true);
  });

  test('the updates resume after a restart without a network', async () => {
    const driver = await startSharing();
    setOnline(driver.dependencies, false);

    await (await restartApp(driver)).sessionManager.restore();
    await advanceTime();

    expect(driver.gateway.isRunning).toBe(true);
  });

  test('a launch in the background does not start the updates, which Android forbids', async () => {
    const driver = await startSharing();
    driver.dependencies.device.isForeground.set(false);

    await (await restartApp(driver)).sessionManager.restore();
    await advanceTime();

    expect(driver.gateway.isRunning).toBe(false);
  });

  test('sign-out stops the updates', async () => {
    const { gateway, services } = await startSharing();

    await services.sessionManager.signOut();

    expect(gateway.isRunning).toBe(false);
  });

  test('a 401 stops the updates', async () => {
    const { api, gateway, services } = await startSharing();
    api.on('POST', '/positions', () => replyWithError(401, 'unauthorized', 'Sign in again.'));

    await services.receiveFixes([buildFix()]);
    await advanceTime();

    expect(gateway.isRunning).toBe(false);
  });

  test('updates that outlived their session are stopped by their next fix', async () => {
    const { gateway, services } = await startSharing();
    await services.sessionManager.signOut();
    gateway.isRunning = true;

    await services.receiveFixes([buildFix()]);

    expect(gateway.isRunning).toBe(false);
  });

  test('a has_tracker reply stops the updates, without an event', async () => {
    const { api, records, gateway, services } = await startSharing();
    records.sharing = { ...records.sharing, shouldReport: false };
    api.on('POST', '/positions', () => ({
      storedCount: 0,
      discardedItems: [{ index: 0, reason: 'has_tracker' }],
    }));

    await services.receiveFixes([buildFix()]);
    await advanceTime();

    expect(gateway.isRunning).toBe(false);
  });

  test('a change of role stops the updates', async () => {
    const { session, gateway } = await startSharing();

    session.account.set(buildAccount('dispatcher'));
    await advanceTime();

    expect(gateway.isRunning).toBe(false);
  });

  test('a fix that arrives after the driver stopped sharing is not sent', async () => {
    const { session, services, getBatches } = await startSharing();
    await session.location.disableSharing();

    await services.receiveFixes([buildFix()]);

    expect(getBatches()).toEqual([]);
  });
});

describe('fixes', () => {
  test('ten fixes in one delayed callback keep their own times, on the server’s clock', async () => {
    const clockOffsetMs = 7 * 60_000;
    const { services, getBatches } = await startSharing({ clockOffsetMs });
    const fixes = buildFixes(10);

    await services.receiveFixes(fixes);

    expect(getBatches().map(({ positions }) => positions.map(({ at }) => Date.parse(at)))).toEqual([
      fixes.map(({ timestampMs }) => timestampMs + clockOffsetMs),
    ]);
  });

  test('a background task reports without a mounted app', async () => {
    const driver = await startSharing();
    driver.dependencies.device.isForeground.set(false);

    await (await restartApp(driver)).receiveFixes([buildFix()]);

    expect(driver.getBatches()).toHaveLength(1);
  });

  test('notifications are received after each upload', async () => {
    const { session, services } = await startSharing();
    const receive = jest.spyOn(session.push, 'receive');

    await services.receiveFixes([buildFix()]);

    expect(receive).toHaveBeenCalledTimes(1);
  });

  test('a stationary device that delivers no update still reports', async () => {
    const { getBatches } = await startSharing();

    await advanceTime(3 * 60_000);

    expect(getBatches().length).toBeGreaterThanOrEqual(3);
  });

  test('no extra fix is requested while updates arrive', async () => {
    const { services, getBatches } = await startSharing();
    await advanceTime(FIX_TIMEOUT_MS - 1_000);

    await services.receiveFixes([buildFix()]);
    await advanceTime(FIX_TIMEOUT_MS - 1_000);

    expect(getBatches()).toHaveLength(1);
  });

  test('offline fixes are sent in full batches, in order', async () => {
    const { dependencies, services, getBatches } = await startSharing();
    const fixes = buildFixes(MAX_BATCH_FIX_COUNT + 20);
    setOnline(dependencies, false);
    for (const fix of fixes) await services.receiveFixes([fix]);

    setOnline(dependencies, true);
    await advanceTime();

    const batchTimes = getBatches().map(({ positions }) =>
      positions.map(({ at }) => Date.parse(at)),
    );
    expect(batchTimes.map((times) => times.length)).toEqual([MAX_BATCH_FIX_COUNT, 20]);
    expect(batchTimes.flat()).toEqual(fixes.map(({ timestampMs }) => timestampMs));
  });

  test('a full buffer drops its oldest batch', async () => {
    const { dependencies, services, session } = await startSharing();
    const fixes = buildFixes((MAX_BATCH_COUNT + 1) * MAX_BATCH_FIX_COUNT);
    setOnline(dependencies, false);

    await services.receiveFixes(fixes.slice(0, -1));
    await services.receiveFixes(fixes.slice(-1));

    const positions = session.outbox.entries.get().flatMap(({ payload }) => payload.positions);
    expect(positions).toHaveLength(MAX_BATCH_COUNT * MAX_BATCH_FIX_COUNT);
    expect(Date.parse(positions[0].at)).toBe(fixes[MAX_BATCH_FIX_COUNT].timestampMs);
  });

  test('queued fixes keep their vehicle when the driver gets another', async () => {
    const { api, records, services, session } = await startSharing();
    const firstVehicleId = records.sharing.vehicle.id;
    api.on('POST', '/positions', () => replyWithError(503, 'unavailable', 'Try again.'));
    await services.receiveFixes([buildFix()]);

    records.sharing = { vehicle: OTHER_VEHICLE, shouldReport: true };
    api.emit({ topic: 'vehicles' });
    await advanceTime();
    await services.receiveFixes([buildFix()]);

    const vehicleIds = session.outbox.entries.get().map(({ payload }) => payload.vehicleId);
    expect(vehicleIds).toEqual([firstVehicleId, OTHER_VEHICLE.id]);
  });
});

describe('a refused permission', () => {
  test('is reported to the server once, across restarts', async () => {
    const driver = await startRefused();

    await (await restartApp(driver)).sessionManager.restore();
    await advanceTime();

    expect(driver.getRefusals()).toHaveLength(1);
  });

  test('starts the updates once it is granted in the system’s settings', async () => {
    const { gateway, dependencies } = await startRefused();

    dependencies.device.isForeground.set(false);
    gateway.access = 'granted';
    dependencies.device.isForeground.set(true);
    await advanceTime();

    expect(gateway.isRunning).toBe(true);
  });
});
