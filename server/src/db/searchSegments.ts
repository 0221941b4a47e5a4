import { or, sql, type Column, type SQL } from 'drizzle-orm';
import {
  buildKeyQueryTemplate,
  listRequiredNgrams,
  MAX_QUERY_NGRAM_COUNT,
  selectRarestNgrams,
} from '../lib/searchKeys.ts';
import { getSingleRow, type Queryable } from './client.ts';
import { selectListedRows, type ListPage } from './firstMatches.ts';

const SAMPLED_ROW_COUNT = 200;
const SAMPLED_TEXT_LENGTH = 200;

export interface SegmentQuery {
  /** The index's expression, from `listSearchKeys`. */
  searchKeys: SQL;
  /** A function call that returns the segments of the listed rows, in list order. */
  segments: SQL;
  /** Folded as the table's `searchText` is. A row matches if it contains any. */
  terms: string[];
  companyId: string | undefined;
}

/** Unlike LIKE, strpos has no index that the planner could prefer to the segment's. */
export function matchAnyTerm(searchText: Column, terms: string[]): SQL | undefined {
  return or(...terms.map((term) => sql`strpos(${searchText}, ${term}) > 0`));
}

/** The start of the list shows which parts of a long term are frequent. */
async function chooseNgrams(db: Queryable, page: ListPage, terms: string[]): Promise<string[][]> {
  const ngramLists = terms.map(listRequiredNgrams);
  if (ngramLists.every(({ length }) => length <= MAX_QUERY_NGRAM_COUNT)) return ngramLists;

  const { rows } = await db.execute<{ text: string }>(sql`
    select concat(string_agg(left(search_text, ${SAMPLED_TEXT_LENGTH}), chr(10))) as text
    from (${selectListedRows(page)} limit ${SAMPLED_ROW_COUNT}) as sample`);
  return ngramLists.map((ngrams) => selectRarestNgrams(ngrams, getSingleRow(rows).text));
}

/** Reads one segment of the index after another, until it has a page of matches. */
export async function findFirstIdsBySegment(
  db: Queryable,
  page: ListPage,
  { searchKeys, segments, terms, companyId }: SegmentQuery,
): Promise<string[]> {
  const { table, isListed = sql`true`, orderBy, limit } = page;
  const template = buildKeyQueryTemplate(await chooseNgrams(db, page, terms), companyId);
  // WITH ORDINALITY marks the segments as sorted, so that the plan stops at the limit.
  // OFFSET keeps the indexes of `isListed` out of each segment's plan.
  const { rows } = await db.execute<{ id: string }>(sql`
    select id
    from ${segments} with ordinality as segments (segment, segment_index)
    cross join lateral (
      select * from ${table}
      where ${searchKeys} @@ format(${template}, segment)::tsquery
        and ${matchAnyTerm(table.searchText, terms)}
      offset 0
    ) as ${table}
    where ${isListed}
    order by segment_index, ${sql.join(orderBy, sql`, `)}
    limit ${limit}`);
  return rows.map(({ id }) => id);
}
