import { expect, it } from 'vitest';
import { createDeskUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

it('refuses a request without a token', async () => {
  expect((await server.createClient().get('/auth/account')).status).toBe(401);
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
