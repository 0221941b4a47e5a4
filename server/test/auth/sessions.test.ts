import { expect, it } from 'vitest';
import { sessions, signInFailures } from '../../src/db/schema/users.ts';
import { deleteExpiredSessions } from '../../src/modules/auth/sessionService.ts';
import { deleteExpiredFailures } from '../../src/modules/auth/signInLockService.ts';
import { createDeskUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

it('refuses a request without a token', async () => {
  expect((await server.createClient().get('/auth/account')).status).toBe(401);
});

it('identifies each of several requests that arrive together', async () => {
  const [first, second] = [await createDeskUser(server), await createDeskUser(server)];
  const clients = [first, server.createClient('unknown'), second, first];
  const responses = await Promise.all(clients.map((client) => client.get('/auth/account')));
  expect(responses.map(({ body }) => body.user?.id)).toEqual([
    first.id,
    undefined,
    second.id,
    first.id,
  ]);
});

it('expires a token after 30 idle days', async () => {
  const user = await createDeskUser(server);
  server.advanceClock({ days: 31 });
  expect((await user.get('/auth/account')).status).toBe(401);
});

it('restarts the idle period on use', async () => {
  const user = await createDeskUser(server);
  server.advanceClock({ days: 29 });
  await user.get('/auth/account');
  server.advanceClock({ days: 29 });
  expect((await user.get('/auth/account')).status).toBe(200);
});

it('revokes the token on sign-out', async () => {
  const user = await createDeskUser(server);
  await user.post('/auth/logout');
  expect((await user.get('/auth/account')).status).toBe(401);
});

it('deletes only expired sessions', async () => {
  await createDeskUser(server);
  server.advanceClock({ days: 100 });
  const user = await createDeskUser(server);
  await deleteExpiredSessions(server.app.context);
  expect(await server.db.select().from(sessions)).toMatchObject([{ userId: user.id }]);
});

it('deletes only sign-in failures older than 30 days', async () => {
  const failSignIn = (identifier) =>
    server.createClient().post('/auth/login', { identifier, password: 'incorrect' });
  await failSignIn('older');
  server.advanceClock({ days: 31 });
  await failSignIn('newer');
  await deleteExpiredFailures(server.app.context);
  expect(await server.db.select().from(signInFailures)).toMatchObject([
    { lastAttemptAt: server.now },
  ]);
});
