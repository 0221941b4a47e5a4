import { getTableColumns, is, isSQLWrapper, sql, Table, type SQLWrapper } from 'drizzle-orm';
import type { SelectedFields } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { cachePreparedStatement, type Queryable } from './client.ts';

type Values = Record<string, unknown>;
/** Rebuilds a field or a group of fields from a row's cells, which are in select order. */
type Reader = (cells: unknown[]) => unknown;
type SelectBuilder<Fields, Row> = (selection: Fields) => SQLWrapper & { _: { result: Row[] } };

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

function decodeCells(result: pg.QueryResult<Values>): unknown[][] {
  const decoders = result.fields.map(({ dataTypeID }) => DECODER_BY_TYPE_ID[dataTypeID]);
  return result.rows.map((driverRow) => {
    const cells = Object.values(driverRow);
    for (let index = 0; index < cells.length; index++) {
      const decodeText = decoders[index];
      const cell = cells[index];
      if (decodeText !== undefined && typeof cell === 'string') cells[index] = decodeText(cell);
    }
    return cells;
  });
}

/**
 * Builds, once, a select of hundreds of rows, where Drizzle's own mapping, which inspects the field
 * of every cell, takes longer than the query. Values are decoded by their PostgreSQL type, not by
 * `mapWith`, and a group whose values are all null, as after an unmatched left join, becomes null.
 * Without `name`, PostgreSQL plans each run for its parameters.
 */
export function prepareRowQuery<Fields extends SelectedFields, Row>(
  fields: Fields,
  buildQuery: SelectBuilder<Fields, Row>,
  name = '',
): (db: Queryable, placeholderValues?: Values) => Promise<Row[]> {
  const aliasedFields: SelectedFields = {};
  const readRow = flattenGroup(fields, aliasedFields);
  const getStatement = cachePreparedStatement<Values>(
    name,
    buildQuery(aliasedFields as Fields).getSQL(),
  );
  return async (db, placeholderValues) =>
    decodeCells(await getStatement(db).execute(placeholderValues)).map(readRow) as Row[];
}

/** Runs a `prepareRowQuery` whose SQL differs from call to call. */
export function selectRows<Fields extends SelectedFields, Row>(
  db: Queryable,
  fields: Fields,
  buildQuery: SelectBuilder<Fields, Row>,
): Promise<Row[]> {
  return prepareRowQuery(fields, buildQuery)(db);
}
