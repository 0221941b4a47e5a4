import { subDays } from 'date-fns';
import { and, desc, eq, inArray, lt, notExists, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import type { Queryable } from '../../db/client.ts';
import {
  installations,
  mutedNotificationTypes,
  notifications,
  pendingDeliveries,
  type NotificationType,
} from '../../db/schema/notifications.ts';
import { users } from '../../db/schema/users.ts';
import { deleteInBatches } from '../../db/statements.ts';
import { getUserAudience, publishEvents, type EventEnvelope } from '../../lib/events.ts';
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
  const mutedType = tx
    .select()
    .from(mutedNotificationTypes)
    .where(
      and(
        eq(mutedNotificationTypes.userId, users.id),
        eq(mutedNotificationTypes.type, content.type),
      ),
    );
  const recipients = await tx
    .select({ userId: users.id })
    .from(users)
    .where(and(...userConditions, eq(users.active, true), notExists(mutedType)));
  if (recipients.length === 0) return;

  const inserted = tx.$with('inserted').as(
    tx
      .insert(notifications)
      .values(recipients.map(({ userId }) => ({ ...content, userId })))
      .returning({ id: notifications.id, userId: notifications.userId }),
  );
  await tx
    .with(inserted)
    .insert(pendingDeliveries)
    .select(
      tx
        .select({ installationId: installations.id, notificationId: inserted.id })
        .from(inserted)
        .innerJoin(installations, eq(installations.userId, inserted.userId)),
    );
  const envelopes = recipients.map(({ userId }): EventEnvelope => ({
    event: { topic: 'notifications' },
    audiences: [getUserAudience(userId)],
  }));
  await publishEvents(tx, ...envelopes);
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
