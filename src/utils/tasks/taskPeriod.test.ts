import { toDateFilter } from './taskPeriod';

it.each([
  ['tomorrow', { from: '2027-03-02', to: '2027-03-02' }],
  ['yesterday', { from: '2027-02-28', to: '2027-02-28' }],
  ['lastWeek', { from: '2027-02-23', to: '2027-03-01' }],
  [{ date: '2026-12-24' }, { from: '2026-12-24', to: '2026-12-24' }],
] as const)('converts period=%j to inclusive dates', (period, expectedFilter) => {
  expect(toDateFilter(period, '2027-03-01')).toEqual(expectedFilter);
});
