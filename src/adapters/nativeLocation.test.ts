import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { defineLocationTask, nativeLocationGateway } from './nativeLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const location = jest.mocked(Location);

function buildLocation(timestamp: number, coords = {}) {
  return {
    timestamp,
    coords: { latitude: 45.5, longitude: -122.7, speed: 10, heading: 90, accuracy: 8, ...coords },
  };
}

function defineTestTask() {
  const handleFixes = jest.fn();
  defineLocationTask(handleFixes);
  const [taskName, executor] = jest.mocked(defineTask).mock.calls[0];
  const getTimestamps = () => handleFixes.mock.calls.flat(2).map((fix) => fix.timestampMs);
  return { taskName, handleFixes, getTimestamps, runTask: (body) => executor(body) };
}

async function getStartOptions() {
  await nativeLocationGateway.startUpdates();
  return location.startLocationUpdatesAsync.mock.calls[0][1];
}

beforeEach(() => jest.resetAllMocks());

test('starts the task that it has defined', async () => {
  const { taskName } = defineTestTask();

  await nativeLocationGateway.startUpdates();

  expect(location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, expect.anything());
});

test('uses a foreground service, without which Android requires the background permission', async () => {
  expect(await getStartOptions()).toHaveProperty('foregroundService.notificationTitle');
});

test('requests updates from a stationary device, more often than once a minute', async () => {
  const options = await getStartOptions();

  expect(options).toMatchObject({ distanceInterval: 0, pausesUpdatesAutomatically: false });
  expect(options.timeInterval + options.deferredUpdatesInterval).toBeLessThan(60_000);
});

test('does not stop a task that is not registered, which the library rejects', async () => {
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await nativeLocationGateway.stopUpdates();

  expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('stops a registered task', async () => {
  const { taskName } = defineTestTask();
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await nativeLocationGateway.stopUpdates();

  expect(location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

test.each([
  [true, 'granted', 'granted'],
  [true, 'denied', 'denied'],
  [true, 'undetermined', 'undetermined'],
  [false, 'denied', 'services_off'],
])('services enabled=%s and permission=%s give access=%s', async (isEnabled, status, expected) => {
  location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  location.getForegroundPermissionsAsync.mockResolvedValue({ status });

  expect(await nativeLocationGateway.getAccess()).toBe(expected);
});

test('converts a location, with its speed from m/s to km/h', async () => {
  const { runTask, handleFixes } = defineTestTask();

  await runTask({ data: { locations: [buildLocation(1_000)] } });

  expect(handleFixes).toHaveBeenCalledWith([
    { timestampMs: 1_000, lat: 45.5, lng: -122.7, speedKmh: 36, headingDeg: 90, accuracyM: 8 },
  ]);
});

test('passes on each of ten locations in one delayed callback', async () => {
  const { runTask, getTimestamps } = defineTestTask();
  const timestamps = Array.from({ length: 10 }, (_, index) => index * 15_000);

  await runTask({ data: { locations: timestamps.map((timestamp) => buildLocation(timestamp)) } });

  expect(getTimestamps()).toEqual(timestamps);
});

test('keeps one in ten of the locations that iOS delivers every second', async () => {
  const { runTask, getTimestamps } = defineTestTask();

  for (let second = 0; second <= 25; second += 1) {
    await runTask({ data: { locations: [buildLocation(second * 1_000)] } });
  }

  expect(getTimestamps()).toEqual([0, 10_000, 20_000]);
});

test('continues after the device clock is set back', async () => {
  const { runTask, getTimestamps } = defineTestTask();

  await runTask({ data: { locations: [buildLocation(3_600_000), buildLocation(15_000)] } });

  expect(getTimestamps()).toEqual([3_600_000, 15_000]);
});

test('ignores a callback that carries an error in place of data', async () => {
  const { runTask, handleFixes } = defineTestTask();

  await runTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });

  expect(handleFixes).not.toHaveBeenCalled();
});
