import { buildMessage } from '../../../dev/testing/factories/chat';
import type { ServiceMessage } from '../../types/api';
import type { UnreadDivider } from '../../types/chat';
import { buildLogRows } from './threadRows';

/** A message is its sequence, with "(" where its group starts and ")" where it ends. */
function describeRows(
  entries: ServiceMessage[],
  { after = 0, timeZone = 'UTC', divider = undefined as UnreadDivider | undefined } = {},
) {
  const rows = buildLogRows({ entries, after, through: 99 }, { timeZone, isDesk: false, divider });
  return rows.map((row) => {
    if (row.type === 'day') return row.date;
    if (row.type !== 'message') return row.type;
    return `${row.startsGroup ? '(' : ''}${row.entry.sequence}${row.endsGroup ? ')' : ''}`;
  });
}

const DAY = '2027-01-08';

it('separates days at midnight in the given time zone', () => {
  const entries = [
    buildMessage(1, { at: `${DAY}T18:14:00Z` }),
    buildMessage(2, { at: `${DAY}T18:15:00Z` }),
  ];

  expect(describeRows(entries, { timeZone: 'Asia/Kathmandu' })).toEqual([
    DAY,
    '(1)',
    '2027-01-09',
    '(2)',
  ]);
});

it.each([
  ['another sender', { userId: 'other' }],
  ['a note', { isPrivate: true }],
  ['a pause of five minutes', { at: `${DAY}T09:20:00Z` }],
])('ends a group at %s', (_name, overrides) => {
  expect(describeRows([buildMessage(1), buildMessage(2), buildMessage(3, overrides)])).toEqual([
    DAY,
    '(1',
    '2)',
    '(3)',
  ]);
});

it('puts the divider before the first unread message of the other side', () => {
  const entries = [
    buildMessage(1),
    buildMessage(2, { fromDesk: false, userId: 'own' }),
    buildMessage(3),
  ];

  expect(describeRows(entries, { divider: { readSequence: 1, unreadCount: 1 } })).toEqual([
    DAY,
    '(1)',
    '(2)',
    'divider',
    '(3)',
  ]);
});

it('shows no divider when the first unread message is not loaded', () => {
  expect(
    describeRows([buildMessage(8), buildMessage(9)], {
      after: 7,
      divider: { readSequence: 2, unreadCount: 7 },
    }),
  ).toEqual(['9)']);
});

it('gives a removal no row', () => {
  expect(describeRows([buildMessage(1), buildMessage(2, { kind: 'removal' })])).toEqual([
    DAY,
    '(1)',
  ]);
});

it('leaves existing rows unchanged when an older page is prepended', () => {
  const newerEntries = [buildMessage(2), buildMessage(3)];
  const rowsBefore = describeRows(newerEntries, { after: 1 });

  expect(describeRows([buildMessage(1), ...newerEntries])).toEqual([DAY, '(1', '2', ...rowsBefore]);
});
