import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from './client.ts';

/** The rows scanned in list order. They fill a page of 50 for a term that 2% of rows match. */
export const SCANNED_ROW_COUNT = 2_500;
/** The same for 0.5% of rows. Reading every match of a rarer term through an index is faster. */
export const MAX_SCANNED_ROW_COUNT = 10_000;

interface OrderedSearch {
  table: PgTable;
  /** The list's conditions apart from the search. */
  isListed: SQL | undefined;
  orderBy: SQL[];
  isMatch: SQL | undefined;
  /** Selects the listed rows that match through the search indexes, with `id` and the sort columns. */
  allMatches: SQL;
  limit: number;
}

/**
 * Scans in list order, which serves a frequent term, and uses the search indexes if that leaves the
 * page short. The planner's own choice scans every row when it overestimates the newest matches.
 */
export async function findFirstMatchIds(
  db: Queryable,
  { table, isListed, orderBy, isMatch, allMatches, limit }: OrderedSearch,
): Promise<string[]> {
  const order = sql.join(orderBy, sql`, `);
  async function findFirstIds(source: SQL, where?: SQL): Promise<string[]> {
    const rows = await db
      .select({ id: sql<string>`id` })
      .from(sql`(${source}) as ${table}`)
      .where(where)
      .orderBy(order)
      .limit(limit);
    return rows.map(({ id }) => id);
  }

  function scanRows(rowCount: number): Promise<string[]> {
    const rows = sql`select * from ${table} where ${isListed} order by ${order} limit ${rowCount}`;
    return findFirstIds(rows, isMatch);
  }

  let ids = await scanRows(SCANNED_ROW_COUNT);
  const projectedCount = (ids.length * MAX_SCANNED_ROW_COUNT) / SCANNED_ROW_COUNT;
  if (ids.length < limit && projectedCount >= limit) ids = await scanRows(MAX_SCANNED_ROW_COUNT);
  if (ids.length === limit) return ids;
  // OFFSET keeps the order and the limit out of the subquery's plan.
  return findFirstIds(sql`select * from (${allMatches}) as matches offset 0`);
}
