import type { Transaction } from '../../db/client.ts';
import type { ConversationRow, ReferenceType } from '../../db/schema/chat.ts';
import { notifyUsers, type Recipients } from '../notifications/notificationStore.ts';
import type { NewEntry } from './logService.ts';
import { PREVIEW_LENGTH } from './messageQueries.ts';
import type { Participant } from './participant.ts';

const REFERENCE_LABELS: Record<ReferenceType, string> = {
  vehicle: 'Shared a truck',
  task: 'Shared a task',
  tank: 'Shared a tank',
  topup: 'Shared a top-up',
};

function summarizeMessage({ text, photoId, referenceType }: NewEntry): string {
  if (text) {
    const characters = [...text];
    const ellipsis = characters.length > PREVIEW_LENGTH ? '…' : '';
    return characters.slice(0, PREVIEW_LENGTH).join('') + ellipsis;
  }
  return referenceType && !photoId ? REFERENCE_LABELS[referenceType] : 'Photo';
}

function getRecipients(
  author: Participant,
  { companyId, assigneeId }: ConversationRow,
): Recipients {
  if (author.isDesk) return { group: 'office', companyId };
  return assigneeId === null ? { group: 'desk' } : { group: 'user', userId: assigneeId };
}

/** Notifies the other side: the company's office users, or the assignee, or else the whole desk. */
export function notifyOfMessage(
  tx: Transaction,
  author: Participant,
  conversation: ConversationRow,
  message: NewEntry & { id: string },
): Promise<void> {
  return notifyUsers(tx, getRecipients(author, conversation), {
    type: 'service_message',
    title: `${author.userName} · ${author.isDesk ? 'Service desk' : author.companyName}`,
    body: summarizeMessage(message),
    subjectId: author.companyId,
    messageId: message.id,
    createdAt: message.at,
  });
}

export function notifyOfHandover(
  tx: Transaction,
  author: Participant,
  assigneeId: string,
  now: Date,
): Promise<void> {
  return notifyUsers(
    tx,
    { group: 'user', userId: assigneeId },
    {
      type: 'service_message',
      title: author.companyName,
      body: `${author.userName} handed this conversation to you.`,
      subjectId: author.companyId,
      createdAt: now,
    },
  );
}
