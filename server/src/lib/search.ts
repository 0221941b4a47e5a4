import { and, ilike, like, or, sql, type Column, type SQL } from 'drizzle-orm';

const TRIGRAM_LENGTH = 3;

/** A LIKE pattern in which the wildcards of `text` are literal. */
function createContainsPattern(text: string): string {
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

export type SearchMatcher = (text: string, column: Column) => SQL | undefined;

/** Like `matchText`, for a column that is stored in lower case. */
export function matchLowerCaseText(text: string, column: Column): SQL {
  return like(column, sql`lower(${createContainsPattern(text)})`);
}

/**
 * Also uses the column's `defineShortSearchIndex`. Only for a query with a LIMIT: a scan evaluates
 * the index's expression for every row that matches.
 */
export function matchPagedText(text: string, column: Column): SQL | undefined {
  const hasTrigram = [...text].length >= TRIGRAM_LENGTH;
  return and(
    matchLowerCaseText(text, column),
    hasTrigram
      ? undefined
      : sql`list_short_substrings(${column}) @> list_short_substrings(lower(${text}))`,
  );
}

/**
 * Matches rows whose `column` refers to one of `records`. Unlike a subquery, a list lets PostgreSQL
 * combine the indexes of an OR.
 */
export function matchReferences(column: Column, records: { id: string }[]): SQL | undefined {
  if (records.length === 0) return undefined;
  return sql`${column} = any(${sql.param(records.map(({ id }) => id))}::uuid[])`;
}
