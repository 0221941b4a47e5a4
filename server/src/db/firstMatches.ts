import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from './client.ts';

/** The rows scanned in list order. They fill a page of 50 for a term that 2% of rows match. */
export const SCANNED_ROW_COUNT = 2_500;
/** A second scan's rows, enough for 0.5%. For a rarer term, reading every match is faster. */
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
  { table, isListed = sql`true`, orderBy, isMatch, allMatches, limit }: OrderedSearch,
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

  const listedRows = sql`select * from ${table} where ${isListed} order by ${order}`;
  const scanRows = (rowCount: number): Promise<string[]> =>
    findFirstIds(sql`${listedRows} limit ${rowCount}`, isMatch);
  async function isListShorterThan(rowCount: number): Promise<boolean> {
    const result = await db.execute(
      sql`select from (${listedRows} offset ${rowCount - 1} limit 1) as last_row`,
    );
    return result.rowCount === 0;
  }

  const ids = await scanRows(SCANNED_ROW_COUNT);
  if (ids.length === limit || (await isListShorterThan(SCANNED_ROW_COUNT))) return ids;

  const projectedCount = (ids.length * MAX_SCANNED_ROW_COUNT) / SCANNED_ROW_COUNT;
  if (projectedCount >= limit) {
    const rescannedIds = await scanRows(MAX_SCANNED_ROW_COUNT);
    if (rescannedIds.length === limit) return rescannedIds;
  }
  // OFFSET keeps the order and the limit out of the subquery's plan.
  return findFirstIds(sql`select * from (${allMatches}) as matches offset 0`);
}
