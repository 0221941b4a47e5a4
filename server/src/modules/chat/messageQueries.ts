import { and, asc, desc, eq, getTableColumns, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { ServerContext } from '../../context.ts';
import { queryBuilder, type Queryable } from '../../db/client.ts';
import { readCursors, serviceMessages, type ServiceMessageRow } from '../../db/schema/chat.ts';
import { photos } from '../../db/schema/photos.ts';
import { users } from '../../db/schema/users.ts';
import { prepareRowQuery, type RowQuery } from '../../db/selectRows.ts';
import { matchAny } from '../../db/statements.ts';
import { requireFound } from '../../lib/refusal.ts';
import {
  getVisibilityConditions,
  type ConversationScope,
  type Participant,
  type ReadScope,
} from './participant.ts';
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

// Subqueries, which run per entry. For a join, PostgreSQL may read every account or photo.
const PHOTO_SIZE = sql<ServiceMessage['photoSize']>`(
  select json_build_object('width', width, 'height', height) from ${photos} as photo
  where photo.id = ${serviceMessages.photoId})`;
const ASSIGNEE = sql<ServiceMessage['assignee']>`(
  select json_build_object('id', id, 'name', name) from ${users} as assignee
  where assignee.id = ${serviceMessages.assigneeId})`;

const { searchText, insertionOrder, assigneeId, replyDelaySeconds, isCountable, ...ENTRY_COLUMNS } =
  getTableColumns(serviceMessages);

const MESSAGE_FIELDS = {
  ...ENTRY_COLUMNS,
  userName: users.name,
  userRole: users.role,
  photoSize: PHOTO_SIZE,
  assignee: ASSIGNEE,
  read: IS_READ,
};

type MessageRow = SelectResultFields<typeof MESSAGE_FIELDS>;

/** `conditions` must apply `getVisibilityConditions`. */
function prepareMessageQuery(
  conditions: SQL[],
  orderBy: SQL[],
  name?: string,
): RowQuery<MessageRow> {
  return prepareRowQuery(
    MESSAGE_FIELDS,
    (selection) =>
      queryBuilder
        .select(selection)
        .from(serviceMessages)
        .innerJoin(users, eq(users.id, serviceMessages.userId))
        .where(and(...conditions))
        .orderBy(...orderBy),
    name,
  );
}

/** Adds each row's quote, record card and photo URLs. */
async function toMessages(db: Queryable, rows: MessageRow[], now: Date): Promise<ServiceMessage[]> {
  const quotes = await findPreviews(
    db,
    rows.map(({ replyToId }) => replyToId),
  );
  const cards = await findRecordCards(db, rows, now);
  return rows.map((row) => {
    const photoUrl = row.photoId && `/service/messages/${row.id}/photo`;
    return {
      photoUrl,
      thumbnailUrl: photoUrl && `${photoUrl}?size=thumbnail`,
      replyTo: quotes.get(row.replyToId) ?? null,
      reference: cards.get(row.id) ?? null,
      ...row,
    };
  });
}

const SCOPE_PLACEHOLDERS = {
  companyId: sql.placeholder('companyId'),
  isDesk: sql.placeholder('isDesk'),
};

const findOwnMessageRows = prepareMessageQuery(
  [
    ...getVisibilityConditions(SCOPE_PLACEHOLDERS),
    eq(serviceMessages.id, sql.placeholder('id')),
    eq(serviceMessages.userId, sql.placeholder('userId')),
  ],
  [],
  'find_own_message',
);

export async function findOwnMessage(
  db: Queryable,
  author: Participant,
  id: string,
  now: Date,
): Promise<ServiceMessage | undefined> {
  const [message] = await toMessages(db, await findOwnMessageRows(db, { ...author, id }), now);
  return message;
}

/** Returns the entries that `scope` may see, newest first. */
export async function findMessagesByIds(
  db: Queryable,
  scope: ReadScope,
  ids: string[],
  now: Date,
): Promise<ServiceMessage[]> {
  const findRows = prepareMessageQuery(
    [...getVisibilityConditions(scope), matchAny(serviceMessages.id, ids)],
    [desc(serviceMessages.insertionOrder)],
  );
  return toMessages(db, await findRows(db), now);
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
function preparePageQuery(name: string, isInRange: SQL, order: SQL): RowQuery<MessageRow> {
  const scope = {
    companyId: selectPlaceholder('companyId', 'uuid'),
    isDesk: selectPlaceholder('isDesk', 'boolean'),
  };
  const isOnPage = sql`${serviceMessages.id} = any(array(
    select id from ${serviceMessages} where ${and(...getVisibilityConditions(scope), isInRange)}
    order by ${order} limit ${selectPlaceholder('limit', 'integer')}))`;
  return prepareMessageQuery([isOnPage], [order], name);
}

const { sequence } = serviceMessages;
const findNewerRows = preparePageQuery(
  'list_newer_messages',
  gt(sequence, selectPlaceholder('since', 'integer')),
  asc(sequence),
);
const findOlderRows = preparePageQuery(
  'list_older_messages',
  lt(sequence, selectPlaceholder('before', 'integer')),
  desc(sequence),
);

export async function listMessages(
  { db, getNow }: ServerContext,
  reader: ConversationScope,
  { since, before = MAX_SEQUENCE, limit }: MessagePageQuery,
): Promise<MessagePage> {
  const isAscending = since !== undefined;
  const findRows = isAscending ? findNewerRows : findOlderRows;
  const rows = await findRows(db, { ...reader, since, before, limit: limit + 1 });
  const items = await toMessages(db, rows.slice(0, limit), getNow());
  return { items: isAscending ? items : items.reverse(), hasMore: rows.length > limit };
}
