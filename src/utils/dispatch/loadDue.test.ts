import { describeLoadDue } from './loadDue';

const NOW = new Date('2027-01-10T09:00:00Z');

it.each([
  [null, 'Under way', 'blue'],
  ['2027-01-10T07:48:00Z', '72 min late', 'red'],
  ['2027-01-10T05:30:00Z', '3 h late', 'red'],
  ['2027-01-07T08:00:00Z', '3 days late', 'red'],
  ['2027-01-10T08:59:30Z', 'Load now', 'amber'],
  ['2027-01-10T09:04:00Z', 'Load in 4 min', 'amber'],
  ['2027-01-10T09:30:00Z', 'Load at 10:30', 'grey'],
  ['2027-01-10T23:30:00Z', 'Tomorrow, 00:30', 'grey'],
])('describes nextLoadDueAt=%s as "%s"', (nextLoadDueAt, label, tone) => {
  expect(describeLoadDue({ nextLoadDueAt }, NOW, 'Europe/Berlin')).toEqual({ label, tone });
});
