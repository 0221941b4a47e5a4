import { formatPeriod } from './reportPeriod';

test.each([
  ['2027-01-10', '2027-01-10', '10 January 2027'],
  ['2026-12-01', '2026-12-31', '1–31 December 2026'],
  ['2026-11-28', '2026-12-04', '28 Nov – 4 Dec 2026'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('formats %s to %s as %s', (from, to, expected) => {
  expect(formatPeriod({ from, to })).toBe(expected);
});
