import { and, eq, gt, min, not, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { getSingleRow, runTransaction, type Transaction } from '../../db/client.ts';
import { serviceMessages, type ConversationRow } from '../../db/schema/chat.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { createOnce, type Creation } from '../../lib/idempotency.ts';
import { encodePhoto } from '../../lib/photoEncoding.ts';
import { deletePhoto, insertPhoto } from '../../lib/photos.ts';
import { refuseAccess, refuseByRule } from '../../lib/refusal.ts';
import { getMessageEffects } from './conversationRules.ts';
import { lockAssignee } from './desk/accountService.ts';
import { appendEntry, lockConversation } from './logService.ts';
import { notifyOfMessage } from './messageNotifications.ts';
import { findMessagesByIds, findOwnMessage, getEntryRow, HAS_CONTENT } from './messageQueries.ts';
import type { Participant, ReadScope } from './participant.ts';
import { getRecordCard } from './recordCardQueries.ts';
import type { NewMessage, ServiceMessage } from './schemas.ts';

/** Makes a repeat of `clientId` by the same author return the entry that the first request appended. */
export function appendOnce(
  { db, getNow }: ServerContext,
  author: Participant,
  clientId: string | undefined,
  append: (tx: Transaction, id: string) => Promise<void>,
): Promise<Creation<ServiceMessage>> {
  return createOnce(db, clientId, {
    find: (tx, id) => findOwnMessage(tx, author, id, getNow()),
    insert: append,
  });
}

async function checkQuote(
  tx: Transaction,
  author: Participant,
  message: NewMessage,
): Promise<void> {
  if (!message.replyToId) return;
  const quotedMessage = await getEntryRow(tx, author, message.replyToId, HAS_CONTENT);
  if (quotedMessage.isPrivate && !message.isPrivate) {
    throw refuseByRule('private_quote', 'A note can only be quoted in another note.');
  }
}

export async function sendMessage(
  context: ServerContext,
  author: Participant,
  message: NewMessage,
): Promise<Creation<ServiceMessage>> {
  const { text = '', isPrivate = false, replyToId, reference } = message;
  if (isPrivate && !author.isDesk) throw refuseAccess('Only the service desk writes notes.');
  const photo = message.photo && (await encodePhoto(message.photo));

  return appendOnce(context, author, message.id, async (tx, id) => {
    await checkQuote(tx, author, message);
    if (reference) await getRecordCard(tx, author, reference, context.getNow());
    const photoId = photo && (await insertPhoto(tx, photo));

    // A public reply assigns an unassigned conversation to its author.
    if (author.isDesk && !isPrivate) await lockAssignee(tx, author.userId);
    const conversation = await lockConversation(tx, author.companyId, context.getNow());
    const entry = {
      id,
      kind: 'message' as const,
      userId: author.userId,
      fromDesk: author.isDesk,
      isPrivate,
      text,
      photoId,
      replyToId,
      referenceType: reference?.type,
      referenceId: reference?.id,
      // Read under the lock, so that times follow sequences.
      at: context.getNow(),
    };
    const { changes, replyDelaySeconds } = getMessageEffects(conversation, entry);
    await appendEntry(tx, conversation, { ...entry, replyDelaySeconds }, changes);
    if (!isPrivate) await notifyOfMessage(tx, author, conversation, entry);
  });
}

export function matchUnansweredMessages(conversation: ConversationRow): SQL | undefined {
  return and(
    eq(serviceMessages.companyId, conversation.companyId),
    not(serviceMessages.fromDesk),
    eq(serviceMessages.isCountable, true),
    eq(serviceMessages.kind, 'message'),
    gt(serviceMessages.sequence, conversation.answeredSequence),
  );
}

async function eraseContent(tx: Transaction, id: string, photoId: string | null): Promise<void> {
  await tx
    .update(serviceMessages)
    .set({
      isRemoved: true,
      text: '',
      searchText: '',
      photoId: null,
      replyToId: null,
      referenceType: null,
      referenceId: null,
    })
    .where(eq(serviceMessages.id, id));
  if (photoId !== null) await deletePhoto(tx, photoId);
  await tx.delete(notifications).where(eq(notifications.messageId, id));
}

/** Erases the author's own message, and appends a removal so that clients that hold it erase it too. */
export function removeMessage(
  { db, getNow }: ServerContext,
  scope: ReadScope,
  userId: string,
  id: string,
): Promise<ServiceMessage> {
  return runTransaction(db, async (tx) => {
    const { companyId, kind, userId: authorId } = await getEntryRow(tx, scope, id);
    if (kind !== 'message' || authorId !== userId) {
      throw refuseAccess('You can only remove your own messages.');
    }

    const conversation = await lockConversation(tx, companyId, getNow());
    // Read again under the lock, since a concurrent request may have removed it.
    const { isRemoved, photoId, fromDesk, isPrivate } = await getEntryRow(tx, scope, id);
    if (!isRemoved) {
      await eraseContent(tx, id, photoId);
      const changes = await tx
        .select({ waitingSince: min(serviceMessages.at) })
        .from(serviceMessages)
        .where(matchUnansweredMessages(conversation));
      await appendEntry(
        tx,
        conversation,
        { kind: 'removal', userId, fromDesk, isPrivate, targetId: id, at: getNow() },
        getSingleRow(changes),
      );
    }
    return getSingleRow(await findMessagesByIds(tx, scope, [id], getNow()));
  });
}
