import { randomUUID } from 'node:crypto';

import type { LiveVehicle, TrackPoint } from '../../../src/types/api';

const OFFLINE_AFTER_MS = 5 * 60_000;

export function buildTrackPoint(overrides: Partial<TrackPoint> = {}): TrackPoint {
  return {
    at: new Date().toISOString(),
    lat: 45.55,
    lng: -122.65,
    speedKmh: 42,
    headingDeg: null,
    ignition: null,
    source: 'tracker',
    vehicleId: 'vehicle-1',
    trackerId: 'tracker-1',
    isAfterGap: false,
    ...overrides,
  };
}

export function buildLiveVehicle(overrides: Partial<LiveVehicle> = {}): LiveVehicle {
  const { lastPosition = buildTrackPoint() } = overrides;
  return {
    id: randomUUID(),
    plate: 'HR-2207',
    plantName: 'North Plant',
    driver: { id: randomUUID(), name: 'Ken Ito', phone: '+1 503 555 0110', active: true },
    status: 'idle',
    lastPosition,
    offlineAt:
      lastPosition && new Date(Date.parse(lastPosition.at) + OFFLINE_AFTER_MS).toISOString(),
    trip: null,
    ...overrides,
  };
}
