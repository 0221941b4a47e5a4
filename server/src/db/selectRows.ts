import { getTableColumns, is, isSQLWrapper, sql, Table, type SQLWrapper } from 'drizzle-orm';
import type { SelectedFields } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Queryable } from './client.ts';

type Values = Record<string, unknown>;
/** Rebuilds a field or a group of fields from a row's cells, which are in select order. */
type Reader = (cells: unknown[]) => unknown;

const { INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;

/** The types that the driver returns as text. */
const DECODER_BY_TYPE_ID: Partial<Record<number, (text: string) => unknown>> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [TIMESTAMPTZ]: (text) => new Date(text),
};

/** Adds each field of `group` to `aliasedFields`, and returns the reader that rebuilds the group. */
function flattenGroup(group: object, aliasedFields: SelectedFields): Reader {
  const entries = Object.entries(is(group, Table) ? getTableColumns(group) : group);
  const members = entries.map(([name, field]: [string, object]) => ({
    name,
    readValue:
      isSQLWrapper(field) && !is(field, Table)
        ? addField(field, aliasedFields)
        : flattenGroup(field, aliasedFields),
  }));
  const template = Object.fromEntries(members.map(({ name }) => [name, null]));

  return (cells) => {
    let values: Values | null = null;
    for (const { name, readValue } of members) {
      const value = readValue(cells);
      if (value !== null) (values ??= { ...template })[name] = value;
    }
    return values;
  };
}

function addField(field: SQLWrapper, aliasedFields: SelectedFields): Reader {
  const index = Object.keys(aliasedFields).length;
  aliasedFields[`column_${index}`] = sql`${field}`.as(`column_${index}`);
  return (cells) => cells[index];
}

/**
 * Runs a select of hundreds of rows, where Drizzle's own mapping, which inspects the field of every
 * cell, takes longer than the query. Values are decoded by their PostgreSQL type, not by `mapWith`,
 * and a group whose values are all null, as after an unmatched left join, becomes null.
 */
export async function selectRows<Fields extends SelectedFields, Row>(
  db: Queryable,
  fields: Fields,
  buildQuery: (selection: Fields) => SQLWrapper & PromiseLike<Row[]>,
): Promise<Row[]> {
  const aliasedFields: SelectedFields = {};
  const readRow = flattenGroup(fields, aliasedFields);
  const result = await db.execute<Values>(buildQuery(aliasedFields as Fields));

  const decoders = result.fields.map(({ dataTypeID }) => DECODER_BY_TYPE_ID[dataTypeID]);
  const decodeCell = (cell: unknown, index: number): unknown => {
    const decodeText = decoders[index];
    return decodeText !== undefined && typeof cell === 'string' ? decodeText(cell) : cell;
  };
  return result.rows.map((driverRow) => readRow(Object.values(driverRow).map(decodeCell))) as Row[];
}
