import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const PATH = '/company/ingest-keys';
let company;
beforeEach(async () => {
  company = await createCompany(server);
});

async function createKey(overrides = {}) {
  return (await company.manager.post(PATH, { name: 'Gateway', ...overrides })).body;
}

async function getIngestStatus({ ingestKey }) {
  const readings = [{ sensorId: 'S1', at: server.now, rawT: 1 }];
  return (await server.createClient(ingestKey).post('/ingest/tank-readings', { readings })).status;
}

it('keeps an earlier key valid', async () => {
  const earlierKey = await createKey();
  await createKey();
  expect(await getIngestStatus(earlierKey)).toBe(200);
});

it('lists keys without their secrets', async () => {
  const { id, name, createdAt } = await createKey();
  expect((await company.manager.get(PATH)).body.items).toEqual([{ id, name, createdAt }]);
});

it('returns no secret for a repeated id', async () => {
  const id = randomUUID();
  await createKey({ id });
  expect(await createKey({ id })).toMatchObject({ id, ingestKey: null });
});

it('refuses a revoked key at once', async () => {
  const key = await createKey();
  await company.manager.delete(`${PATH}/${key.id}`);
  expect(await getIngestStatus(key)).toBe(401);
});

it('does not list a revoked key', async () => {
  await company.manager.delete(`${PATH}/${(await createKey()).id}`);
  expect((await company.manager.get(PATH)).body.items).toEqual([]);
});

it('refuses to revoke another company’s key', async () => {
  const { manager } = await createCompany(server);
  expect((await manager.delete(`${PATH}/${(await createKey()).id}`)).status).toBe(404);
});

it('refuses a dispatcher', async () => {
  expect((await company.dispatcher.post(PATH, { name: 'Gateway' })).status).toBe(403);
});
