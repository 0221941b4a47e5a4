import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';
import {
  customType,
  index,
  numeric,
  text,
  timestamp,
  type AnyPgColumn,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers column types. */

/** Millisecond precision, so that a value survives a round trip through `Date` and a cursor. */
export function defineInstant() {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function defineDecimal(precision: number, scale: number) {
  return numeric({ precision, scale, mode: 'number' });
}

/** Cubic metres. The name is explicit, because Drizzle's casing turns `loadM3` into `load_m_3`. */
export function defineVolume(name: string, precision: number) {
  return numeric(name, { precision, scale: 1, mode: 'number' });
}

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The columns that `matchSearchColumns` reads. Stored, so that a scan computes nothing per row. */
export function defineSearchColumns(...columnNames: string[]) {
  const foldedText = sql.raw(`lower(${columnNames.join(' || chr(10) || ')})`);
  return {
    searchText: text().notNull().generatedAlwaysAs(foldedText),
    // A migration defines the function.
    shortSubstrings: tsvector()
      .notNull()
      .generatedAlwaysAs(sql`array_to_tsvector(list_short_substrings(${foldedText}))`),
  };
}

export type SearchColumnName = keyof ReturnType<typeof defineSearchColumns>;

/** Omits the search columns, which are larger than the rest of the row. */
export function getDataColumns<SearchedTable extends Table>(
  table: SearchedTable,
): Omit<SearchedTable['_']['columns'], SearchColumnName> {
  const { searchText, shortSubstrings, ...dataColumns } = getTableColumns(table);
  return dataColumns;
}

/** Serves LIKE and ILIKE with a trigram. It has no pending list for a write to flush. */
export function defineSearchIndex(name: string, column: ExtraConfigColumn): IndexBuilder {
  return index(name).using('gin', column.op('gin_trgm_ops')).with({ fastupdate: false });
}

export function defineShortSearchIndex(name: string, column: ExtraConfigColumn): IndexBuilder {
  return index(name).using('gin', column).with({ fastupdate: false });
}

/**
 * The expression of a segmented search index. GIN returns matches in no order, so each run of a list
 * has keys of its own, and a search reads segments until its page is full. A migration defines the
 * function.
 */
export function listSearchKeys(
  segment: SQL,
  { companyId, searchText }: Record<'companyId' | 'searchText', AnyPgColumn>,
): SQL {
  return sql`list_search_keys(${segment}, ${companyId}, ${searchText})`;
}

/** A CHECK expression. Text with a CHECK can gain values inside a migration, unlike an enum type. */
export function isOneOf(column: AnyPgColumn, values: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;
}
