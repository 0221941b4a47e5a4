import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { mutedNotificationTypes, type NotificationType } from '../../db/schema/notifications.ts';
import type { Actor } from '../auth/sessionService.ts';
import { listReceivableTypes } from './recipientRules.ts';
import type { NotificationPreferences } from './schemas.ts';

/** Lists only the types that the account can receive. */
export async function getPreferences(
  { db }: ServerContext,
  { user, permissions }: Actor,
): Promise<NotificationPreferences> {
  const mutedRows = await db
    .select()
    .from(mutedNotificationTypes)
    .where(eq(mutedNotificationTypes.userId, user.id));
  const items = listReceivableTypes(permissions).map((type) => ({
    type,
    isEnabled: !mutedRows.some((row) => row.type === type),
  }));
  return { items };
}

export async function setPreference(
  { db }: ServerContext,
  userId: string,
  type: NotificationType,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled) {
    await db
      .delete(mutedNotificationTypes)
      .where(and(eq(mutedNotificationTypes.userId, userId), eq(mutedNotificationTypes.type, type)));
  } else {
    await db.insert(mutedNotificationTypes).values({ userId, type }).onConflictDoNothing();
  }
}
