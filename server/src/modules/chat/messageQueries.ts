import { and, asc, desc, eq, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context.ts';
import { cachePreparedQuery, type Queryable } from '../../db/client.ts';
import { readCursors, serviceMessages, type ServiceMessageRow } from '../../db/schema/chat.ts';
import { photos } from '../../db/schema/photos.ts';
import { users } from '../../db/schema/users.ts';
import { requireFound } from '../../lib/refusal.ts';
import { getVisibilityConditions, type Participant, type ReadScope } from './participant.ts';
import { findRecordCards } from './recordCardQueries.ts';
import {
  MAX_SEQUENCE,
  type MessagePage,
  type MessagePageQuery,
  type MessagePreview,
  type ServiceMessage,
} from './schemas.ts';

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

/** `conditions` must apply `getVisibilityConditions`. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
function selectMessageRows(db: Queryable, conditions: SQL[]) {
  return db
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
    .where(and(...conditions));
}

/** Adds each row's quote, record card and photo URLs. */
async function toMessages(
  db: Queryable,
  rows: Awaited<ReturnType<typeof selectMessageRows>>,
  now: Date,
): Promise<ServiceMessage[]> {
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

const SCOPE_PLACEHOLDERS = {
  companyId: sql.placeholder('companyId'),
  isDesk: sql.placeholder('isDesk'),
};

const getOwnMessageQuery = cachePreparedQuery((db) =>
  selectMessageRows(db, [
    ...getVisibilityConditions(SCOPE_PLACEHOLDERS),
    eq(serviceMessages.id, sql.placeholder('id')),
    eq(serviceMessages.userId, sql.placeholder('userId')),
  ]).prepare('find_own_message'),
);

export async function findOwnMessage(
  db: Queryable,
  author: Participant,
  id: string,
  now: Date,
): Promise<ServiceMessage | undefined> {
  const [message] = await toMessages(
    db,
    await getOwnMessageQuery(db).execute({ ...author, id }),
    now,
  );
  return message;
}

/** Returns the entries that `scope` may see, newest first. */
export async function findMessagesByIds(
  db: Queryable,
  scope: ReadScope,
  ids: string[],
  now: Date,
): Promise<ServiceMessage[]> {
  const query = selectMessageRows(db, [
    ...getVisibilityConditions(scope),
    inArray(serviceMessages.id, ids),
  ]);
  return toMessages(db, await query.orderBy(desc(serviceMessages.insertionOrder)), now);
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

/** A subquery hides the value from the planner, which then has no reason to plan each run anew. */
function selectPlaceholder(name: string, type: 'uuid' | 'boolean' | 'integer'): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
}

/** The page is chosen before the joins, so that one cached plan suits short and long conversations. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
function preparePageQuery(name: string, isInRange: SQL, order: SQL) {
  const scope = {
    companyId: selectPlaceholder('companyId', 'uuid'),
    isDesk: selectPlaceholder('isDesk', 'boolean'),
  };
  const isOnPage = sql`${serviceMessages.id} = any(array(
    select id from ${serviceMessages} where ${and(...getVisibilityConditions(scope), isInRange)}
    order by ${order} limit ${selectPlaceholder('limit', 'integer')}))`;
  return cachePreparedQuery((db) => selectMessageRows(db, [isOnPage]).orderBy(order).prepare(name));
}

const { sequence } = serviceMessages;
const getNewerPageQuery = preparePageQuery(
  'list_newer_messages',
  gt(sequence, selectPlaceholder('since', 'integer')),
  asc(sequence),
);
const getOlderPageQuery = preparePageQuery(
  'list_older_messages',
  lt(sequence, selectPlaceholder('before', 'integer')),
  desc(sequence),
);

export async function listMessages(
  { db, getNow }: ServerContext,
  reader: Participant,
  { since, before = MAX_SEQUENCE, limit }: MessagePageQuery,
): Promise<MessagePage> {
  const isAscending = since !== undefined;
  const query = isAscending ? getNewerPageQuery(db) : getOlderPageQuery(db);
  const rows = await query.execute({ ...reader, since, before, limit: limit + 1 });
  const items = await toMessages(db, rows.slice(0, limit), getNow());
  return { items: isAscending ? items : items.reverse(), hasMore: rows.length > limit };
}
