import { describe, expect, it } from 'vitest';
import { findGeofenceTransitions } from '../../src/modules/dispatch/geofenceRules.ts';
import { PLANT_COORDINATES, SITE_COORDINATES } from '../support/factories.ts';

const OTHER_PLANT_COORDINATES = { lat: 48.3, lng: 11.5 };
const GEOFENCES = {
  site: { ...SITE_COORDINATES, radiusM: 200 },
  plants: [
    { id: 'main', ...PLANT_COORDINATES },
    { id: 'other', ...OTHER_PLANT_COORDINATES },
  ],
};

function parseTime(time: string) {
  return new Date(`2027-03-10T${time}Z`);
}

function buildTrip(status, stageTimes: Record<string, string>) {
  const emptyTimes = {
    loadedAt: null,
    departedAt: null,
    arrivedAt: null,
    unloadingAt: null,
    unloadedAt: null,
    returnedAt: null,
  };
  const times = Object.entries(stageTimes).map(([column, time]) => [column, parseTime(time)]);
  return { status, assignedAt: parseTime('09:00:00'), ...emptyTimes, ...Object.fromEntries(times) };
}

function buildFix(time: string, coordinates) {
  return { at: parseTime(time), ...coordinates };
}

describe('arrival', () => {
  const departedTrip = buildTrip('departed', { departedAt: '10:00:00.800' });

  it.each([
    ['09:59:59.999', 0],
    ['10:00:00.000', 1],
  ])('compares whole seconds: a fix at %s sets %d stages', (time, expectedCount) => {
    expect(
      findGeofenceTransitions(departedTrip, GEOFENCES, [buildFix(time, SITE_COORDINATES)]),
    ).toHaveLength(expectedCount);
  });

  it('takes the earliest fix of an unordered batch', () => {
    const fixes = [buildFix('10:21:00', SITE_COORDINATES), buildFix('10:20:00', SITE_COORDINATES)];
    expect(findGeofenceTransitions(departedTrip, GEOFENCES, fixes)).toEqual([
      { stage: 'arrived', at: parseTime('10:20:00') },
    ]);
  });

  it('needs a departure', () => {
    const trip = buildTrip('loaded', { loadedAt: '10:00:00' });
    expect(
      findGeofenceTransitions(trip, GEOFENCES, [buildFix('10:20:00', SITE_COORDINATES)]),
    ).toEqual([]);
  });

  it.each([
    ['10:20:00', 1],
    ['10:31:00', 0],
  ])(
    'fills in a skipped Arrived only before Unloading: a fix at %s sets %d stages',
    (time, expectedCount) => {
      const trip = buildTrip('unloading', { departedAt: '10:00:00', unloadingAt: '10:30:00' });
      expect(
        findGeofenceTransitions(trip, GEOFENCES, [buildFix(time, SITE_COORDINATES)]),
      ).toHaveLength(expectedCount);
    },
  );
});

describe('return', () => {
  const unloadedTrip = buildTrip('unloaded', { unloadedAt: '10:40:00' });

  it('happens at any plant', () => {
    expect(
      findGeofenceTransitions(unloadedTrip, GEOFENCES, [
        buildFix('11:00:00', OTHER_PLANT_COORDINATES),
      ]),
    ).toMatchObject([{ stage: 'returned', plantId: 'other' }]);
  });

  it('ignores a fix from before Unloaded', () => {
    expect(
      findGeofenceTransitions(unloadedTrip, GEOFENCES, [buildFix('10:00:00', PLANT_COORDINATES)]),
    ).toEqual([]);
  });

  it('needs the vehicle to have left a site inside the plant’s radius', () => {
    const geofences = { ...GEOFENCES, site: { ...PLANT_COORDINATES, radiusM: 50 } };
    expect(
      findGeofenceTransitions(unloadedTrip, geofences, [buildFix('11:00:00', PLANT_COORDINATES)]),
    ).toEqual([]);
  });
});
