import {
  Column,
  getTableColumns,
  is,
  isSQLWrapper,
  sql,
  Table,
  type SQLWrapper,
} from 'drizzle-orm';
import type { PreparedQueryConfig, SelectedFields } from 'drizzle-orm/pg-core';
import { cachePreparedQuery, dialect, type Queryable } from './client.ts';

type Values = Record<string, unknown>;
/** Rebuilds a field or a group of fields from a row's cells, which are in select order. */
type Reader = (cells: unknown[]) => unknown;
type SelectBuilder<Fields, Row> = (selection: Fields) => SQLWrapper & { _: { result: Row[] } };
export type RowQuery<Row> = (db: Queryable, placeholderValues?: Values) => Promise<Row[]>;

const JSON_TIMESTAMP = /^\d{4}-\d\d-\d\dT[\d:.]+[+-]\d\d:\d\d$/;

/** Adds each field of `group` to `selectedFields`, and returns the reader that rebuilds the group. */
function flattenGroup(group: object, selectedFields: SQLWrapper[]): Reader {
  const entries = Object.entries(is(group, Table) ? getTableColumns(group) : group);
  const members = entries.map(([name, field]: [string, object]) => ({
    name,
    readValue:
      isSQLWrapper(field) && !is(field, Table)
        ? addField(field, selectedFields)
        : flattenGroup(field, selectedFields),
  }));

  return (cells) => {
    const values: Values = {};
    let hasValue = false;
    for (const { name, readValue } of members) {
      const value = readValue(cells);
      values[name] = value;
      hasValue ||= value !== null;
    }
    return hasValue ? values : null;
  };
}

function decodeJsonValue(value: unknown): unknown {
  return typeof value === 'string' && JSON_TIMESTAMP.test(value) ? new Date(value) : value;
}

/** A column has a decoder. An expression has the type that JSON gives it. */
function addField(field: SQLWrapper, selectedFields: SQLWrapper[]): Reader {
  const index = selectedFields.push(field) - 1;
  const decode = is(field, Column) ? field.mapFromDriverValue.bind(field) : decodeJsonValue;
  return (cells) => (cells[index] === null ? null : decode(cells[index]));
}

/**
 * Builds, once, a select that is frequent or has hundreds of rows, where Drizzle's own mapping,
 * which inspects the field of every cell, takes longer than the query. `mapWith` is not applied,
 * and a group whose values are all null, as after an unmatched left join, becomes null. Without
 * `name`, PostgreSQL plans each run for its parameters.
 */
export function prepareRowQuery<Fields extends SelectedFields, Row>(
  fields: Fields,
  buildQuery: SelectBuilder<Fields, Row>,
  name = '',
): RowQuery<Row> {
  const selectedFields: SQLWrapper[] = [];
  const readRow = flattenGroup(fields, selectedFields);
  // One cell per row, since the driver has a cost per column. PostgreSQL allows 100 arguments.
  const selection: SelectedFields = { cells: sql`json_build_array${selectedFields}`.as('cells') };
  const query = dialect.sqlToQuery(buildQuery(selection as Fields).getSQL());
  const getQuery = cachePreparedQuery((db) =>
    db._.session.prepareQuery<PreparedQueryConfig & { execute: Row[] }>(
      query,
      undefined,
      name,
      true,
      (rows) => rows.map(([cells]) => readRow(cells as unknown[])) as Row[],
    ),
  );
  return (db, placeholderValues) => getQuery(db).execute(placeholderValues);
}

/** Runs a `prepareRowQuery` whose SQL differs from call to call. */
export function selectRows<Fields extends SelectedFields, Row>(
  db: Queryable,
  fields: Fields,
  buildQuery: SelectBuilder<Fields, Row>,
): Promise<Row[]> {
  return prepareRowQuery(fields, buildQuery)(db);
}
