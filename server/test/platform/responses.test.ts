import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

it('forbids an HTTP cache to store a company’s data', async () => {
  const { manager } = await createCompany(server);
  expect(await manager.get('/plants')).toMatchObject({
    status: 200,
    headers: { 'cache-control': 'no-store' },
  });
});

it('compresses a large response', async () => {
  const { manager } = await createCompany(server);
  const headers = { authorization: `Bearer ${manager.token}`, 'accept-encoding': 'gzip' };
  const response = await server.app.inject({ url: '/time-zones', headers });
  expect(JSON.parse(String(gunzipSync(response.rawPayload))).items).not.toHaveLength(0);
});

it('carries the server’s time, also on a refusal', async () => {
  const { headers } = await server.createClient().get('/plants');
  expect(Number(headers['x-server-time'])).toBe(server.now.getTime());
});
