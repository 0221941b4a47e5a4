import { ilike, or, type Column, type SQL } from 'drizzle-orm';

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
