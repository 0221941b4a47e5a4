import { describeAvailability } from './deskAvailability';

const NOW = new Date('2027-01-08T18:00:00Z');
const TOMORROW = '2027-01-09T06:00:00Z';

it.each([
  [true, 170, null, 'Online · replies in about 3\u00a0min'],
  [true, 5, TOMORROW, 'Online · replies in about 1\u00a0min'],
  [true, null, null, 'Online'],
  [false, 170, TOMORROW, 'Away · back tomorrow at 07:00'],
  [false, 170, '2027-01-11T06:00:00Z', 'Away · back Mon 11 Jan at 07:00'],
  [false, 6_500, null, 'Away · replies in about 2\u00a0h'],
  [false, null, null, 'Away · leave a message'],
])(
  'describes isOnline=%s, seconds=%s, opening=%s',
  (isOnline, typicalReplySeconds, nextOpeningAt, expected) => {
    expect(
      describeAvailability({ isOnline, typicalReplySeconds, nextOpeningAt }, 'Europe/Berlin', NOW),
    ).toBe(expected);
  },
);
