import type { ServiceMessage } from '../../types/api';
import type { LogSegment, ThreadAnchor, UnreadDivider, UnsentMessage } from '../../types/chat';
import { toCalendarDate } from '../timeZone';
import { isIncoming } from './unreadDivider';

const GROUP_INTERVAL_MS = 5 * 60_000;
/** Every time zone's midnight falls on a quarter of an hour. */
const QUARTER_HOUR_MS = 15 * 60_000;

export type ThreadRow = { key: string } & (
  | { type: 'day'; date: string }
  | { type: 'divider'; unreadCount: number }
  | { type: 'message'; entry: ServiceMessage; startsGroup: boolean; endsGroup: boolean }
  | { type: 'event'; entry: ServiceMessage }
  | { type: 'unsent'; message: UnsentMessage }
  | { type: 'typing'; userName: string }
);

interface RowOptions {
  timeZone: string;
  isDesk: boolean;
  divider?: UnreadDivider;
}

function hasBubble({ kind }: ServiceMessage): boolean {
  return kind === 'message' || kind === 'topup';
}

function continuesGroup(previous: ServiceMessage, entry: ServiceMessage): boolean {
  return (
    previous.userId === entry.userId &&
    previous.isPrivate === entry.isPrivate &&
    Date.parse(entry.at) - Date.parse(previous.at) < GROUP_INTERVAL_MS
  );
}

/** Converts once per quarter of an hour, because `Intl` is slow on Hermes. */
function createDateLookup(timeZone: string): (at: string) => string {
  const dates = new Map<number, string>();
  return (at) => {
    const quarterHour = Math.floor(Date.parse(at) / QUARTER_HOUR_MS);
    const date = dates.get(quarterHour) ?? toCalendarDate(at, timeZone);
    dates.set(quarterHour, date);
    return date;
  };
}

function findFirstUnread(
  { entries, after }: LogSegment,
  { divider, isDesk }: RowOptions,
): ServiceMessage | undefined {
  if (!divider || divider.readSequence < after) return undefined;
  return entries.find(
    (entry) => entry.sequence > divider.readSequence && isIncoming(entry, isDesk),
  );
}

/**
 * While older entries exist, the oldest loaded one gets no row and only serves as the predecessor
 * of the next. No visible row therefore gains or loses a separator or a name when a page loads.
 */
export function buildLogRows(segment: LogSegment, options: RowOptions): ThreadRow[] {
  const getDate = createDateLookup(options.timeZone);
  const firstUnread = findFirstUnread(segment, options);
  const rows: ThreadRow[] = [];
  let previousDate: string | undefined;

  for (const entry of segment.entries) {
    if (entry.kind === 'removal') continue;
    const date = getDate(entry.at);
    if (date !== previousDate) rows.push({ key: `day-${entry.id}`, type: 'day', date });
    previousDate = date;
    if (entry === firstUnread && options.divider) {
      rows.push({ key: 'divider', type: 'divider', unreadCount: options.divider.unreadCount });
    }
    if (!hasBubble(entry)) {
      rows.push({ key: entry.id, type: 'event', entry });
      continue;
    }
    const previousRow = rows.at(-1);
    const isGrouped = previousRow?.type === 'message' && continuesGroup(previousRow.entry, entry);
    if (isGrouped) previousRow.endsGroup = false;
    rows.push({ key: entry.id, type: 'message', entry, startsGroup: !isGrouped, endsGroup: true });
  }
  return segment.after > 0 ? rows.slice(rows.findIndex((row) => 'entry' in row) + 1) : rows;
}

/** Appends what is not in the log yet. A message is in both for a moment after it is delivered. */
export function appendLiveRows(
  logRows: ThreadRow[],
  unsentMessages: UnsentMessage[],
  typingUserName: string | undefined,
): ThreadRow[] {
  const keys = new Set(logRows.map(({ key }) => key));
  const rows = [...logRows];
  for (const message of unsentMessages) {
    if (!keys.has(message.id)) rows.push({ key: message.id, type: 'unsent', message });
  }
  if (typingUserName) rows.push({ key: 'typing', type: 'typing', userName: typingUserName });
  return rows;
}

/** Undefined stands for the end of the list. */
export function findAnchorIndex(rows: ThreadRow[], anchor: ThreadAnchor): number | undefined {
  const index = rows.findIndex((row) =>
    anchor.type === 'message'
      ? 'entry' in row && row.entry.sequence === anchor.sequence
      : row.type === anchor.type,
  );
  return index < 0 ? undefined : index;
}

/** The sequence of the last entry at or before `rowIndex`, or 0. */
export function findSequenceAt(rows: ThreadRow[], rowIndex: number): number {
  for (let index = rowIndex; index >= 0; index -= 1) {
    const row = rows[index];
    if (row && 'entry' in row) return row.entry.sequence;
  }
  return 0;
}
