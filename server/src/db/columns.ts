import { sql, type SQL } from 'drizzle-orm';
import {
  index,
  numeric,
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

/** Serves LIKE and ILIKE with three or more characters. It has no pending list for a write to flush. */
export function defineSearchIndex(name: string, column: ExtraConfigColumn): IndexBuilder {
  return index(name).using('gin', column.op('gin_trgm_ops')).with({ fastupdate: false });
}

/** A CHECK expression. Text with a CHECK can gain values inside a migration, unlike an enum type. */
export function isOneOf(column: AnyPgColumn, values: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;
}
