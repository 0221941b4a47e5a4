import type { MessagePayload } from '../../types/chat';
import type { OutboxKind } from '../outbox/outboxKind';
import { sendMessage } from '../resources/chatApi';
import { LogCache } from './logCache';

export const messageOutboxKind: OutboxKind<MessagePayload> = {
  name: 'chatMessage',
  displayName: 'message',
  async send(entry, { client, queryClient, onProgress }) {
    const message = await sendMessage(client, entry, onProgress);
    new LogCache(client, queryClient, entry.payload.companyId).addSentMessage(message);
  },
};
