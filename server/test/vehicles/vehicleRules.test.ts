import { subMilliseconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
import {
  getUnavailableReason,
  getVehicleStatus,
  getWorkStatus,
} from '../../src/modules/vehicles/vehicleRules.ts';

const NOW = new Date('2027-03-10T09:00:00Z');
const FIVE_MINUTES_AGO = subMilliseconds(NOW, 300_000);
const OVER_FIVE_MINUTES_AGO = subMilliseconds(NOW, 300_001);

function buildFacts(overrides) {
  return {
    active: true,
    hasActiveDriver: true,
    lastPositionAt: NOW,
    openTripStatus: null,
    serviceDaysLeft: 30,
    ...overrides,
  };
}

describe('getVehicleStatus', () => {
  it.each([
    [null, 'idle'],
    ['assigned', 'loading'],
    ['loaded', 'loading'],
    ['departed', 'en_route'],
    ['arrived', 'at_site'],
    ['unloading', 'at_site'],
    ['unloaded', 'returning'],
  ])('maps openTripStatus=%s to %s', (openTripStatus, expected) => {
    expect(getVehicleStatus(buildFacts({ openTripStatus }), NOW)).toBe(expected);
  });

  it.each([
    ['idle without a position', { lastPositionAt: null }, 'idle'],
    ['idle at exactly five minutes', { lastPositionAt: FIVE_MINUTES_AGO }, 'idle'],
    ['offline after five minutes', { lastPositionAt: OVER_FIVE_MINUTES_AGO }, 'offline'],
    [
      'inactive rather than offline',
      { lastPositionAt: OVER_FIVE_MINUTES_AGO, active: false },
      'inactive',
    ],
  ])('is %s', (_description, overrides, expected) => {
    expect(getVehicleStatus(buildFacts(overrides), NOW)).toBe(expected);
  });
});

it('keeps the work status of an offline vehicle', () => {
  expect(
    getWorkStatus(
      buildFacts({ lastPositionAt: OVER_FIVE_MINUTES_AGO, openTripStatus: 'departed' }),
    ),
  ).toBe('en_route');
});

it.each([
  [{ lastPositionAt: null }, null],
  [{ serviceDaysLeft: 0 }, null],
  [{ serviceDaysLeft: -1 }, 'service_expired'],
  [{ active: false }, 'inactive'],
  [{ openTripStatus: 'unloaded', serviceDaysLeft: -1 }, 'on_trip'],
  [{ lastPositionAt: OVER_FIVE_MINUTES_AGO }, 'offline'],
  [{ hasActiveDriver: false }, 'no_driver'],
])('gives %j the unavailable reason %s', (overrides, expected) => {
  expect(getUnavailableReason(buildFacts(overrides), NOW)).toBe(expected);
});
