import type { SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import {
  PgDialect,
  QueryBuilder,
  type PgDatabase,
  type PgPreparedQuery,
  type PreparedQueryConfig,
} from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Config } from '../config.ts';
import {
  getConnectionOptions,
  startSocketTimeout,
  stopSocketTimeout,
  type ConnectionConfig,
} from './connection.ts';
import { isDatabaseUnavailable } from './errors.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Either the pool or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/** Outlasts the app's polling intervals: a new connection has no prepared statements and cold caches. */
const IDLE_CONNECTION_TIMEOUT_MS = 60_000;
const PLANNER_OPTIONS = [
  // Compiling a query takes PostgreSQL longer than running any of these.
  '-c jit=off',
  // The default of 4 suits a hard disk, and prefers a sequential scan for 2% of a table's rows.
  '-c random_page_cost=1.1',
].join(' ');
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
export const dialect = new PgDialect(DRIZZLE_OPTIONS);

/** Builds selects that belong to no connection. */
export const queryBuilder = new QueryBuilder(dialect);

// node-postgres emits a lost connection as an 'error' event, which crashes the process without a
// listener. The affected query rejects as well, and that rejection is what gets reported.
function ignoreConnectionError(): void {}

export function openDatabase(
  config: ConnectionConfig & Pick<Config, 'DATABASE_POOL_SIZE'>,
): Database {
  const pool = new pg.Pool({
    ...getConnectionOptions(config),
    max: config.DATABASE_POOL_SIZE,
    options: PLANNER_OPTIONS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  pool.on('acquire', (client) => startSocketTimeout(client, config));
  pool.on('release', (_error, client) => stopSocketTimeout(client));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** After a network fault an idle connection may be dead, and would fail the next request on it. */
export function discardIdleConnections({ $client: pool }: Database): void {
  for (let count = pool.idleCount; count > 0; count--) {
    pool.connect().then((client) => client.release(true), ignoreConnectionError);
  }
}

// One Drizzle instance per connection, so that its column names and prepared queries are built once.
const connectionDatabases = new WeakMap<pg.PoolClient, NodePgDatabase>();

/** Replaces `db.transaction`, which never releases its pooled connection when BEGIN fails. */
export async function runTransaction<Result>(
  db: Database,
  callback: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  let isReusable = true;
  try {
    const connectionDb = connectionDatabases.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    connectionDatabases.set(client, connectionDb);
    return await connectionDb.transaction(callback);
  } catch (error) {
    isReusable = !isDatabaseUnavailable(error);
    throw error;
  } finally {
    client.release(!isReusable);
  }
}

/**
 * For hot queries, where building the SQL costs more than running it. `prepareQuery` runs once for
 * the pool and once for each connection that transactions use.
 */
export function cachePreparedQuery<Query>(
  prepareQuery: (db: Queryable) => Query,
): (db: Queryable) => Query {
  const queriesBySession = new WeakMap<object, Query>();
  return (db) => {
    const query = queriesBySession.get(db._.session) ?? prepareQuery(db);
    queriesBySession.set(db._.session, query);
    return query;
  };
}

/** Like `cachePreparedQuery`, for SQL that the query builder cannot express. */
export function cachePreparedStatement<Row extends pg.QueryResultRow>(
  name: string,
  statement: SQL,
): (db: Queryable) => PgPreparedQuery<PreparedQueryConfig & { execute: pg.QueryResult<Row> }> {
  const query = dialect.sqlToQuery(statement);
  return cachePreparedQuery((db) => db._.session.prepareQuery(query, undefined, name, false));
}

/** For statements that always return a row, such as an INSERT or an aggregate. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected one row, received rowCount=0');
  return row;
}
