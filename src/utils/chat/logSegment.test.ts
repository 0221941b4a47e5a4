import { buildMessage, createSequences } from '../../../dev/testing/factories/chat';
import { buildMessagePreview } from '../../../dev/testing/factories/desk';
import type { LogSegment } from '../../types/chat';
import { addEntries, createSegment, joinSegments, trimSegment } from './logSegment';

function buildSegment(first: number, last: number): LogSegment {
  return {
    entries: createSequences(first, last).map((sequence) => buildMessage(sequence)),
    after: first - 1,
    through: last,
  };
}

function getSequences({ entries }: LogSegment) {
  return entries.map(({ sequence }) => sequence);
}

describe('createSegment', () => {
  // A customer's sequences have gaps where the desk wrote notes.
  const items = [buildMessage(14), buildMessage(17)];

  it.each([
    ['the newest page', { items, hasMore: true }, {}, { after: 13, through: 17 }],
    ['the whole log', { items, hasMore: false }, {}, { after: 0, through: 17 }],
    ['an empty log', { items: [], hasMore: false }, {}, { after: 0, through: 0 }],
    ['a newer page', { items, hasMore: true }, { since: 10 }, { after: 10, through: 17 }],
    ['an empty poll', { items: [], hasMore: false }, { since: 10 }, { after: 10, through: 10 }],
    ['an older page', { items, hasMore: true }, { before: 20 }, { after: 13, through: 19 }],
  ])('finds the range of %s', (_name, page, cursor, expected) => {
    expect(createSegment(page, cursor)).toMatchObject(expected);
  });
});

describe('joinSegments', () => {
  it('holds overlapping entries once, in order', () => {
    expect(joinSegments(buildSegment(3, 6), buildSegment(1, 4))).toEqual(buildSegment(1, 6));
  });

  it('does not join across a gap', () => {
    expect(joinSegments(buildSegment(1, 3), buildSegment(5, 6))).toEqual(buildSegment(1, 3));
  });

  it('returns the same object when nothing is new', () => {
    const segment = buildSegment(1, 6);

    expect(joinSegments(segment, buildSegment(4, 6))).toBe(segment);
  });

  it('applies a removal from across a gap', () => {
    const removal = buildMessage(900, { kind: 'removal', targetId: 'message-1' });

    const { entries } = joinSegments(buildSegment(1, 1), {
      entries: [removal],
      after: 899,
      through: 900,
    });

    expect(entries).toMatchObject([{ isRemoved: true, text: '' }]);
  });
});

describe('addEntries', () => {
  it('erases a removed message from a quote of it', () => {
    const reply = buildMessage(2, { replyTo: buildMessagePreview({ id: 'message-1' }) });
    const removal = buildMessage(3, { kind: 'removal', targetId: 'message-1' });

    const { entries } = addEntries(buildSegment(1, 1), [reply, removal]);

    expect(entries[1]?.replyTo).toMatchObject({ isRemoved: true, text: '' });
  });

  it('does not restore a removed message from an outdated copy', () => {
    const segment = addEntries(buildSegment(1, 1), [buildMessage(1, { isRemoved: true })]);

    expect(addEntries(segment, [buildMessage(1)]).entries).toMatchObject([{ text: '' }]);
  });
});

describe('trimSegment', () => {
  it('keeps the newest fetched entries, and a sent message beyond them', () => {
    const trimmed = trimSegment(addEntries(buildSegment(1, 5), [buildMessage(9)]), 2);

    expect(getSequences(trimmed)).toEqual([4, 5, 9]);
    expect(trimmed).toMatchObject({ after: 3, through: 5 });
  });
});
