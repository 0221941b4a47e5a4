import { expect, it } from 'vitest';
import { listTimeZones, normalizeTimeZone } from '../../src/modules/companies/timeZoneRules.ts';

it.each([
  ['europe/berlin', 'Europe/Berlin'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['US/Pacific', 'America/Los_Angeles'],
  ['GMT', 'UTC'],
])('normalizes %s to %s', (name, expected) => {
  expect(normalizeTimeZone(name)).toBe(expected);
});

it.each(['', '+02:00', 'Berlin'])('rejects %j', (name) => {
  expect(normalizeTimeZone(name)).toBeUndefined();
});

it('lists only normalized names', () => {
  const ids = listTimeZones().map(({ id }) => id);
  expect(ids.map(normalizeTimeZone)).toEqual(ids);
});
