import { sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { getSingleRow, type Queryable } from './client.ts';

export interface OrderedSearch {
  table: PgTable & { searchText: Column };
  /** The list's conditions apart from the search. */
  isListed: SQL | undefined;
  orderBy: SQL[];
  isMatch: SQL | undefined;
  limit: number;
}

export function selectListedRows({ table, isListed, orderBy }: OrderedSearch): SQL {
  return sql`select * from ${table} where ${isListed} order by ${sql.join(orderBy, sql`, `)}`;
}

function selectFirstIds(
  { table, orderBy, limit }: OrderedSearch,
  source: SQL,
  where: SQL = sql`true`,
): SQL {
  return sql`select id from (${source}) as ${table} where ${where} order by ${sql.join(orderBy, sql`, `)} limit ${limit}`;
}

/** Returns the first matches among the rows of `source`, which have the columns of the table. */
export async function findFirstIds(
  db: Queryable,
  search: OrderedSearch,
  source: SQL,
  where?: SQL,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(selectFirstIds(search, source, where));
  return rows.map(({ id }) => id);
}

/**
 * Scans the start of the list, which serves a frequent term. An incomplete result calls for a search
 * index. The planner's own choice scans every row when it overestimates the newest matches.
 */
export async function scanFirstRows(
  db: Queryable,
  search: OrderedSearch,
  rowCount: number,
): Promise<{ ids: string[]; isComplete: boolean }> {
  const listedRows = selectListedRows(search);
  const matches = selectFirstIds(search, sql`${listedRows} limit ${rowCount}`, search.isMatch);
  // OFFSET keeps PostgreSQL from running the scan once for each use of `ids`.
  const { rows } = await db.execute<{ ids: string[]; isComplete: boolean }>(sql`
    select ids,
      cardinality(ids) = ${search.limit} or not exists (${listedRows} offset ${rowCount}) as "isComplete"
    from (select array(${matches}) as ids offset 0) as scan`);
  return getSingleRow(rows);
}
