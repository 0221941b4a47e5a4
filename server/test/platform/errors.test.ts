import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { buildApp } from '../../src/app.ts';
import { loadConfig } from '../../src/config.ts';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

it('names each invalid field', async () => {
  const { manager } = await createCompany(server);
  expect(await manager.post('/plants', { name: ' ', lat: 0, lng: 0 })).toMatchObject({
    status: 400,
    body: { code: 'invalid_input', fieldErrors: { name: 'This can’t be empty.' } },
  });
});

it('answers malformed JSON with 400', async () => {
  const response = await server
    .createClient()
    .send('POST', '/auth/login', '{"identifier":', { 'content-type': 'application/json' });
  expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
});

it('answers an unknown address with 404', async () => {
  expect(await server.createClient().get('/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

it('keeps query parameters out of the log and the response of a failed query', async () => {
  const { manager } = await createCompany(server);
  await server.db.execute(
    sql`alter table plants add constraint reject_test_name check (name <> 'Confidential')`,
  );
  const response = await manager.post('/plants', { name: 'Confidential', lat: 1, lng: 1 });
  expect(response.status).toBe(500);
  expect(server.logLines.join()).toContain('reject_test_name');
  expect(JSON.stringify([response.body, server.logLines])).not.toContain('Confidential');
});

it('reports a reachable database as healthy', async () => {
  expect(await server.createClient().get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

it('refuses to register a route that declares no access', async () => {
  const app = await buildApp({ config: loadConfig({ DATABASE_URL: server.databaseUrl }) });
  onTestFinished(() => app.close());
  expect(() => app.get('/undeclared', () => 'secret')).toThrow('has no config.access');
});
