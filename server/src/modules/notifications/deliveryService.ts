import { and, eq, inArray, ne } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction, type Queryable } from '../../db/client.ts';
import { installations, notifications, pendingDeliveries } from '../../db/schema/notifications.ts';
import { requireFound } from '../../lib/refusal.ts';
import { lockSession, type Actor } from '../auth/sessionService.ts';
import { listReceivableTypes } from './recipientRules.ts';
import {
  DELIVERY_BATCH_SIZE,
  type DeliveryReceipt,
  type UndeliveredNotifications,
} from './schemas.ts';

/**
 * An installation receives only the notifications created after its first registration. It replaces
 * the session's previous one, which bounds the deliveries that a notification creates.
 */
export function registerInstallation(
  { db }: ServerContext,
  { user, sessionId }: Actor,
  token: string,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockSession(tx, sessionId);
    await tx
      .delete(installations)
      .where(and(eq(installations.sessionId, sessionId), ne(installations.token, token)));
    await tx
      .insert(installations)
      .values({ userId: user.id, sessionId, token })
      .onConflictDoUpdate({
        target: [installations.userId, installations.token],
        set: { sessionId },
      });
  });
}

async function getInstallationId(db: Queryable, userId: string, token: string): Promise<string> {
  const rows = await db
    .select({ id: installations.id })
    .from(installations)
    .where(and(eq(installations.userId, userId), eq(installations.token, token)));
  return requireFound(rows, 'installation').id;
}

/** Oldest first. A notification is returned again until its delivery is acknowledged. */
export async function listUndelivered(
  { db }: ServerContext,
  { user, permissions }: Actor,
  token: string,
): Promise<UndeliveredNotifications> {
  const rows = await db
    .select({ notification: notifications })
    .from(pendingDeliveries)
    .innerJoin(notifications, eq(notifications.id, pendingDeliveries.notificationId))
    .where(
      and(
        eq(pendingDeliveries.installationId, await getInstallationId(db, user.id, token)),
        inArray(notifications.type, listReceivableTypes(permissions)),
      ),
    )
    .orderBy(notifications.insertionOrder)
    .limit(DELIVERY_BATCH_SIZE + 1);
  return {
    items: rows.slice(0, DELIVERY_BATCH_SIZE).map(({ notification }) => notification),
    hasMore: rows.length > DELIVERY_BATCH_SIZE,
  };
}

export async function acknowledgeDeliveries(
  { db }: ServerContext,
  userId: string,
  { installationToken, notificationIds }: DeliveryReceipt,
): Promise<void> {
  const installationId = await getInstallationId(db, userId, installationToken);
  await db
    .delete(pendingDeliveries)
    .where(
      and(
        eq(pendingDeliveries.installationId, installationId),
        inArray(pendingDeliveries.notificationId, notificationIds),
      ),
    );
}
