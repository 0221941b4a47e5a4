import type { ConversationId, MessageDraft } from '../../types/chat';
import { EMPTY_DRAFT } from '../../utils/chat/messageDraft';
import { useDraft, type DraftState } from '../useDraft';
import { getConversationStorageKey } from './useUnsentMessages';

export function useMessageDraft(companyId: ConversationId): DraftState<MessageDraft> {
  return useDraft(getConversationStorageKey(companyId), EMPTY_DRAFT);
}
