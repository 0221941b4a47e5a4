import { useSession } from '../../context/session';
import { messageOutboxKind } from '../../services/chat/messageOutboxKind';
import type { ConversationId, DraftPhoto, MessageDraft, UnsentMessage } from '../../types/chat';
import { useOutboxEntries } from '../useOutboxEntries';

/** Stored with drafts and outbox entries. */
export function getConversationStorageKey(companyId: ConversationId): string {
  return `chat/${companyId ?? 'own'}`;
}

export function useUnsentMessages(companyId: ConversationId): UnsentMessage[] {
  return useOutboxEntries(messageOutboxKind, getConversationStorageKey(companyId));
}

/** Returns a function that resolves once the message is stored for sending. */
export function useQueueMessage(
  companyId: ConversationId,
): (draft: MessageDraft, photo?: DraftPhoto) => Promise<unknown> {
  const { outbox } = useSession();
  return (draft, photo) =>
    outbox.enqueue(messageOutboxKind, {
      id: photo?.id,
      queueKey: getConversationStorageKey(companyId),
      payload: { ...draft, text: draft.text.trim(), companyId },
      photo,
    });
}
