import { randomUUID } from 'node:crypto';

import type { Conversation, ServiceMessage } from '../../../src/types/api';
import { buildCompany } from './accounts';

const DESK_USER_ID = randomUUID();

/** A reply from the desk, with the text "Message `sequence`". */
export function buildMessage(
  sequence: number,
  overrides: Partial<ServiceMessage> = {},
): ServiceMessage {
  return {
    id: `message-${sequence}`,
    companyId: buildCompany().id,
    sequence,
    kind: 'message',
    fromDesk: true,
    userId: DESK_USER_ID,
    userName: 'Nadia Okafor',
    userRole: 'desk',
    text: `Message ${sequence}`,
    photoUrl: null,
    thumbnailUrl: null,
    photoSize: null,
    at: '2027-01-08T09:15:00.000Z',
    read: false,
    isPrivate: false,
    isRemoved: false,
    replyToId: null,
    replyTo: null,
    reference: null,
    targetId: null,
    assignee: null,
    rating: null,
    ...overrides,
  };
}

/** The sequences from `first` to `last`, inclusive. */
export function createSequences(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  const company = buildCompany();
  return {
    companyId: company.id,
    companyName: company.name,
    status: 'open',
    lastSequence: 0,
    unreadCount: 0,
    readSequence: 0,
    peerReadSequence: 0,
    assignee: null,
    unratedResolutionId: null,
    desk: { isOnline: true, typicalReplySeconds: 170, nextOpeningAt: null },
    ...overrides,
  };
}
