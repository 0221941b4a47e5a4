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
