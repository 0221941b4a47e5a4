import type {
  Conversation,
  MessagePage,
  NewRatingInput,
  RecordCard,
  SearchMessagesData,
  SearchMessagesResponse,
  ServiceMessage,
} from '../../types/api';
import type { ConversationId, RecordReference, UnsentMessage } from '../../types/chat';
import type { PageCursor } from '../../utils/chat/logSegment';
import type { ApiClient } from '../api/apiClient';

export type ConversationCommand =
  | { type: 'claim' | 'reopen' }
  | { type: 'resolve'; seenSequence: number }
  | { type: 'assign'; assigneeId: string | null };

export function fetchMessages(
  client: ApiClient,
  companyId: ConversationId,
  query: PageCursor & { limit: number },
): Promise<MessagePage> {
  return client.get('/service/messages', { companyId, ...query });
}

export function sendMessage(
  client: ApiClient,
  { id, payload, photo }: UnsentMessage,
  onProgress: (fraction: number) => void,
): Promise<ServiceMessage> {
  const { companyId, text, isPrivate } = payload;
  const replyToId = payload.quote?.id;
  const reference = payload.reference && { type: payload.reference.type, id: payload.reference.id };
  if (!photo) {
    return client.post(
      '/service/messages',
      { id, text, isPrivate, replyToId, reference },
      { companyId },
    );
  }
  return client.uploadPhoto('/service/messages', {
    photoUri: photo.uri,
    fields: {
      id,
      text,
      replyToId,
      isPrivate: String(isPrivate),
      reference: reference && JSON.stringify(reference),
    },
    query: { companyId },
    onProgress,
  });
}

export function removeMessage(
  client: ApiClient,
  companyId: ConversationId,
  messageId: string,
): Promise<ServiceMessage> {
  return client.delete(`/service/messages/${messageId}`, { companyId });
}

export function searchMessages(
  client: ApiClient,
  query: SearchMessagesData['query'],
): Promise<SearchMessagesResponse> {
  return client.get('/service/search', query);
}

export function fetchRecordCard(
  client: ApiClient,
  companyId: ConversationId,
  { type, id }: RecordReference,
): Promise<RecordCard> {
  return client.get(`/service/records/${type}/${id}`, { companyId });
}

export function fetchConversation(
  client: ApiClient,
  companyId: ConversationId,
): Promise<Conversation> {
  return client.get('/service/conversation', { companyId });
}

export function advanceReadCursor(
  client: ApiClient,
  companyId: ConversationId,
  sequence: number,
): Promise<Conversation> {
  return client.put('/service/read-cursor', { sequence }, { companyId });
}

export function updateConversation(
  client: ApiClient,
  companyId: string,
  { type, ...parameters }: ConversationCommand,
): Promise<Conversation> {
  return type === 'assign'
    ? client.put('/service/conversation/assignee', parameters, { companyId })
    : client.post(`/service/conversation/${type}`, {}, { companyId, ...parameters });
}

export function rateResolution(client: ApiClient, rating: NewRatingInput): Promise<ServiceMessage> {
  return client.post('/service/ratings', rating);
}

export function publishTyping(client: ApiClient, companyId: ConversationId): Promise<void> {
  return client.post('/service/typing', {}, { companyId });
}
