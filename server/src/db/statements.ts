import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database, Transaction } from './client.ts';
import { companies } from './schema/companies.ts';

const DELETE_BATCH_SIZE = 5_000;

/**
 * Serializes changes to a company's users and vehicles, whose rules span several rows.
 * Lock order: company, then vehicles, then users. The lock does not block foreign key checks.
 */
export async function lockCompany(tx: Transaction, companyId: string): Promise<void> {
  await tx
    .select({ id: companies.id })
    .from(companies)
    .where(eq(companies.id, companyId))
    .for('no key update');
}

/** Drizzle rejects an empty SET list, which a PATCH without fields would produce. */
export function buildUpdate<Changes>(id: string, changes: Changes): Changes & { id: string } {
  return { ...changes, id };
}

/** Like `inArray` with a single parameter, which is faster to build for hundreds of values. */
export function matchAny(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

export function countWhere(condition: SQL | undefined): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})`.mapWith(Number);
}

/**
 * Keeps each statement far below the statement timeout, whatever the backlog. Processes that run it
 * at the same time skip each other's rows.
 */
export async function deleteInBatches(
  db: Database,
  table: PgTable,
  condition: SQL | undefined,
): Promise<void> {
  const deleteBatch = sql`
    delete from ${table} where ctid = any(array(
      select ctid from ${table} where ${condition}
      limit ${DELETE_BATCH_SIZE} for update skip locked))
  `;
  let deletedCount: number | null = DELETE_BATCH_SIZE;
  while (deletedCount === DELETE_BATCH_SIZE) {
    deletedCount = (await db.execute(deleteBatch)).rowCount;
  }
}
