import { describeAuthor, describeWait, formatActivityTime } from './inboxFormat';

const NOW = new Date('2027-03-10T09:00:00Z');

describe('describeWait', () => {
  it.each([
    [0, 'Just now', 'grey'],
    [4, 'Waiting 4 min', 'grey'],
    [5, 'Waiting 5 min', 'amber'],
    [15, 'Waiting 15 min', 'red'],
    [3_000, 'Waiting 2 days', 'red'],
  ])('describes %i minutes', (minutes, label, tone) => {
    expect(describeWait(NOW.getTime() - minutes * 60_000, NOW)).toEqual({ label, tone });
  });
});

describe('formatActivityTime', () => {
  it('decides on the day in the given time zone', () => {
    expect(formatActivityTime('2027-03-09T23:30:00Z', 'Europe/Berlin', NOW)).toBe('00:30');
    expect(formatActivityTime('2027-03-09T23:30:00Z', 'UTC', NOW)).toBe('Yesterday');
  });
});

describe('describeAuthor', () => {
  it('tells a note from a reply', () => {
    const note = { userId: 'theo', userName: 'Theo Lindqvist', isPrivate: true };

    expect(describeAuthor(note, 'nadia')).toBe('Theo’s note');
    expect(describeAuthor(note, 'theo')).toBe('Your note');
  });
});
