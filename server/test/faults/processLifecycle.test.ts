import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { lockTable } from '../support/databaseLocks.ts';
import { DatabaseProxy } from '../support/databaseProxy.ts';
import { connectSocket } from '../support/eventSocket.ts';
import { createCompany } from '../support/factories.ts';
import { COMPILED_ENTRY, startServerProcess } from '../support/serverProcess.ts';
import { setUpDatabase } from './database.ts';
import { sendOnce } from './retryingClient.ts';

const database = setUpDatabase();

async function startServer(databaseUrl = database.url) {
  const server = await startServerProcess(databaseUrl, { DATABASE_TIMEOUT_MS: '60000' });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function createEmptyDatabase() {
  const databaseUrl = getDatabaseUrl(`drumway_test_empty_${randomUUID().slice(0, 8)}`);
  await createDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

function runUntilExit(databaseUrl: string) {
  const env = { DATABASE_URL: databaseUrl, PORT: '0' };
  return spawnSync(process.execPath, [COMPILED_ENTRY], { env, encoding: 'utf8', timeout: 60_000 });
}

describe('on SIGTERM', () => {
  it('finishes a request in flight, and exits with 0', async () => {
    const { manager } = await createCompany(database);
    const server = await startServer();
    const socket = await connectSocket(server.origin, JSON.stringify({ token: manager.token }));
    const lock = await lockTable(database.url, 'service_messages');
    const response = sendOnce(`${server.origin}/service/messages`, manager.token, { text: 'Hi' });
    await lock.waitForBlockedQueries();

    const exitCode = server.stop('SIGTERM');
    // The close of the socket shows that the shutdown has begun.
    await socket.closeCode;
    await lock.release();

    expect((await response).status).toBe(201);
    expect(await exitCode).toBe(0);
  });

  it('does not wait for a socket whose peer is unresponsive', async () => {
    const { manager } = await createCompany(database);
    const server = await startServer();
    const connection = await connectSocket(server.origin, JSON.stringify({ token: manager.token }));
    await connection.waitForEvent({ topic: 'resync' });
    connection.socket.pause();

    expect(await server.stop('SIGTERM')).toBe(0);
  });

  it('exits with 0 while the database is down', async () => {
    const proxy = await new DatabaseProxy(database.url).start();
    onTestFinished(() => proxy.stop());
    const server = await startServer(proxy.url);
    proxy.refuse();
    await sendOnce(`${server.origin}/health`, '');

    expect(await server.stop('SIGTERM')).toBe(0);
  });
});

describe('at startup', () => {
  const NOT_MIGRATED = {
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^The database is not migrated .* "npm run migrate" first\.\n$/),
  };

  async function shiftMigrationTimes(offsetMs: number) {
    await database.db.execute(
      sql`update drizzle.__drizzle_migrations set created_at = created_at + ${offsetMs}`,
    );
  }

  it('exits with one message on an empty database', async () => {
    expect(runUntilExit(await createEmptyDatabase())).toMatchObject(NOT_MIGRATED);
  });

  it('serves a database that two hosts have migrated at once', async () => {
    const env = { DATABASE_URL: await createEmptyDatabase() };
    const runMigration = () =>
      promisify(execFile)(process.execPath, ['dist/cli/migrate.js'], { env });
    await Promise.all([runMigration(), runMigration()]);

    const { origin } = await startServer(env.DATABASE_URL);
    expect((await sendOnce(`${origin}/health`, '')).status).toBe(200);
  });

  it('exits with one message when the newest migration is pending', async () => {
    await shiftMigrationTimes(-1);
    onTestFinished(() => shiftMigrationTimes(1));
    expect(runUntilExit(database.url)).toMatchObject(NOT_MIGRATED);
  });

  it('serves a database that a later release has migrated', async () => {
    await shiftMigrationTimes(1);
    onTestFinished(() => shiftMigrationTimes(-1));
    const { origin } = await startServer();
    expect((await sendOnce(`${origin}/health`, '')).status).toBe(200);
  });
});
