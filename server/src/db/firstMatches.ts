import { sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { getSingleRow, type Queryable } from './client.ts';

export interface PageOrder {
  table: PgTable & { searchText: Column };
  orderBy: SQL[];
  limit: number;
}

export interface ListPage extends PageOrder {
  /** The list's conditions apart from the search, its cursor included. */
  isListed: SQL | undefined;
}

export function selectListedRows({ table, isListed = sql`true`, orderBy }: ListPage): SQL {
  return sql`select * from ${table} where ${isListed} order by ${sql.join(orderBy, sql`, `)}`;
}

function selectFirstIds(
  { table, orderBy, limit }: PageOrder,
  source: SQL,
  where: SQL = sql`true`,
): SQL {
  return sql`
    select id from (${source}) as ${table} where ${where}
    order by ${sql.join(orderBy, sql`, `)} limit ${limit}`;
}

/** Sorts the rows of `source`, which has the table's columns and must apply the list's conditions. */
export async function findFirstIds(
  db: Queryable,
  page: PageOrder,
  source: SQL,
  where?: SQL,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(selectFirstIds(page, source, where));
  return rows.map(({ id }) => id);
}

/**
 * Scans the start of the list, which serves a frequent term. After an incomplete result, use a search
 * index. The planner's own choice scans every row when it overestimates the newest matches.
 */
export async function scanFirstRows(
  db: Queryable,
  page: ListPage,
  isMatch: SQL | undefined,
  rowCount: number,
): Promise<{ ids: string[]; isComplete: boolean }> {
  const listedRows = selectListedRows(page);
  const matches = selectFirstIds(page, sql`${listedRows} limit ${rowCount}`, isMatch);
  const hasMoreRows = sql`exists (${listedRows} offset ${rowCount})`;
  // OFFSET keeps PostgreSQL from running the scan once for each use of `ids`.
  const { rows } = await db.execute<{ ids: string[]; isComplete: boolean }>(sql`
    select ids, cardinality(ids) = ${page.limit} or not ${hasMoreRows} as "isComplete"
    from (select array(${matches}) as ids offset 0) as scan`);
  return getSingleRow(rows);
}
