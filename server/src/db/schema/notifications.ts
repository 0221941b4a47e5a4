import { bigint, check, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineInstant, isOneOf } from '../columns.ts';
import { sessions, users } from './users.ts';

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
    index('notifications_created_index').on(table.createdAt),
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

/** The app on one device, signed in to one account. It ends with its session. */
export const installations = pgTable(
  'installations',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    token: text().notNull(),
  },
  (table) => [
    unique('installations_token_key').on(table.userId, table.token),
    index('installations_session_index').on(table.sessionId),
  ],
);

/** A row commits with its notification, so no commit order can skip one, as a cursor would. */
export const pendingDeliveries = pgTable(
  'pending_deliveries',
  {
    /** No foreign key: a concurrent sign-out must not fail the transaction that notifies. */
    installationId: uuid().notNull(),
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.installationId, table.notificationId] }),
    index('pending_deliveries_notification_index').on(table.notificationId),
  ],
);
