import { and, asc, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import type { Queryable } from '../../db/client.ts';
import { listSearchKeys } from '../../db/columns.ts';
import { scanFirstRows } from '../../db/firstMatches.ts';
import { getMessageSegment, serviceMessages } from '../../db/schema/chat.ts';
import { companies } from '../../db/schema/companies.ts';
import { findFirstIdsBySegment, matchAnyTerm } from '../../db/searchSegments.ts';
import { matchAny } from '../../db/statements.ts';
import { buildPage, decodeCursor, type Page } from '../../lib/pagination.ts';
import { findMessagesByIds } from './messageQueries.ts';
import { getVisibilityConditions, type ReadScope } from './participant.ts';
import type { MessageSearchResult, SearchQuery } from './schemas.ts';
import { foldSearchText } from './searchRules.ts';

/** Scanned before the index is used. They fill a page of 50 for a term that 2% of them have. */
export const SCANNED_MESSAGE_COUNT = 2_500;

const sortKeySchema = z.tuple([z.int()]);

/** Within a conversation both give the same order, and `sequence` has an index with the company. */
function getSortColumn({ companyId }: ReadScope): PgColumn {
  return companyId === undefined ? serviceMessages.insertionOrder : serviceMessages.sequence;
}

/** Returns the page's ids, and one more if another page follows. */
async function findMatchIds(
  db: Queryable,
  scope: ReadScope,
  { query, limit, cursor }: SearchQuery,
): Promise<string[]> {
  const sortColumn = getSortColumn(scope);
  const [lastSortValue] = decodeCursor(cursor, sortKeySchema) ?? [];
  const isListed = and(
    ...getVisibilityConditions(scope),
    lastSortValue === undefined ? undefined : lt(sortColumn, sql`${lastSortValue}::bigint`),
  );
  const terms = [foldSearchText(query)];
  const page = { table: serviceMessages, isListed, orderBy: [desc(sortColumn)], limit: limit + 1 };
  const isMatch = matchAnyTerm(serviceMessages.searchText, terms);
  const scan = await scanFirstRows(db, page, isMatch, SCANNED_MESSAGE_COUNT);
  if (scan.isComplete) return scan.ids;

  const segment = getMessageSegment(serviceMessages);
  const selectBoundarySegment = (order: SQL): SQL =>
    sql`(select ${segment} from ${serviceMessages} where ${isListed} order by ${order} limit 1)`;
  const newestSegment = selectBoundarySegment(desc(sortColumn));
  const oldestSegment = selectBoundarySegment(asc(sortColumn));
  return findFirstIdsBySegment(db, page, {
    searchKeys: listSearchKeys(segment, serviceMessages),
    segments: sql`generate_series(${newestSegment}, ${oldestSegment}, -1)`,
    terms,
    companyId: scope.companyId,
  });
}

/** Finds literal substrings, newest first, in one conversation or, for the desk, in all. */
export async function searchMessages(
  { db, getNow }: ServerContext,
  scope: ReadScope,
  searchQuery: SearchQuery,
): Promise<Page<MessageSearchResult>> {
  const { limit } = searchQuery;
  const sortColumn = getSortColumn(scope);
  const ids = await findMatchIds(db, scope, searchQuery);
  const [matches, messages] = await Promise.all([
    db
      .select({ id: serviceMessages.id, sortValue: sortColumn, companyName: companies.name })
      .from(serviceMessages)
      .innerJoin(companies, eq(companies.id, serviceMessages.companyId))
      .where(matchAny(serviceMessages.id, ids))
      .orderBy(desc(sortColumn)),
    findMessagesByIds(db, scope, ids.slice(0, limit), getNow()),
  ]);
  const companyNames = new Map(matches.map(({ id, companyName }) => [id, companyName]));
  return {
    items: messages.map((message) => ({
      ...message,
      companyName: companyNames.get(message.id) ?? '',
    })),
    nextCursor: buildPage(matches, limit, ({ sortValue }) => [sortValue]).nextCursor,
  };
}
