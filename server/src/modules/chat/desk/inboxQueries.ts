import { and, desc, eq, inArray, isNotNull, isNull, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { getSingleRow, type Database } from '../../../db/client.ts';
import { conversations, serviceMessages } from '../../../db/schema/chat.ts';
import { companies } from '../../../db/schema/companies.ts';
import { topUpOrders } from '../../../db/schema/topups.ts';
import { users } from '../../../db/schema/users.ts';
import { countWhere } from '../../../db/statements.ts';
import { buildPage, decodeCursor, type Page } from '../../../lib/pagination.ts';
import { idSchema } from '../../../lib/schemas.ts';
import { matchText } from '../../../lib/search.ts';
import { findPreviews, HAS_CONTENT } from '../messageQueries.ts';
import { selectUnreadCount } from '../readCursorService.ts';
import { IS_PENDING_MANAGER } from './accountService.ts';
import type { DeskOverview, InboxFilter, InboxItem, InboxQuery } from './schemas.ts';

export const IS_SUBMITTED_TOP_UP = eq(topUpOrders.status, 'submitted');

// Conversations that await a reply come first, longest wait first. The others follow, newest first.
const IS_ANSWERED = isNull(conversations.waitingSince);
const SORT_TIME = sql`coalesce(
  extract(epoch from ${conversations.waitingSince}),
  -extract(epoch from ${conversations.lastActivityAt}))::float8`.mapWith(Number);
const INBOX_ORDER = sql`${IS_ANSWERED}, ${SORT_TIME}, ${conversations.companyId}`;
const sortKeySchema = z.tuple([z.boolean(), z.number(), idSchema]);

function getFilterConditions(userId: string): Record<InboxFilter, SQL | undefined> {
  const isOpen = eq(conversations.status, 'open');
  return {
    open: isOpen,
    mine: and(isOpen, eq(conversations.assigneeId, userId)),
    unassigned: and(isOpen, isNull(conversations.assigneeId)),
    resolved: not(isOpen),
    waiting: isNotNull(conversations.waitingSince),
  };
}

export async function listInbox(
  db: Database,
  userId: string,
  { filter, search, limit, cursor }: InboxQuery,
): Promise<Page<InboxItem>> {
  const { companyId } = conversations;
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const lastMessage = db
    .select({ id: serviceMessages.id })
    .from(serviceMessages)
    .where(
      and(eq(serviceMessages.companyId, companyId), HAS_CONTENT, not(serviceMessages.isRemoved)),
    )
    .orderBy(desc(serviceMessages.sequence))
    .limit(1);
  const orderingCompanyIds = db
    .select({ id: topUpOrders.companyId })
    .from(topUpOrders)
    .where(IS_SUBMITTED_TOP_UP);

  // PostgreSQL evaluates the subqueries of the select list after LIMIT, so only for this page.
  const rows = await db
    .select({
      companyId,
      companyName: companies.name,
      status: conversations.status,
      assignee: { id: users.id, name: users.name },
      waitingSince: conversations.waitingSince,
      lastActivityAt: conversations.lastActivityAt,
      sortTime: SORT_TIME,
      lastMessageId: sql<string | null>`${lastMessage}`,
      unreadCount: selectUnreadCount({ companyId, userId, isDesk: true }),
      hasSubmittedTopUp: inArray(companyId, orderingCompanyIds).mapWith(Boolean),
    })
    .from(conversations)
    .innerJoin(companies, eq(companies.id, companyId))
    .leftJoin(users, eq(users.id, conversations.assigneeId))
    .where(
      and(
        filter && getFilterConditions(userId)[filter],
        matchText(search, [companies.name]),
        sortKey && sql`(${INBOX_ORDER}) > ${sortKey}`,
      ),
    )
    .orderBy(INBOX_ORDER)
    .limit(limit + 1);

  const { items, nextCursor } = buildPage(rows, limit, (row) => [
    row.waitingSince === null,
    row.sortTime,
    row.companyId,
  ]);
  const previews = await findPreviews(
    db,
    items.map(({ lastMessageId }) => lastMessageId),
  );
  return {
    items: items.map((item) => ({
      ...item,
      lastMessage: previews.get(item.lastMessageId) ?? null,
    })),
    nextCursor,
  };
}

export async function getDeskOverview(db: Database, userId: string): Promise<DeskOverview> {
  const conditions = getFilterConditions(userId);
  const rows = await db
    .select({
      conversationCounts: {
        open: countWhere(conditions.open),
        mine: countWhere(conditions.mine),
        unassigned: countWhere(conditions.unassigned),
        resolved: countWhere(conditions.resolved),
        waiting: countWhere(conditions.waiting),
      },
      submittedTopUpCount: db.$count(topUpOrders, IS_SUBMITTED_TOP_UP),
      customerCount: sql`${db.$count(companies)} + ${db.$count(users, IS_PENDING_MANAGER)}`.mapWith(
        Number,
      ),
    })
    .from(conversations);
  return getSingleRow(rows);
}
