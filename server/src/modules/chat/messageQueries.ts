import { and, asc, desc, eq, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context.ts';
import type { Queryable } from '../../db/client.ts';
import { readCursors, serviceMessages, type ServiceMessageRow } from '../../db/schema/chat.ts';
import { photos } from '../../db/schema/photos.ts';
import { users } from '../../db/schema/users.ts';
import { requireFound } from '../../lib/refusal.ts';
import { getVisibilityConditions, type ReadScope } from './participant.ts';
import { findRecordCards } from './recordCardQueries.ts';
import type { MessagePage, MessagePageQuery, MessagePreview, ServiceMessage } from './schemas.ts';

export const PREVIEW_LENGTH = 160;
/** The kinds of entry that can be quoted and previewed. */
export const HAS_CONTENT = inArray(serviceMessages.kind, ['message', 'topup']);

const assignees = alias(users, 'assignees');

const IS_READ = sql<boolean>`not ${serviceMessages.isPrivate} and ${serviceMessages.sequence} <= (
  select coalesce(max(${readCursors.sequence}), 0) from ${readCursors}
  where ${readCursors.companyId} = ${serviceMessages.companyId}
    and ${readCursors.isDesk} <> ${serviceMessages.fromDesk})`;

/** Applies no visibility conditions: `ids` must come from rows that the account may see. */
export async function findPreviews(
  db: Queryable,
  ids: (string | null)[],
): Promise<Map<string | null, MessagePreview>> {
  const definedIds = ids.filter((id) => id !== null);
  if (definedIds.length === 0) return new Map();
  const previews = await db
    .select({
      id: serviceMessages.id,
      sequence: serviceMessages.sequence,
      userId: serviceMessages.userId,
      userName: users.name,
      fromDesk: serviceMessages.fromDesk,
      isPrivate: serviceMessages.isPrivate,
      isRemoved: serviceMessages.isRemoved,
      text: sql<string>`left(${serviceMessages.text}, ${PREVIEW_LENGTH})`,
      hasPhoto: sql<boolean>`${serviceMessages.photoId} is not null`,
      referenceType: serviceMessages.referenceType,
      at: serviceMessages.at,
    })
    .from(serviceMessages)
    .innerJoin(users, eq(users.id, serviceMessages.userId))
    .where(inArray(serviceMessages.id, definedIds));
  return new Map(previews.map((preview) => [preview.id, preview]));
}

interface MessageFilter {
  where: SQL | undefined;
  orderBy?: SQL;
  limit?: number;
}

/** Reads the entries that `scope` may see, with their authors, quotes and record cards. */
export async function findMessages(
  db: Queryable,
  scope: ReadScope,
  now: Date,
  { where, orderBy = asc(serviceMessages.sequence), limit = 1 }: MessageFilter,
): Promise<ServiceMessage[]> {
  const rows = await db
    .select({
      entry: serviceMessages,
      userName: users.name,
      userRole: users.role,
      photoSize: { width: photos.width, height: photos.height },
      assignee: { id: assignees.id, name: assignees.name },
      read: IS_READ,
    })
    .from(serviceMessages)
    .innerJoin(users, eq(users.id, serviceMessages.userId))
    .leftJoin(photos, eq(photos.id, serviceMessages.photoId))
    .leftJoin(assignees, eq(assignees.id, serviceMessages.assigneeId))
    .where(and(...getVisibilityConditions(scope), where))
    .orderBy(orderBy)
    .limit(limit);

  const entries = rows.map(({ entry }) => entry);
  const quotes = await findPreviews(
    db,
    entries.map(({ replyToId }) => replyToId),
  );
  const cards = await findRecordCards(db, entries, now);
  return rows.map(({ entry, ...joined }) => {
    const photoUrl = entry.photoId && `/service/messages/${entry.id}/photo`;
    return {
      ...entry,
      ...joined,
      photoUrl,
      thumbnailUrl: photoUrl && `${photoUrl}?size=thumbnail`,
      replyTo: quotes.get(entry.replyToId) ?? null,
      reference: cards.get(entry.id) ?? null,
    };
  });
}

export async function findMessage(
  db: Queryable,
  scope: ReadScope,
  now: Date,
  ...conditions: SQL[]
): Promise<ServiceMessage | undefined> {
  const [message] = await findMessages(db, scope, now, { where: and(...conditions) });
  return message;
}

export async function getEntryRow(
  db: Queryable,
  scope: ReadScope,
  id: string,
  ...conditions: SQL[]
): Promise<ServiceMessageRow> {
  const rows = await db
    .select()
    .from(serviceMessages)
    .where(and(...getVisibilityConditions(scope), eq(serviceMessages.id, id), ...conditions));
  return requireFound(rows, 'message');
}

export async function listMessages(
  { db, getNow }: ServerContext,
  scope: ReadScope,
  { since, before, limit }: MessagePageQuery,
): Promise<MessagePage> {
  const { sequence } = serviceMessages;
  const isAscending = since !== undefined;
  const messages = await findMessages(db, scope, getNow(), {
    where: and(
      since === undefined ? undefined : gt(sequence, since),
      before === undefined ? undefined : lt(sequence, before),
    ),
    orderBy: isAscending ? asc(sequence) : desc(sequence),
    limit: limit + 1,
  });
  const items = messages.slice(0, limit);
  return { items: isAscending ? items : items.reverse(), hasMore: messages.length > limit };
}
