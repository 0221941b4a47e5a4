import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Holds an exclusive lock on a table, which stops the requests that use it mid-query. */
export async function lockTable(databaseUrl: string, tableName: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${client.escapeIdentifier(tableName)}`);

  async function countWaitingQueries() {
    const { rowCount } = await client.query(
      `select from pg_locks where not granted and relation = $1::regclass
         and database = (select oid from pg_database where datname = current_database())`,
      [tableName],
    );
    return rowCount;
  }

  return {
    waitForBlockedQueries: (count = 1) =>
      expect.poll(countWaitingQueries, { timeout: 30_000, interval: 10 }).toBe(count),
    release: () => client.query('rollback'),
  };
}
