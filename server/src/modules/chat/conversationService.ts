import { and, eq, gt } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction, type Transaction } from '../../db/client.ts';
import { translateConstraintErrors } from '../../db/errors.ts';
import { serviceMessages, type ConversationRow } from '../../db/schema/chat.ts';
import { users } from '../../db/schema/users.ts';
import { publishEvents } from '../../lib/events.ts';
import type { Creation } from '../../lib/idempotency.ts';
import { refuseByRule, requireFound } from '../../lib/refusal.ts';
import { getAnsweredChanges } from './conversationRules.ts';
import { lockAssignee } from './desk/accountService.ts';
import {
  appendEntry,
  getConversationAudiences,
  lockConversation,
  type NewEntry,
} from './logService.ts';
import { notifyOfHandover } from './messageNotifications.ts';
import { getEntryRow } from './messageQueries.ts';
import { appendOnce, matchUnansweredMessages } from './messageService.ts';
import type { Participant } from './participant.ts';
import type { NewRating, ServiceMessage } from './schemas.ts';

function getAuthorship(
  author: Participant,
  at: Date,
): Pick<NewEntry, 'userId' | 'fromDesk' | 'at'> {
  return { userId: author.userId, fromDesk: author.isDesk, at };
}

function appendAssignment(
  tx: Transaction,
  conversation: ConversationRow,
  authorship: ReturnType<typeof getAuthorship>,
  assigneeId: string | null,
): Promise<void> {
  const entry: NewEntry = { ...authorship, kind: 'assignment', isPrivate: true, assigneeId };
  return appendEntry(tx, conversation, entry, { assigneeId });
}

/** Assigns an unassigned conversation to the caller. Of two concurrent callers, the second is refused. */
export function claimConversation(
  { db, getNow }: ServerContext,
  agent: Participant,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockAssignee(tx, agent.userId);
    const conversation = await lockConversation(tx, agent.companyId, getNow());
    if (conversation.assigneeId === agent.userId) return;
    if (conversation.assigneeId !== null) {
      const rows = await tx.select().from(users).where(eq(users.id, conversation.assigneeId));
      const { name } = requireFound(rows, 'desk account');
      throw refuseByRule('already_assigned', `${name} has already taken this conversation.`);
    }
    await appendAssignment(tx, conversation, getAuthorship(agent, getNow()), agent.userId);
  });
}

/** Replaces the current assignee, if any. A null `assigneeId` leaves the conversation unassigned. */
export function assignConversation(
  { db, getNow }: ServerContext,
  agent: Participant,
  assigneeId: string | null,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    if (assigneeId !== null) await lockAssignee(tx, assigneeId);
    const conversation = await lockConversation(tx, agent.companyId, getNow());
    if (conversation.assigneeId === assigneeId) return;
    await appendAssignment(tx, conversation, getAuthorship(agent, getNow()), assigneeId);
    if (assigneeId !== null && assigneeId !== agent.userId) {
      await notifyOfHandover(tx, agent, assigneeId, getNow());
    }
  });
}

export function resolveConversation(
  { db, getNow }: ServerContext,
  agent: Participant,
  seenSequence: number | undefined,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const conversation = await lockConversation(tx, agent.companyId, getNow());
    if (conversation.status === 'resolved') return;
    if (seenSequence !== undefined) {
      const isUnseen = and(
        matchUnansweredMessages(conversation),
        gt(serviceMessages.sequence, seenSequence),
      );
      if ((await tx.$count(serviceMessages, isUnseen)) > 0) {
        throw refuseByRule('unseen_messages', 'The customer has just written. Read that first.');
      }
    }
    await appendEntry(
      tx,
      conversation,
      { ...getAuthorship(agent, getNow()), kind: 'resolution' },
      { ...getAnsweredChanges(conversation), status: 'resolved' },
    );
  });
}

export function reopenConversation(
  { db, getNow }: ServerContext,
  agent: Participant,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const conversation = await lockConversation(tx, agent.companyId, getNow());
    if (conversation.status === 'open') return;
    const entry: NewEntry = { ...getAuthorship(agent, getNow()), kind: 'reopening' };
    await appendEntry(tx, conversation, entry, { status: 'open' });
  });
}

const translateRatingConflict = translateConstraintErrors({
  service_messages_target_key: () =>
    refuseByRule('already_rated', 'Your company has already rated this. Thank you.'),
});

export function rateResolution(
  context: ServerContext,
  customer: Participant,
  { id: clientId, resolutionId, rating, comment }: NewRating,
): Promise<Creation<ServiceMessage>> {
  return appendOnce(context, customer, clientId, async (tx, id) => {
    await getEntryRow(tx, customer, resolutionId, eq(serviceMessages.kind, 'resolution'));
    const conversation = await lockConversation(tx, customer.companyId, context.getNow());
    await appendEntry(tx, conversation, {
      ...getAuthorship(customer, context.getNow()),
      id,
      kind: 'rating',
      targetId: resolutionId,
      rating,
      text: comment,
    }).catch(translateRatingConflict);
  });
}

export function publishTyping({ db }: ServerContext, author: Participant): Promise<void> {
  return publishEvents(db, {
    event: { topic: 'typing', id: author.companyId, userName: author.userName },
    audiences: getConversationAudiences(author.companyId),
    excludedUserId: author.userId,
  });
}
