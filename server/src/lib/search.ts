import { ilike, or, sql, type Column, type SQL } from 'drizzle-orm';

/** A LIKE pattern in which the wildcards of `text` are literal. */
export function createContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Codes are stored with full-width characters folded, and names as they were typed. */
export function listWidthVariants(text: string): string[] {
  return [...new Set([text, text.normalize('NFKC')])];
}

/** Matches rows in which any column contains `text` literally, ignoring case. */
export function matchText(text: string | undefined, columns: Column[]): SQL | undefined {
  if (!text) return undefined;
  const patterns = listWidthVariants(text).map(createContainsPattern);
  return or(...columns.flatMap((column) => patterns.map((pattern) => ilike(column, pattern))));
}

/**
 * Matches rows whose `column` refers to one of `records`. Unlike a subquery, a list lets PostgreSQL
 * combine the indexes of an OR.
 */
export function matchReferences(column: Column, records: { id: string }[]): SQL | undefined {
  if (records.length === 0) return undefined;
  return sql`${column} = any(${sql.param(records.map(({ id }) => id))}::uuid[])`;
}
