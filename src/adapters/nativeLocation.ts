import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { colors } from '../theme/colors';
import type { DeviceFix, FixHandler, LocationGateway } from '../types/location';

const TASK_NAME = 'report-location';
const UPDATE_INTERVAL_MS = 15_000;
const MIN_FIX_SPACING_MS = 10_000;
const KMH_PER_METER_PER_SECOND = 3.6;

/**
 * Updates that start in the foreground need only the while-in-use permission: Android keeps them
 * running with a foreground service, and iOS with the location background mode.
 */
const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: UPDATE_INTERVAL_MS,
  deferredUpdatesInterval: MIN_FIX_SPACING_MS,
  // A parked truck must keep reporting, or it goes offline.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Sharing location',
    notificationBody: 'Dispatch can see your truck. Open Drumway to stop.',
    notificationColor: colors.primary,
  },
};

function toDeviceFix({ coords, timestamp }: Location.LocationObject): DeviceFix {
  return {
    timestampMs: timestamp,
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports an unknown speed or heading as negative, which the server reads as unknown.
    speedKmh: coords.speed && coords.speed * KMH_PER_METER_PER_SECOND,
    headingDeg: coords.heading,
    accuracyM: coords.accuracy,
  };
}

/** Call it at module scope: the system runs the task without mounting a component. */
export function defineLocationTask(handleFixes: FixHandler): void {
  let lastTimestampMs = -Infinity;
  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // An error, such as no reception, does not end the updates.
    if (error) return;
    const fixes: DeviceFix[] = [];
    // iOS ignores timeInterval, and delivers about one location a second.
    for (const location of data.locations) {
      if (Math.abs(location.timestamp - lastTimestampMs) < MIN_FIX_SPACING_MS) continue;
      lastTimestampMs = location.timestamp;
      fixes.push(toDeviceFix(location));
    }
    if (fixes.length > 0) await handleFixes(fixes);
  });
}

export const nativeLocationGateway: LocationGateway = {
  async getAccess() {
    // First, because iOS reports the permission as denied while location is off for the device.
    if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
    return (await Location.getForegroundPermissionsAsync()).status;
  },
  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  startUpdates: () => Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS),
  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
  async getCurrentFix() {
    const options = { accuracy: UPDATE_OPTIONS.accuracy, mayShowUserSettingsDialog: false };
    return toDeviceFix(await Location.getCurrentPositionAsync(options));
  },
};
