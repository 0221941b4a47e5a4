import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/client.ts';
import { getCompanyAudience, getUserAudience, publishEvents } from '../../src/lib/events.ts';
import { openSocket, subscribeToEvents } from '../support/eventSocket.ts';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function publishToDispatchers(db, company, topic = 'tasks') {
  return publishEvents(db, {
    event: { topic },
    audiences: [getCompanyAudience(company.id, 'dispatch')],
  });
}

it('delivers an event to its audience', async () => {
  const company = await createCompany(server);
  const socket = await subscribeToEvents(server, company.dispatcher);
  await publishToDispatchers(server.db, company);
  expect(await socket.drainEvents()).toEqual([{ topic: 'tasks' }]);
});

it('withholds an event from an account without the permission', async () => {
  const company = await createCompany(server);
  const socket = await subscribeToEvents(server, await company.createDriver());
  await publishToDispatchers(server.db, company);
  expect(await socket.drainEvents()).toEqual([]);
});

it('withholds an event from another company', async () => {
  const socket = await subscribeToEvents(server, (await createCompany(server)).manager);
  await publishToDispatchers(server.db, await createCompany(server));
  expect(await socket.drainEvents()).toEqual([]);
});

it('drops the events of a rolled-back transaction', async () => {
  const company = await createCompany(server);
  const socket = await subscribeToEvents(server, company.dispatcher);
  const transaction = runTransaction(server.db, async (tx) => {
    await publishToDispatchers(tx, company);
    tx.rollback();
  });
  await expect(transaction).rejects.toThrow();
  expect(await socket.drainEvents()).toEqual([]);
});

it.each(['{"token":"unknown"}', 'not JSON'])(
  'closes a socket whose first frame is %s',
  async (frame) => {
    expect(await (await openSocket(server, frame)).closeCode).toBe(4401);
  },
);

it('closes the socket of a revoked token', async () => {
  const { manager } = await createCompany(server);
  const socket = await subscribeToEvents(server, manager);
  await manager.post('/auth/logout');
  expect(await socket.closeCode).toBe(4401);
});

it('tells clients to refetch after the listener reconnects', async () => {
  const socket = await subscribeToEvents(server, (await createCompany(server)).manager);
  await server.db.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'`,
  );
  await socket.waitForEvent({ topic: 'resync' });
});

describe('the socket of an unused token', () => {
  function sendEvent(user, topic: string) {
    return publishEvents(server.db, { event: { topic }, audiences: [getUserAudience(user.id)] });
  }

  it('closes instead of delivering an event once the token has expired', async () => {
    const { manager } = await createCompany(server);
    const socket = await openSocket(server, JSON.stringify({ token: manager.token }));
    await socket.waitForEvent({ topic: 'resync' });
    server.advanceClock({ days: 30 });
    await sendEvent(manager, 'heartbeat');
    expect([await socket.closeCode, socket.events]).toEqual([4401, [{ topic: 'resync' }]]);
  });

  it('stays open when a request has renewed the token', async () => {
    const { manager } = await createCompany(server);
    const socket = await subscribeToEvents(server, manager);
    server.advanceClock({ days: 29 });
    await manager.get('/auth/account');
    server.advanceClock({ days: 29 });
    await sendEvent(manager, 'tasks');
    expect(await socket.drainEvents()).toEqual([{ topic: 'tasks' }]);
  });

  it('does not renew the token by a resync', async () => {
    const { manager } = await createCompany(server);
    const socket = await subscribeToEvents(server, manager);
    server.advanceClock({ days: 29 });
    await sendEvent(manager, 'resync');
    await socket.drainEvents();
    server.advanceClock({ days: 2 });
    expect((await manager.get('/auth/account')).status).toBe(401);
  });
});
