import { and, ilike, like, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/client.ts';
import type { SearchColumnName } from '../db/columns.ts';
import { matchAny } from '../db/statements.ts';

type SearchColumns = Record<SearchColumnName, Column>;

/** Whether a trigram index is selective for `term`. Its trigrams hold no punctuation. */
function hasTrigram(term: string): boolean {
  return /.[\p{L}\p{N}]./su.test(term);
}

/** The results of `list_short_substrings` that every text containing `term` has. */
function listRequiredSubstrings(term: string): string[] {
  const characters = [...term];
  if (characters.length === 1) return characters;
  return characters.slice(1).map((character, index) => `${characters[index]}${character}`);
}

/** A LIKE pattern in which the wildcards of `text` are literal. */
function createContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Codes are stored with full-width characters folded, and names as they were typed. */
function listWidthVariants(text: string): string[] {
  return [...new Set([text, text.normalize('NFKC')])];
}

/** The variants of `text` as a `searchText` of `defineSearchColumns` holds them, by the database's locale. */
export async function foldSearchTerms(db: Queryable, text: string): Promise<string[]> {
  const { rows } = await db.execute<{ term: string }>(
    sql`select lower(unnest(${sql.param(listWidthVariants(text))}::text[])) as term`,
  );
  return rows.map(({ term }) => term);
}

/** Matches rows in which any column contains `text` literally, ignoring case. */
export function matchText(text: string | undefined, columns: Column[]): SQL | undefined {
  if (!text) return undefined;
  const patterns = listWidthVariants(text).map(createContainsPattern);
  return or(...columns.flatMap((column) => patterns.map((pattern) => ilike(column, pattern))));
}

/** Makes `text` one literal lexeme of a tsquery. */
export function quoteLexeme(text: string): string {
  return `'${text.replace(/['\\]/g, '$&$&')}'`;
}

function matchSearchTerm(term: string, columns: SearchColumns): SQL | undefined {
  const containsTerm = like(columns.searchText, sql`lower(${createContainsPattern(term)})`);
  // An ICU locale lowers İ to two characters, so its substrings differ from those listed here.
  if (hasTrigram(term) || term.includes('İ')) return containsTerm;

  const lexemes = listRequiredSubstrings(term).map(quoteLexeme);
  const hasSubstrings = sql`${columns.shortSubstrings} @@ lower(${lexemes.join(' & ')})::tsquery`;
  // A redundant condition would make the planner underestimate the matches.
  return lexemes.length === 1 ? hasSubstrings : and(hasSubstrings, containsTerm);
}

/** Like `matchText`, through an index, for a table with `defineSearchColumns`. */
export function matchSearchColumns(text: string, columns: SearchColumns): SQL {
  return sql`(${or(...listWidthVariants(text).map((term) => matchSearchTerm(term, columns)))})`;
}

/**
 * Matches rows whose `column` refers to one of `records`. Unlike a subquery, a list lets PostgreSQL
 * combine the indexes of an OR.
 */
export function matchReferences(column: Column, records: { id: string }[]): SQL | undefined {
  const ids = records.map(({ id }) => id);
  return ids.length === 0 ? undefined : matchAny(column, ids);
}
