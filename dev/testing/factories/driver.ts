import type { DeviceFix } from '../../../src/types/location';

export function buildFix(overrides: Partial<DeviceFix> = {}): DeviceFix {
  return {
    timestampMs: Date.now(),
    lat: 45.5742,
    lng: -122.7108,
    speedKmh: 0,
    headingDeg: 90,
    accuracyM: 8,
    ...overrides,
  };
}
