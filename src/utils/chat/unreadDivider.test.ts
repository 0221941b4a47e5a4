import { buildMessage } from '../../../dev/testing/factories/chat';
import type { ServiceMessage } from '../../types/api';
import { getUnreadDivider } from './unreadDivider';

const NEVER_READ = { readSequence: 0, unreadCount: 300 };
const QUESTION = { fromDesk: false };
const REPLY = { fromDesk: true };
const NOTE = { fromDesk: true, isPrivate: true };

function buildTail(after: number, ...overrides: Partial<ServiceMessage>[]) {
  const entries = overrides.map((fields, index) => buildMessage(after + index + 1, fields));
  return { entries, after, through: after + entries.length };
}

it('follows the read cursor of an account that has one', () => {
  const cursor = { readSequence: 20, unreadCount: 280 };

  expect(getUnreadDivider(cursor, buildTail(500, REPLY, QUESTION), true)).toEqual(cursor);
});

it('starts a first-time reader of a short log at its beginning', () => {
  const cursor = { readSequence: 0, unreadCount: 2 };

  expect(getUnreadDivider(cursor, buildTail(0, QUESTION, REPLY, QUESTION), true)).toEqual(cursor);
});

it('starts a first-time reader of a long log at the unanswered messages', () => {
  const tail = buildTail(500, QUESTION, REPLY, QUESTION, NOTE, QUESTION);

  expect(getUnreadDivider(NEVER_READ, tail, true)).toEqual({ readSequence: 502, unreadCount: 2 });
});

it('has no divider for a first-time reader when a colleague wrote last', () => {
  expect(getUnreadDivider(NEVER_READ, buildTail(500, REPLY, QUESTION), false)).toBeUndefined();
});

it('falls back to the read cursor when the whole tail is unanswered', () => {
  expect(getUnreadDivider(NEVER_READ, buildTail(500, REPLY, REPLY), false)).toEqual(NEVER_READ);
});
