import { ilike, or, type Column, type SQL } from 'drizzle-orm';

/** Matches rows in which any column contains `text` literally, ignoring case. */
export function matchText(text: string | undefined, columns: Column[]): SQL | undefined {
  if (!text) return undefined;
  const pattern = `%${text.replace(/[\\%_]/g, '\\$&')}%`;
  return or(...columns.map((column) => ilike(column, pattern)));
}
