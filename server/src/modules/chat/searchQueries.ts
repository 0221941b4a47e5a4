import { and, desc, eq, like, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { serviceMessages } from '../../db/schema/chat.ts';
import { companies } from '../../db/schema/companies.ts';
import { buildPage, decodeCursor, type Page } from '../../lib/pagination.ts';
import { createContainsPattern, hasTrigram, listRequiredSubstrings } from '../../lib/search.ts';
import { findMessagesByIds } from './messageQueries.ts';
import { getVisibilityConditions, type ReadScope } from './participant.ts';
import type { MessageSearchResult, SearchQuery } from './schemas.ts';
import { foldSearchText } from './searchRules.ts';

const sortKeySchema = z.tuple([z.int()]);

function matchTerm(term: string): SQL {
  const { searchText } = serviceMessages;
  if (hasTrigram(term)) return like(searchText, createContainsPattern(term));
  // An index serves the second condition, and the first spares a scan its cost.
  const substrings = sql.param(listRequiredSubstrings(term));
  return sql`strpos(${searchText}, ${term}) > 0 and list_short_substrings(${searchText}) @> ${substrings}`;
}

/** Finds literal substrings, newest first, in one conversation or, for the desk, in all. */
export async function searchMessages(
  { db, getNow }: ServerContext,
  scope: ReadScope,
  { query, limit, cursor }: SearchQuery,
): Promise<Page<MessageSearchResult>> {
  const sortColumn =
    scope.companyId === undefined ? serviceMessages.insertionOrder : serviceMessages.sequence;
  const [lastSortValue] = decodeCursor(cursor, sortKeySchema) ?? [];
  const matches = await db
    .select({ id: serviceMessages.id, sortValue: sortColumn, companyName: companies.name })
    .from(serviceMessages)
    .innerJoin(companies, eq(companies.id, serviceMessages.companyId))
    .where(
      and(
        ...getVisibilityConditions(scope),
        matchTerm(foldSearchText(query)),
        lastSortValue === undefined ? undefined : lt(sortColumn, sql`${lastSortValue}::bigint`),
      ),
    )
    .orderBy(desc(sortColumn))
    .limit(limit + 1);

  const { items, nextCursor } = buildPage(matches, limit, ({ sortValue }) => [sortValue]);
  const companyNames = new Map(items.map(({ id, companyName }) => [id, companyName]));
  const messages = await findMessagesByIds(db, scope, [...companyNames.keys()], getNow());
  return {
    items: messages.map((message) => ({
      ...message,
      companyName: companyNames.get(message.id) ?? '',
    })),
    nextCursor,
  };
}
