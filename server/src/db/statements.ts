import { eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from './client.ts';
import { companies } from './schema/companies.ts';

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

export function countWhere(condition: SQL | undefined): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})`.mapWith(Number);
}
