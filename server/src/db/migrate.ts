import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Queryable } from './client.ts';
import { CONNECTION_TIMEOUT_MS } from './connection.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    // Serializes processes that migrate at the same time. Closing the connection releases it.
    await client.query(`select pg_advisory_lock(hashtext('drumway_migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

/** The creation time of the newest applied migration, by which Drizzle finds the pending ones. */
async function getAppliedMigrationTime(db: Queryable): Promise<number> {
  const journalTables = await db.execute(
    sql`select from pg_tables where schemaname = 'drizzle' and tablename = '__drizzle_migrations'`,
  );
  if (journalTables.rowCount === 0) return 0;
  const { rows } = await db.execute(
    sql`select max(created_at) as time from drizzle.__drizzle_migrations`,
  );
  return Number(rows[0]?.time);
}

/** Accepts a database that a later release migrated, as happens during a rolling upgrade. */
export async function requireMigratedDatabase(db: Queryable): Promise<void> {
  const appliedTime = await getAppliedMigrationTime(db);
  const pendingCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).filter(
    ({ folderMillis }) => folderMillis > appliedTime,
  ).length;
  if (pendingCount > 0) {
    throw new Error(
      `The database is not migrated (pendingCount=${pendingCount}). Run "npm run migrate" first.`,
    );
  }
}
