import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { findFirstMatchIds } from '../../db/firstMatches.ts';
import { serviceMessages } from '../../db/schema/chat.ts';
import { companies } from '../../db/schema/companies.ts';
import { matchAny } from '../../db/statements.ts';
import { buildPage, decodeCursor, type Page } from '../../lib/pagination.ts';
import { findMessagesByIds } from './messageQueries.ts';
import { getVisibilityConditions, type ReadScope } from './participant.ts';
import type { MessageSearchResult, SearchQuery } from './schemas.ts';
import { buildNgramQuery, foldSearchText } from './searchRules.ts';

const sortKeySchema = z.tuple([z.int()]);

/** Finds literal substrings, newest first, in one conversation or, for the desk, in all. */
export async function searchMessages(
  { db, getNow }: ServerContext,
  scope: ReadScope,
  { query, limit, cursor }: SearchQuery,
): Promise<Page<MessageSearchResult>> {
  const term = foldSearchText(query);
  const sortColumn =
    scope.companyId === undefined ? serviceMessages.insertionOrder : serviceMessages.sequence;
  const [lastSortValue] = decodeCursor(cursor, sortKeySchema) ?? [];
  const isListed = and(
    ...getVisibilityConditions(scope),
    lastSortValue === undefined ? undefined : lt(sortColumn, sql`${lastSortValue}::bigint`),
  );
  const isMatch = sql`strpos(${serviceMessages.searchText}, ${term}) > 0`;
  const hasNgrams = sql`list_ngrams(${serviceMessages.searchText}) @@ ${buildNgramQuery(term)}::tsquery`;
  const ids = await findFirstMatchIds(db, {
    table: serviceMessages,
    isListed,
    orderBy: [desc(sortColumn)],
    isMatch,
    allMatches: sql`select * from ${serviceMessages} where ${and(isListed, isMatch, hasNgrams)}`,
    limit: limit + 1,
  });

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
