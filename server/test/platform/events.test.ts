import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { runTransaction } from '../../src/db/client.ts';
import { getCompanyAudience, publishEvents } from '../../src/lib/events.ts';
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
