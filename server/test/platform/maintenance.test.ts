import { expect, it } from 'vitest';
import { notifications } from '../../src/db/schema/notifications.ts';
import { positions } from '../../src/db/schema/positions.ts';
import { sessions, signInFailures } from '../../src/db/schema/users.ts';
import { createScenario } from '../support/operations/scenario.ts';
import { setUpTestServer } from '../support/testServer.ts';

const EXPIRING_TABLES = [sessions, signInFailures, notifications, positions];

const server = setUpTestServer();

function countRows() {
  return Promise.all(EXPIRING_TABLES.map((table) => server.db.$count(table)));
}

it('deletes every kind of expired row when a process starts', async () => {
  const { gateway, marker, at } = await createScenario(server);
  await gateway.post('/ingest/positions', {
    positions: [{ trackerId: marker, at, lat: 1, lng: 1 }],
  });
  await server.createClient().post('/auth/login', { identifier: marker, password: 'incorrect' });
  expect(await countRows()).not.toContain(0);

  await server.app.close();
  server.advanceClock({ days: 91 });
  await server.start();

  await expect.poll(countRows, { timeout: 30_000 }).toEqual([0, 0, 0, 0]);
});
