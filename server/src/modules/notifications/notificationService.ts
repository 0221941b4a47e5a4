import { subDays } from 'date-fns';
import { and, desc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { executePrepared, type Queryable } from '../../db/client.ts';
import {
  installations,
  mutedNotificationTypes,
  notifications,
  pendingDeliveries,
  type NotificationType,
} from '../../db/schema/notifications.ts';
import { users } from '../../db/schema/users.ts';
import { deleteInBatches } from '../../db/statements.ts';
import { buildUserPublication } from '../../lib/events.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../lib/pagination.ts';
import type { Actor } from '../auth/sessionService.ts';
import { listReceivableTypes } from './recipientRules.ts';
import type { AccountNotification } from './schemas.ts';

const RETENTION_DAYS = 30;

interface NotificationContent {
  type: NotificationType;
  title: string;
  body: string;
  subjectId: string;
  messageId?: string;
  createdAt: Date;
}

/**
 * Notifies the active users that match every condition and have not muted the type.
 * Call it in the transaction that causes the notification.
 */
export async function notifyUsers(
  tx: Queryable,
  userConditions: [SQL, ...SQL[]],
  content: NotificationContent,
): Promise<void> {
  const { type, title, body, subjectId, messageId = null, createdAt } = content;
  await executePrepared(
    tx,
    sql`
    with inserted as (
      insert into ${notifications} (user_id, type, title, body, subject_id, message_id, created_at)
      select ${users.id}, ${type}, ${title}, ${body}, ${subjectId}, ${messageId}, ${createdAt}
      from ${users}
      where ${and(...userConditions)} and ${users.active} and not exists (
        select from ${mutedNotificationTypes} as muted
        where muted.user_id = ${users.id} and muted.type = ${type})
      returning id, user_id
    ), pending as (
      insert into ${pendingDeliveries} (installation_id, notification_id)
      select ${installations.id}, inserted.id from inserted join ${installations} using (user_id)
    )
    select ${buildUserPublication('notifications', sql`user_id`)} from inserted`,
  );
}

/** Newest first. */
export async function listNotifications(
  { db }: ServerContext,
  { user, permissions }: Actor,
  { cursor, limit }: PageQuery,
): Promise<Page<AccountNotification>> {
  const sortKey = decodeCursor(cursor, z.tuple([z.int()]));
  const rows = await db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, user.id),
        inArray(notifications.type, listReceivableTypes(permissions)),
        sortKey && lt(notifications.insertionOrder, sortKey[0]),
      ),
    )
    .orderBy(desc(notifications.insertionOrder))
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.insertionOrder]);
}

export async function deleteExpiredNotifications({ db, getNow }: ServerContext): Promise<void> {
  const cutoff = subDays(getNow(), RETENTION_DAYS);
  await deleteInBatches(db, notifications, lt(notifications.createdAt, cutoff));
}
