import { randomUUID } from 'node:crypto';

import type { PushMessage } from '../../../src/types/push';

export function buildPushMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    id: randomUUID(),
    type: 'tank_alarm',
    title: 'Tank MT-03 is low',
    body: '4.0 t left (13%) at Riverside Tower.',
    subjectId: randomUUID(),
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
