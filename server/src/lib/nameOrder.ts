import { sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { buildPage, decodeCursor, type Page } from './pagination.ts';
import { idSchema, nameSchema } from './schemas.ts';

// Keyset pagination in case-insensitive name order.

interface NamedTable {
  id: Column;
  name: Column;
}

const sortKeySchema = z.tuple([nameSchema, idSchema]);

export function getNameOrder(table: NamedTable): SQL {
  return sql`lower(${table.name}), ${table.id}`;
}

export function isAfterNameCursor(table: NamedTable, cursor: string | undefined): SQL | undefined {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  return sortKey && sql`(${getNameOrder(table)}) > (lower(${sortKey[0]}), ${sortKey[1]})`;
}

export function buildNamePage<Row extends { id: string; name: string }>(
  rows: Row[],
  limit: number,
): Page<Row> {
  return buildPage(rows, limit, ({ name, id }) => [name, id]);
}
