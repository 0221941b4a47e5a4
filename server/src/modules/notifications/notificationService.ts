import { subDays } from 'date-fns';
import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { deleteInBatches } from '../../db/statements.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../lib/pagination.ts';
import type { Actor } from '../auth/sessionService.ts';
import { listReceivableTypes } from './recipientRules.ts';
import type { AccountNotification } from './schemas.ts';

const RETENTION_DAYS = 30;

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
