import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { lockTable } from '../support/databaseLocks.ts';
import { DatabaseProxy } from '../support/databaseProxy.ts';
import { openSocket, subscribeToEvents } from '../support/eventSocket.ts';
import { createCompany, PASSWORD } from '../support/factories.ts';
import { setUpTestServer, TestServer } from '../support/testServer.ts';

const UNAVAILABLE = { status: 503, body: { code: 'service_unavailable' } };
const POLL_OPTIONS = { timeout: 30_000 };

// Both servers use one database. Only `proxiedServer` loses its connection to it.
const directServer = setUpTestServer();
let proxy: DatabaseProxy;
let proxiedServer: TestServer;
let company;
let manager;

beforeEach(async () => {
  proxy = await new DatabaseProxy(directServer.databaseUrl).start();
  proxiedServer = new TestServer();
  await proxiedServer.start({ DATABASE_URL: proxy.url, DATABASE_TIMEOUT_MS: '2000' });
  company = await createCompany(directServer);
  manager = proxiedServer.createClient(company.manager.token);
});

afterEach(async () => {
  await proxy.stop();
  await proxiedServer.app.close();
});

describe.each(['refuse', 'silence'] as const)('with the connection fault %s', (fault) => {
  it('answers every kind of request with 503', async () => {
    const gateway = proxiedServer.createClient((await company.createIngestClient()).token);
    const anonymous = proxiedServer.createClient();
    proxy[fault]();

    const responses = await Promise.all([
      manager.get('/tasks'),
      manager.post('/service/messages', { text: 'Hello' }),
      gateway.post('/ingest/positions', { positions: [] }),
      anonymous.post('/auth/login', { identifier: company.manager.username, password: PASSWORD }),
      anonymous.get('/health'),
    ]);

    expect(responses).toMatchObject(Array(5).fill(UNAVAILABLE));
  });

  it('answers a request that is inside a transaction with 503', async () => {
    const lock = await lockTable(directServer.databaseUrl, 'service_messages');
    const response = manager.post('/service/messages', { text: 'Hello' });
    await lock.waitForBlockedQueries();
    proxy[fault]();
    expect(await response).toMatchObject(UNAVAILABLE);
  });

  it('accepts the same token once the database is back', async () => {
    proxy[fault]();
    await manager.get('/tasks');
    proxy.restore();
    await expect.poll(() => manager.get('/tasks'), POLL_OPTIONS).toMatchObject({ status: 200 });
  });

  it('closes a new socket with 1013, which does not sign the app out', async () => {
    proxy[fault]();
    const socket = await openSocket(proxiedServer, JSON.stringify({ token: manager.token }));
    expect(await socket.closeCode).toBe(1013);
  });

  it('replaces the LISTEN connection and tells sockets to refetch', async () => {
    const socket = await subscribeToEvents(proxiedServer, company.manager);
    proxy[fault]();
    proxy.restore();
    await socket.waitForEvent({ topic: 'resync' });
    await company.dispatcher.post('/service/messages', { text: 'Hello' });
    await socket.waitForEvent({ topic: 'chat' });
  });
});

it('answers 503 when a lock is held beyond the timeout', async () => {
  await lockTable(directServer.databaseUrl, 'service_messages');
  expect(await manager.post('/service/messages', { text: 'Hello' })).toMatchObject(UNAVAILABLE);
});

it('releases the locks of a server that disappears inside a transaction', async () => {
  const lock = await lockTable(directServer.databaseUrl, 'service_messages');
  const abandonedResponse = manager.post('/service/messages', { text: 'Abandoned' });
  // The request now holds the conversation's row lock.
  await lock.waitForBlockedQueries();
  proxy.silence();
  await lock.release();

  expect(await company.dispatcher.post('/service/messages', { text: 'Next' })).toMatchObject({
    status: 201,
    body: { sequence: 1 },
  });
  await abandonedResponse;
});

it('stores a write once when the response to its COMMIT is lost', async () => {
  const message = { id: randomUUID(), text: 'Hello' };
  proxy.dropCommitResponses(1);

  expect(await manager.post('/service/messages', message)).toMatchObject(UNAVAILABLE);
  expect(await manager.post('/service/messages', message)).toMatchObject({
    status: 200,
    body: { sequence: 1 },
  });
});
