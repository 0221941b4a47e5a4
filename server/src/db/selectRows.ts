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

function decodeJsonValue(value: unknown): unknown {
  return typeof value === 'string' && JSON_TIMESTAMP.test(value) ? new Date(value) : value;
}

/** A column has a decoder. An expression travels as JSON, which keeps its type. */
function addField(field: SQLWrapper, aliasedFields: SelectedFields): Reader {
  const index = Object.keys(aliasedFields).length;
  const isColumn = is(field, Column);
  const decode = isColumn ? field.mapFromDriverValue.bind(field) : decodeJsonValue;
  const expression = isColumn ? sql`${field}` : sql`to_json(${field})`;
  aliasedFields[`column_${index}`] = expression.as(`column_${index}`);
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
  const aliasedFields: SelectedFields = {};
  const readRow = flattenGroup(fields, aliasedFields);
  const query = dialect.sqlToQuery(buildQuery(aliasedFields as Fields).getSQL());
  const getQuery = cachePreparedQuery((db) =>
    db._.session.prepareQuery<PreparedQueryConfig & { execute: Row[] }>(
      query,
      undefined,
      name,
      true,
      (rows) => rows.map(readRow) as Row[],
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
