import type { MessagePage, ServiceMessage } from '../../types/api';
import type { LogSegment } from '../../types/chat';

export interface PageCursor {
  since?: number;
  before?: number;
}

/** The range of the log that `page` covers, given the cursor that it was requested with. */
export function createSegment(
  { items, hasMore }: MessagePage,
  { since, before }: PageCursor,
): LogSegment {
  const [firstEntry] = items;
  return {
    entries: items,
    after: since ?? (hasMore && firstEntry ? firstEntry.sequence - 1 : 0),
    through: items.at(-1)?.sequence ?? since ?? 0,
    ...(before !== undefined && { through: before - 1 }),
  };
}

export function coversSequence({ after, through }: LogSegment, sequence: number): boolean {
  return after < sequence && sequence <= through;
}

/** The ids of the messages that `entries` show to be removed. */
export function findRemovedIds(entries: ServiceMessage[]): Set<string | null> {
  const removals = entries.filter(({ kind, isRemoved }) => kind === 'removal' || isRemoved);
  return new Set(removals.map(({ id, targetId }) => targetId ?? id));
}

function eraseIfRemoved(entry: ServiceMessage, removedIds: Set<string | null>): ServiceMessage {
  if (removedIds.has(entry.id) && !entry.isRemoved) {
    return {
      ...entry,
      isRemoved: true,
      text: '',
      photoUrl: null,
      thumbnailUrl: null,
      photoSize: null,
      replyToId: null,
      replyTo: null,
      reference: null,
    };
  }
  if (entry.replyTo && removedIds.has(entry.replyTo.id) && !entry.replyTo.isRemoved) {
    return {
      ...entry,
      replyTo: {
        ...entry.replyTo,
        isRemoved: true,
        text: '',
        hasPhoto: false,
        referenceType: null,
      },
    };
  }
  return entry;
}

/** Returns `segment` itself when `entries` are the ones that it holds, so that nothing re-renders. */
function replaceEntries(segment: LogSegment, entries: ServiceMessage[]): LogSegment {
  const isUnchanged =
    entries.length === segment.entries.length &&
    entries.every((entry, index) => entry === segment.entries[index]);
  return isUnchanged ? segment : { ...segment, entries };
}

/** Adds entries without moving the cursors. An entry that is already held keeps its identity. */
export function addEntries(segment: LogSegment, newEntries: ServiceMessage[]): LogSegment {
  const knownIds = new Set(segment.entries.map(({ id }) => id));
  const removedIds = findRemovedIds([...segment.entries, ...newEntries]);
  const entries = [...segment.entries, ...newEntries.filter(({ id }) => !knownIds.has(id))]
    .sort((first, second) => first.sequence - second.sequence)
    .map((entry) => eraseIfRemoved(entry, removedIds));
  return replaceEntries(segment, entries);
}

/** Extends `segment` by `other`. If a gap separates them, only the removals of `other` apply. */
export function joinSegments(segment: LogSegment, other: LogSegment): LogSegment {
  if (other.after > segment.through || segment.after > other.through) {
    const removedIds = findRemovedIds(other.entries);
    return replaceEntries(
      segment,
      segment.entries.map((entry) => eraseIfRemoved(entry, removedIds)),
    );
  }
  const joined = addEntries(segment, other.entries);
  const after = Math.min(segment.after, other.after);
  const through = Math.max(segment.through, other.through);
  return after === joined.after && through === joined.through
    ? joined
    : { ...joined, after, through };
}

/** Keeps the newest `maxCount` entries up to `through`, and the sent messages that follow them. */
export function trimSegment(segment: LogSegment, maxCount: number): LogSegment {
  const fetchedEntries = segment.entries.filter(({ sequence }) => sequence <= segment.through);
  const lastDroppedEntry = fetchedEntries.at(-maxCount - 1);
  if (!lastDroppedEntry) return segment;
  const after = lastDroppedEntry.sequence;
  return { ...segment, after, entries: segment.entries.filter(({ sequence }) => sequence > after) };
}
