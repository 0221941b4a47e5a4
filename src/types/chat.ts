import type { ReferenceType, ServiceMessage } from './api';
import type { LocalPhoto } from './dependencies';
import type { OutboxEntry } from './outbox';

/** Names a conversation for the desk. A customer has only one, and passes undefined. */
export type ConversationId = string | undefined;

/**
 * A part of the log with no gap: every entry with `after < sequence <= through`, ascending.
 * Messages that this device sent may follow `through`, ahead of entries not fetched yet.
 */
export interface LogSegment {
  entries: ServiceMessage[];
  /** 0 when the segment begins with the first entry of the log. */
  after: number;
  /** The next `since` cursor. */
  through: number;
}

export interface UnreadDivider {
  readSequence: number;
  unreadCount: number;
}

/** The row at which the list opens. */
export type ThreadAnchor = { type: 'end' | 'divider' } | { type: 'message'; sequence: number };

export interface RecordReference {
  type: ReferenceType;
  id: string;
  /** Shown until the record's card has been fetched. */
  title?: string;
}

export interface Quote {
  id: string;
  sequence: number;
  userId: string;
  userName: string;
  summary: string;
  isPrivate: boolean;
}

/** A stored format, in drafts and in the outbox: new fields must be optional. */
export interface MessageDraft {
  text: string;
  isPrivate: boolean;
  quote?: Quote;
  reference?: RecordReference;
}

/** A photo that is picked but not sent yet. */
export interface DraftPhoto extends LocalPhoto {
  /** Becomes its message's id, so a restart during Send cannot send it twice. */
  id: string;
  draftKey: string;
}

export interface MessagePayload extends MessageDraft {
  companyId?: string;
}

export type UnsentMessage = OutboxEntry<MessagePayload>;
