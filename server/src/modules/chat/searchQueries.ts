import { and, desc, eq, like, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { findFirstMatchIds } from '../../db/firstMatches.ts';
import { serviceMessages } from '../../db/schema/chat.ts';
import { companies } from '../../db/schema/companies.ts';
import { matchAny } from '../../db/statements.ts';
import { buildPage, decodeCursor, type Page } from '../../lib/pagination.ts';
import { createContainsPattern, hasTrigram, listRequiredSubstrings } from '../../lib/search.ts';
import { findMessagesByIds } from './messageQueries.ts';
import { getVisibilityConditions, type ReadScope } from './participant.ts';
import type { MessageSearchResult, SearchQuery } from './schemas.ts';
import { foldSearchText, listRequiredWordPairs } from './searchRules.ts';

const sortKeySchema = z.tuple([z.int()]);

const { searchText } = serviceMessages;

/** No index serves this condition. */
function containsTerm(term: string): SQL {
  return sql`strpos(${searchText}, ${term}) > 0`;
}

/** Uses the most selective index for `term`. `containsTerm` spares other plans the functions' cost. */
function matchIndexedTerm(term: string): SQL {
  const wordPairs = listRequiredWordPairs(term);
  if (wordPairs.length > 0) {
    return sql`${containsTerm(term)} and list_word_pairs(${searchText}) @> ${sql.param(wordPairs)}`;
  }
  if (hasTrigram(term)) return like(searchText, createContainsPattern(term));
  const substrings = sql.param(listRequiredSubstrings(term));
  return sql`${containsTerm(term)} and list_short_substrings(${searchText}) @> ${substrings}`;
}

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
  const ids = await findFirstMatchIds(db, {
    table: serviceMessages,
    isListed,
    orderBy: [desc(sortColumn)],
    isMatch: containsTerm(term),
    allMatches: sql`select * from ${serviceMessages} where ${and(isListed, matchIndexedTerm(term))}`,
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
