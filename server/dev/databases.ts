import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import pg from 'pg';
import { loadConfig } from '../src/config.ts';
import { CONNECTION_TIMEOUT_MS } from '../src/db/connection.ts';
import { migrateDatabase } from '../src/db/migrate.ts';

/** The address of database `name` on the development PostgreSQL server. */
export function getDatabaseUrl(name: string): string {
  const defaults = parseEnv(readFileSync(new URL('development.env', import.meta.url), 'utf8'));
  const url = new URL(loadConfig({ ...defaults, ...process.env }).DATABASE_URL);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs a statement in the maintenance database of the server that `databaseUrl` points to. */
async function queryServer(databaseUrl: string, statement: string): Promise<pg.QueryResult> {
  const url = new URL(databaseUrl);
  url.pathname = 'postgres';
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const name = pg.escapeLiteral(getDatabaseName(databaseUrl));
  return (
    (await queryServer(databaseUrl, `select from pg_database where datname = ${name}`)).rowCount ===
    1
  );
}

export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const template = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
  await queryServer(databaseUrl, `create database ${name} template ${template} encoding 'UTF8'`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryServer(databaseUrl, `drop database if exists ${name} with (force)`);
}

/** Replaces the database with an empty, migrated one. */
export async function resetTestDatabase(databaseUrl: string): Promise<void> {
  if (!getDatabaseName(databaseUrl).includes('e2e')) {
    throw new Error(
      'This entry point erases its database, so the name in DATABASE_URL must contain "e2e"',
    );
  }
  await dropDatabase(databaseUrl);
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
}
