import {
  addCalendarDays,
  formatAge,
  formatDateTime,
  formatDay,
  formatDuration,
  formatTime,
} from './dateFormat';
import { fromLocalDateTime } from './timeZone';

const now = '2027-01-10T12:00:00Z';

test.each([
  ['Asia/Shanghai', '00:05'],
  ['Asia/Kathmandu', '21:50'],
  ['America/St_Johns', '12:35'],
])('formats the time in %s as %s', (timeZone, expected) => {
  expect(formatTime('2027-01-10T16:05:00Z', timeZone)).toBe(expected);
});

test.each([
  ['2027-01-10T15:59:00Z', 'Today'],
  ['2027-01-10T16:00:00Z', 'Tomorrow'],
  ['2027-01-09T15:59:00Z', 'Yesterday'],
  ['2027-01-04T04:00:00Z', 'Mon 4 Jan'],
  ['2026-12-28T04:00:00Z', '28 Dec 2026'],
])('formats the day of %s in Shanghai as %s', (value, expected) => {
  expect(formatDay(value, 'Asia/Shanghai', now)).toBe(expected);
});

test('joins the day and the time', () => {
  expect(formatDateTime('2027-01-10T10:30:00Z', 'UTC', now)).toBe('Today, 10:30');
});

test('adds days across a year boundary', () => {
  expect(addCalendarDays('2027-01-02', -3)).toBe('2026-12-30');
});

test.each([
  [-3, '0 min'],
  [59.9, '59 min'],
  [120, '2 h'],
  [65, '1 h 5 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  ['2027-01-10T12:01:00Z', 'just now'],
  ['2027-01-10T11:56:00Z', '4 min ago'],
  ['2027-01-10T08:30:00Z', '3 h ago'],
  ['2027-01-09T11:00:00Z', '1 day ago'],
])('formats the age of %s as %s', (value, expected) => {
  expect(formatAge(value, now)).toBe(expected);
});

test.each([
  ['an ordinary time', '2027-01-10T10:30', '2027-01-10T09:30:00.000Z'],
  ['a time after a clock change', '2027-03-28T10:00', '2027-03-28T08:00:00.000Z'],
  ['a skipped time', '2027-03-28T02:30', '2027-03-28T01:30:00.000Z'],
  ['a repeated time', '2027-10-31T02:30', '2027-10-31T00:30:00.000Z'],
])('converts %s in Berlin to an instant', (_name, localDateTime, expected) => {
  expect(fromLocalDateTime(localDateTime, 'Europe/Berlin').toISOString()).toBe(expected);
});
