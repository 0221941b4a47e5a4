import { messageOutboxKind } from '../chat/messageOutboxKind';
import type { OutboxKind } from './outboxKind';

/** Every kind that the outbox can send, also after a restart with no screen mounted. */
export const outboxKinds: OutboxKind[] = [messageOutboxKind];
