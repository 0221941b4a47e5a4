import type { DeviceFix, FixHandler, LocationGateway } from '../../src/types/location';

function toDeviceFix({ coords }: GeolocationPosition): DeviceFix {
  return {
    // A desktop browser repeats one position, with its first timestamp, until the position changes.
    timestampMs: Date.now(),
    lat: coords.latitude,
    lng: coords.longitude,
    speedKmh: null,
    headingDeg: null,
    accuracyM: coords.accuracy,
  };
}

function getCurrentFix(): Promise<DeviceFix> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition((position) => resolve(toDeviceFix(position)), reject, {
      maximumAge: Infinity,
    }),
  );
}

/** Reports the browser's geolocation, which the developer tools can override. */
export function createBrowserLocationGateway(handleFixes: FixHandler): LocationGateway {
  let watchId: number | undefined;
  // A prompt that is closed without an answer leaves the browser's permission unchanged.
  let wasPrompted = false;
  return {
    async getAccess() {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      if (state !== 'prompt') return state;
      return wasPrompted ? 'denied' : 'undetermined';
    },
    async requestPermission() {
      await getCurrentFix().catch(() => undefined);
      wasPrompted = true;
    },
    async startUpdates() {
      watchId ??= navigator.geolocation.watchPosition(
        (position) => void handleFixes([toDeviceFix(position)]),
      );
    },
    async stopUpdates() {
      if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
      watchId = undefined;
    },
    getCurrentFix,
  };
}
