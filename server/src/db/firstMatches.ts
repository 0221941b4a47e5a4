import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from './client.ts';

/** The rows scanned in list order. They fill a page of 50 for a term that 2% of rows match. */
export const SCANNED_ROW_COUNT = 2_500;

export interface OrderedSearch {
  table: PgTable;
  /** The list's conditions apart from the search. */
  isListed: SQL | undefined;
  orderBy: SQL[];
  isMatch: SQL | undefined;
  limit: number;
}

function selectListedRows({ table, isListed = sql`true`, orderBy }: OrderedSearch): SQL {
  return sql`select * from ${table} where ${isListed} order by ${sql.join(orderBy, sql`, `)}`;
}

/** Returns the first matches among the rows of `source`, which have the columns of the table. */
export async function findFirstIds(
  db: Queryable,
  { table, orderBy, limit }: OrderedSearch,
  source: SQL,
  where?: SQL,
): Promise<string[]> {
  const rows = await db
    .select({ id: sql<string>`id` })
    .from(sql`(${source}) as ${table}`)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ id }) => id);
}

/**
 * Scans the start of the list, which serves a frequent term. An incomplete result calls for a search
 * index. The planner's own choice scans every row when it overestimates the newest matches.
 */
export async function scanFirstRows(
  db: Queryable,
  search: OrderedSearch,
  rowCount = SCANNED_ROW_COUNT,
): Promise<{ ids: string[]; isComplete: boolean }> {
  const listedRows = selectListedRows(search);
  const ids = await findFirstIds(db, search, sql`${listedRows} limit ${rowCount}`, search.isMatch);
  if (ids.length === search.limit) return { ids, isComplete: true };

  const unscannedRows = await db.execute(
    sql`select from (${listedRows} offset ${rowCount - 1} limit 1) as last_row`,
  );
  return { ids, isComplete: unscannedRows.rowCount === 0 };
}
