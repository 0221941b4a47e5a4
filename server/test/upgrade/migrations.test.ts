import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { users } from '../../src/db/schema/users.ts';
import { createSession } from '../../src/modules/auth/sessionService.ts';
import { SCANNED_MESSAGE_COUNT } from '../../src/modules/chat/searchQueries.ts';
import { appendEmptyMessages } from '../support/chat.ts';
import { TestServer } from '../support/testServer.ts';

/** A release that stores new columns adds a dump of its data to this directory. */
const RELEASES = [
  { version: '1.0.0', migrationCount: 1, dumpFile: 'release-1.0.0.sql' },
  { version: '1.1.0', migrationCount: 2, dumpFile: 'release-1.0.0.sql' },
  { version: '1.2.0', migrationCount: 3, dumpFile: 'release-1.0.0.sql' },
  { version: '1.3.0', migrationCount: 4, dumpFile: 'release-1.0.0.sql' },
];

async function applyFirstMigrations(db, migrationCount: number) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'drumway-migrations-'));
  await cp(new URL('../../migrations', import.meta.url), migrationsFolder, { recursive: true });
  const journalPath = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  journal.entries = journal.entries.slice(0, migrationCount);
  await writeFile(journalPath, JSON.stringify(journal));
  await migrate(db, { migrationsFolder });
  await rm(migrationsFolder, { recursive: true });
}

async function readAllRows(db) {
  const tables = await db.execute(`select tablename from pg_tables where schemaname = 'public'`);
  const rowsByTable = {};
  for (const { tablename } of tables.rows) {
    rowsByTable[tablename] = (await db.execute(`select * from ${tablename} order by 1`)).rows;
  }
  return rowsByTable;
}

describe.each(RELEASES)('a migrated database of release $version', (release) => {
  const server = new TestServer();
  let releasedRows;

  beforeAll(async () => {
    await createDatabase(server.databaseUrl);
    const db = drizzle(server.databaseUrl);
    await applyFirstMigrations(db, release.migrationCount);
    await db.execute(await readFile(new URL(release.dumpFile, import.meta.url), 'utf8'));
    releasedRows = await readAllRows(db);
    await db.$client.end();

    await migrateDatabase(server.databaseUrl);
    // Within the retention periods of the dump's records.
    server.now = new Date(releasedRows.companies[0].created_at);
    await server.start();
  });
  afterAll(async () => {
    await server.app.close();
    await dropDatabase(server.databaseUrl);
  });

  it('keeps every row', async () => {
    expect(await readAllRows(server.db)).toMatchObject(releasedRows);
  });

  async function signInManager() {
    const [manager] = await server.db.select().from(users).where(eq(users.name, 'Test Manager'));
    const token = await createSession(server.db, manager.id, server.now);
    return { ...manager, ...server.createClient(token) };
  }

  it.each(['/service/search?query=M-', '/tasks?search=sl'])(
    'finds its records with %s',
    async (url) => {
      const manager = await signInManager();

      expect((await manager.get(url)).body.items).toHaveLength(2);
    },
  );

  it('finds its messages through the search index', async () => {
    const manager = await signInManager();
    await appendEmptyMessages(server, manager, SCANNED_MESSAGE_COUNT);

    expect((await manager.get('/service/search?query=M-')).body.items).toHaveLength(2);
  });
});

it('migrates while a transaction takes its tables in the opposite order', async () => {
  const databaseUrl = getDatabaseUrl(`drumway_test_${randomUUID().slice(0, 8)}`);
  await createDatabase(databaseUrl);
  const db = drizzle(databaseUrl);
  onTestFinished(async () => {
    await db.$client.end();
    await dropDatabase(databaseUrl);
  });
  await applyFirstMigrations(db, 2);

  let migration;
  await db.transaction(async (tx) => {
    await tx.execute('select from tasks');
    migration = migrateDatabase(databaseUrl);
    await vi.waitUntil(
      async () =>
        (
          await tx.execute(
            `select from pg_locks where relation = 'tasks'::regclass and not granted`,
          )
        ).rowCount,
      { timeout: 10_000, interval: 10 },
    );
    await tx.execute('select from projects');
  });

  await expect(migration).resolves.toBeUndefined();
});
