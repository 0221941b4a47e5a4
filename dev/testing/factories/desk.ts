import { randomUUID } from 'node:crypto';

import type {
  CustomerSummary,
  InboxItem,
  MessagePreview,
  SavedReply,
} from '../../../src/types/api';

export function buildMessagePreview(overrides: Partial<MessagePreview> = {}): MessagePreview {
  return {
    id: randomUUID(),
    sequence: 1,
    userId: randomUUID(),
    userName: 'Omar Haddad',
    fromDesk: false,
    isPrivate: false,
    isRemoved: false,
    text: 'The pump is waiting',
    hasPhoto: false,
    referenceType: null,
    at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildInboxItem(overrides: Partial<InboxItem> = {}): InboxItem {
  return {
    companyId: randomUUID(),
    companyName: 'Summit Concrete',
    status: 'open',
    assignee: null,
    waitingSince: null,
    lastActivityAt: new Date().toISOString(),
    lastMessage: buildMessagePreview(),
    unreadCount: 0,
    hasSubmittedTopUp: false,
    ...overrides,
  };
}

export function buildCustomerSummary(overrides: Partial<CustomerSummary> = {}): CustomerSummary {
  return {
    id: randomUUID(),
    name: 'Summit Concrete',
    timeZone: 'America/Denver',
    createdAt: '2026-01-05T12:00:00.000Z',
    vehicleCount: 12,
    offlineVehicleCount: 0,
    expiredVehicleCount: 0,
    submittedTopUpCount: 0,
    managers: [],
    recentRatings: [],
    ...overrides,
  };
}

export function buildSavedReply(overrides: Partial<SavedReply> = {}): SavedReply {
  return {
    id: randomUUID(),
    shortcut: 'tracker-restart',
    text: 'Turn the ignition on and wait two minutes.',
    ...overrides,
  };
}
