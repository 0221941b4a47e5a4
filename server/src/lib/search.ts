import { and, ilike, like, or, sql, type Column, type SQL } from 'drizzle-orm';

const TRIGRAM_LENGTH = 3;

/** A LIKE pattern in which the wildcards of `text` are literal. */
function createContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Matches rows in which any column contains `text` literally, ignoring case. */
export function matchText(text: string | undefined, columns: Column[]): SQL | undefined {
  if (!text) return undefined;
  const pattern = createContainsPattern(text);
  return or(...columns.map((column) => ilike(column, pattern)));
}

/** Like `matchText`, for a lower-case column that has both kinds of search index. */
export function matchSearchText(text: string, column: Column): SQL | undefined {
  const hasTrigram = [...text].length >= TRIGRAM_LENGTH;
  return and(
    like(column, sql`lower(${createContainsPattern(text)})`),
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
