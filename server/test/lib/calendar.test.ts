import { differenceInHours } from 'date-fns';
import { expect, it } from 'vitest';
import {
  addCalendarDays,
  countDaysBetween,
  getLocalDate,
  getPeriodBounds,
  getStartOfDate,
} from '../../src/lib/calendar.ts';

it.each([
  ['2027-03-10T22:59:59Z', '2027-03-10'],
  ['2027-03-10T23:00:00Z', '2027-03-11'],
])('gives %s the Berlin date %s', (instant, expected) => {
  expect(getLocalDate(new Date(instant), 'Europe/Berlin')).toBe(expected);
});

it('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts days backwards as negative', () => {
  expect(countDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
});

it('starts a date whose midnight is skipped at its first instant', () => {
  expect(getStartOfDate('2024-09-08', 'America/Santiago')).toEqual(
    new Date('2024-09-08T04:00:00Z'),
  );
});

it.each([
  ['2027-03-27', 24],
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('bounds %s in Berlin to %i hours', (date, expectedHours) => {
  const { start, end } = getPeriodBounds(date, date, 'Europe/Berlin');
  expect(differenceInHours(end, start)).toBe(expectedHours);
});
