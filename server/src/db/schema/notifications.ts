import { bigint, check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstant, isOneOf } from '../columns.ts';
import { users } from './users.ts';

export const NOTIFICATION_TYPES = [
  'service_message',
  'trip_assigned',
  'trip_cancelled',
  'tank_alarm',
  'topup_submitted',
  'topup_decided',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders notifications that share a `createdAt`. */
    insertionOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** The record that a tap opens: a conversation's company, a trip, a tank or a top-up order. */
    subjectId: uuid().notNull(),
    /** The chat message that `body` quotes, so that removing the message can erase it. */
    messageId: uuid(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    index('notifications_user_index').on(table.userId, table.insertionOrder),
    index('notifications_message_index').on(table.messageId),
    check('notifications_type_check', isOneOf(table.type, NOTIFICATION_TYPES)),
  ],
);

export const mutedNotificationTypes = pgTable(
  'muted_notification_types',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.type] })],
);
