import { messageOutboxKind } from '../chat/messageOutboxKind';
import { fixBatchOutboxKind, permissionRefusalOutboxKind } from '../driver/locationOutbox';
import { signatureOutboxKind, stageOutboxKind } from '../driver/tripOutbox';
import type { OutboxKind } from './outboxKind';

/** Every kind that the outbox can send, also after a restart with no screen mounted. */
export const outboxKinds: OutboxKind[] = [
  messageOutboxKind,
  stageOutboxKind,
  signatureOutboxKind,
  fixBatchOutboxKind,
  permissionRefusalOutboxKind,
];
