import { sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { defineInstant, isOneOf, listSearchKeys } from '../columns.ts';
import { companies } from './companies.ts';
import { photos } from './photos.ts';
import { users } from './users.ts';

export const CONVERSATION_STATUSES = ['open', 'resolved'] as const;
export const MESSAGE_KINDS = [
  'message',
  'topup',
  'removal',
  'assignment',
  'resolution',
  'reopening',
  'rating',
] as const;
export const REFERENCE_TYPES = ['vehicle', 'task', 'tank', 'topup'] as const;

export type MessageKind = (typeof MESSAGE_KINDS)[number];
export type ReferenceType = (typeof REFERENCE_TYPES)[number];

/** One per company, created by its first entry. Its row lock serializes writes to the log. */
export const conversations = pgTable(
  'conversations',
  {
    companyId: uuid()
      .primaryKey()
      .references(() => companies.id),
    status: text({ enum: CONVERSATION_STATUSES }).notNull().default('open'),
    assigneeId: uuid().references(() => users.id),
    lastSequence: integer().notNull().default(0),
    lastActivityAt: defineInstant().notNull(),
    /** The latest public desk reply or resolution. Customer messages after it await a reply. */
    answeredSequence: integer().notNull().default(0),
    /** The time of the oldest message that awaits a reply. */
    waitingSince: defineInstant(),
  },
  (table) => [check('conversations_status_check', isOneOf(table.status, CONVERSATION_STATUSES))],
);

/** The entries in a segment of the search index. */
export const MESSAGE_SEGMENT_SIZE = 4_096;

export function getMessageSegment({ insertionOrder }: { insertionOrder: AnyPgColumn }): SQL {
  return sql`${insertionOrder} / ${sql.raw(String(MESSAGE_SEGMENT_SIZE))}`;
}

/** The log of each conversation. Rows are only appended, except that a removal erases its target's content. */
export const serviceMessages = pgTable(
  'service_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => conversations.companyId),
    sequence: integer().notNull(),
    /** Orders entries across conversations. Unlike `sequence`, it does not follow commit order. */
    insertionOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    fromDesk: boolean().notNull(),
    isPrivate: boolean().notNull().default(false),
    text: text().notNull().default(''),
    /** `text` in the form that `foldSearchText` returns. */
    searchText: text().notNull().default(''),
    photoId: uuid().references(() => photos.id),
    replyToId: uuid().references((): AnyPgColumn => serviceMessages.id),
    referenceType: text({ enum: REFERENCE_TYPES }),
    referenceId: uuid(),
    /** The message that a removal erased, or the resolution that a rating scores. */
    targetId: uuid().references((): AnyPgColumn => serviceMessages.id),
    assigneeId: uuid().references(() => users.id),
    rating: smallint(),
    /** How long the customer had waited, on the desk reply that ended the wait. */
    replyDelaySeconds: integer(),
    isRemoved: boolean().notNull().default(false),
    /** Whether the other side counts this entry as unread until its cursor passes it. */
    isCountable: boolean()
      .notNull()
      .generatedAlwaysAs(sql`kind in ('message', 'topup') and not is_private and not is_removed`),
    at: defineInstant().notNull(),
  },
  (table) => [
    unique('service_messages_sequence_key').on(table.companyId, table.sequence),
    index('service_messages_insertion_index').on(table.insertionOrder),
    // Keeps a pending list, which `mergeSearchIndex` empties.
    index('service_messages_search_index').using(
      'gin',
      listSearchKeys(getMessageSegment(table), table),
    ),
    index('service_messages_countable_index')
      .on(table.companyId, table.fromDesk, table.sequence)
      .where(sql`${table.isCountable}`),
    index('service_messages_outcome_index')
      .on(table.companyId, table.kind, table.sequence)
      .where(isOneOf(table.kind, ['resolution', 'rating'])),
    index('service_messages_reference_index')
      .on(table.referenceId)
      .where(sql`${table.referenceId} is not null`),
    index('service_messages_photo_index')
      .on(table.photoId)
      .where(sql`${table.photoId} is not null`),
    index('service_messages_reply_delay_index')
      .on(table.at)
      .where(sql`${table.replyDelaySeconds} is not null`),
    uniqueIndex('service_messages_target_key')
      .on(table.targetId)
      .where(sql`${table.targetId} is not null`),
    check('service_messages_kind_check', isOneOf(table.kind, MESSAGE_KINDS)),
    check('service_messages_reference_check', isOneOf(table.referenceType, REFERENCE_TYPES)),
    check('service_messages_private_check', sql`${table.fromDesk} or not ${table.isPrivate}`),
    check('service_messages_rating_check', sql`${table.rating} between 1 and 5`),
  ],
);

export const readCursors = pgTable(
  'read_cursors',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    isDesk: boolean().notNull(),
    sequence: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.userId] })],
);

export type ConversationRow = typeof conversations.$inferSelect;
export type ServiceMessageRow = typeof serviceMessages.$inferSelect;
