import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { normalizeTimeZone } from '../../src/modules/companies/timeZoneRules.ts';
import { listTimeZones } from '../../src/modules/companies/timeZoneService.ts';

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

it('lists only normalized names', async () => {
  const ids = (await listTimeZones()).map(({ id }) => id);
  expect(ids.map(normalizeTimeZone)).toEqual(ids);
});

it('yields to the event loop while it builds the first list', async () => {
  vi.resetModules();
  const freshModule = await import('../../src/modules/companies/timeZoneService.ts');
  expect(await Promise.race([freshModule.listTimeZones(), setImmediate('yielded')])).toBe(
    'yielded',
  );
});
