import { ilike, or, sql, type Column, type SQL } from 'drizzle-orm';

/** A LIKE pattern in which the wildcards of `text` are literal. */
export function createContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Matches rows in which any column contains `text` literally, ignoring case. */
export function matchText(text: string | undefined, columns: Column[]): SQL | undefined {
  if (!text) return undefined;
  const pattern = createContainsPattern(text);
  return or(...columns.map((column) => ilike(column, pattern)));
}

/**
 * Matches rows whose `column` refers to one of `records`. Unlike a subquery, a list lets PostgreSQL
 * combine the indexes of an OR.
 */
export function matchReferences(column: Column, records: { id: string }[]): SQL | undefined {
  if (records.length === 0) return undefined;
  return sql`${column} = any(${sql.param(records.map(({ id }) => id))}::uuid[])`;
}
