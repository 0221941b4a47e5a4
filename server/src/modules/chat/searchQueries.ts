import { and, asc, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import type { Queryable } from '../../db/client.ts';
import { scanFirstRows } from '../../db/firstMatches.ts';
import { getSearchSegment, listSearchKeys, serviceMessages } from '../../db/schema/chat.ts';
import { companies } from '../../db/schema/companies.ts';
import { matchAny } from '../../db/statements.ts';
import { buildPage, decodeCursor, type Page } from '../../lib/pagination.ts';
import { findMessagesByIds } from './messageQueries.ts';
import { getVisibilityConditions, type ReadScope } from './participant.ts';
import type { MessageSearchResult, SearchQuery } from './schemas.ts';
import { buildKeyQueryTemplate, foldSearchText } from './searchRules.ts';

const sortKeySchema = z.tuple([z.int()]);

/** Within a conversation, both columns give the same order. */
function getSortColumn({ companyId }: ReadScope): PgColumn {
  return companyId === undefined ? serviceMessages.insertionOrder : serviceMessages.sequence;
}

async function findMatchIds(
  db: Queryable,
  scope: ReadScope,
  { term, isListed, limit }: { term: string; isListed: SQL | undefined; limit: number },
): Promise<string[]> {
  const sortColumn = getSortColumn(scope);
  const isMatch = sql`strpos(${serviceMessages.searchText}, ${term}) > 0`;
  const orderBy = [desc(sortColumn)];
  const scan = await scanFirstRows(db, {
    table: serviceMessages,
    isListed,
    orderBy,
    isMatch,
    limit,
  });
  if (scan.isComplete) return scan.ids;

  const selectFirstSegment = (order: SQL): SQL => sql`(
    select ${getSearchSegment(serviceMessages.insertionOrder)} from ${serviceMessages}
    where ${isListed} order by ${order} limit 1)`;
  const keyQuery = sql`format(${buildKeyQueryTemplate(term, scope.companyId)}, segment)::tsquery`;
  // The ordinality tells the planner that segments arrive sorted, so that it stops at a full page.
  // OFFSET keeps the indexes of `isListed` out of each segment's plan.
  const { rows } = await db.execute<{ id: string }>(sql`
    select id
    from generate_series(${selectFirstSegment(desc(sortColumn))}, ${selectFirstSegment(asc(sortColumn))}, -1)
      with ordinality as segments (segment, segment_index)
    cross join lateral (
      select * from ${serviceMessages}
      where ${isMatch} and ${listSearchKeys(serviceMessages)} @@ ${keyQuery} offset 0
    ) as ${serviceMessages}
    where ${isListed}
    order by segment_index, ${desc(sortColumn)} limit ${limit}`);
  return rows.map(({ id }) => id);
}

/** Finds literal substrings, newest first, in one conversation or, for the desk, in all. */
export async function searchMessages(
  { db, getNow }: ServerContext,
  scope: ReadScope,
  { query, limit, cursor }: SearchQuery,
): Promise<Page<MessageSearchResult>> {
  const sortColumn = getSortColumn(scope);
  const [lastSortValue] = decodeCursor(cursor, sortKeySchema) ?? [];
  const isListed = and(
    ...getVisibilityConditions(scope),
    lastSortValue === undefined ? undefined : lt(sortColumn, sql`${lastSortValue}::bigint`),
  );
  const term = foldSearchText(query);
  const ids = await findMatchIds(db, scope, { term, isListed, limit: limit + 1 });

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
