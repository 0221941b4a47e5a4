import { getTableColumns, is, isSQLWrapper, sql, Table, type SQLWrapper } from 'drizzle-orm';
import type { SelectedFields } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Queryable } from './client.ts';

type Values = Record<string, unknown>;
type Decoder = (text: string) => unknown;
type Reader = (driverRow: Values) => unknown;

const { INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;

/** The types that the driver returns as text. */
const DECODER_BY_TYPE_ID: Partial<Record<number, Decoder>> = {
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

  return (driverRow) => {
    const values: Values = { ...template };
    let hasValue = false;
    for (const { name, readValue } of members) {
      const value = readValue(driverRow);
      values[name] = value;
      hasValue ||= value !== null;
    }
    return hasValue ? values : null;
  };
}

function addField(field: SQLWrapper, aliasedFields: SelectedFields): Reader {
  const alias = `column_${Object.keys(aliasedFields).length}`;
  aliasedFields[alias] = sql`${field}`.as(alias);
  return (driverRow) => driverRow[alias];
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

  for (const { name, dataTypeID } of result.fields) {
    const decodeText = DECODER_BY_TYPE_ID[dataTypeID];
    if (decodeText === undefined) continue;
    for (const driverRow of result.rows) {
      const text = driverRow[name];
      if (typeof text === 'string') driverRow[name] = decodeText(text);
    }
  }
  return result.rows.map(readRow) as Row[];
}
