import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Queryable } from './client.ts';
import { CONNECTION_TIMEOUT_MS } from './connection.ts';
import { isLockTimeout } from './errors.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Far below `deadlock_timeout`: requests queue behind a waiting migration, and may hold its next lock. */
const LOCK_TIMEOUT_MS = 250;
const RETRY_DELAY_MS = 500;
const MAX_ATTEMPT_COUNT = 80;

async function applyMigrations(client: pg.Client): Promise<void> {
  await client.query(`set lock_timeout = ${LOCK_TIMEOUT_MS}`);
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    try {
      return await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    } catch (error) {
      if (!isLockTimeout(error)) throw error;
      await sleep(RETRY_DELAY_MS);
    }
  }
  throw new Error(
    `A table stayed locked for attemptCount=${MAX_ATTEMPT_COUNT}, and nothing was migrated. Repeat when no backup or long transaction runs.`,
  );
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    // Serializes processes that migrate at the same time. Closing the connection releases it.
    await client.query(`select pg_advisory_lock(hashtext('drumway_migrations'))`);
    await applyMigrations(client);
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
