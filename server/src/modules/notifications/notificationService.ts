import { and, eq, notExists, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import {
  mutedNotificationTypes,
  notifications,
  type NotificationType,
} from '../../db/schema/notifications.ts';
import { users } from '../../db/schema/users.ts';
import { getUserAudience, publishEvents, type EventEnvelope } from '../../lib/events.ts';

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

  await tx.insert(notifications).values(recipients.map(({ userId }) => ({ ...content, userId })));
  const envelopes = recipients.map(({ userId }): EventEnvelope => ({
    event: { topic: 'notifications' },
    audiences: [getUserAudience(userId)],
  }));
  await publishEvents(tx, ...envelopes);
}
