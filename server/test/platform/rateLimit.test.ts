import { describe, expect, it } from 'vitest';
import { createCompany, PASSWORD } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const ACCOUNT_LIMIT = 3;
const INGEST_LIMIT = 6;

const server = setUpTestServer({
  ACCOUNT_REQUESTS_PER_MINUTE: ACCOUNT_LIMIT,
  INGEST_REQUESTS_PER_MINUTE: INGEST_LIMIT,
});

/** An injected request comes from loopback, which is the trusted proxy by default. */
function sendViaProxy(client, forwardedFor: string, url: string, body?) {
  return client.send(body ? 'POST' : 'GET', url, body, { 'x-forwarded-for': forwardedFor });
}

async function collectStatuses(requestCount: number, sendRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index++) {
    statuses.push((await sendRequest(index)).status);
  }
  return statuses;
}

describe('an account', () => {
  it('is told when to retry once it is past its limit', async () => {
    const { manager } = await createCompany(server);
    await collectStatuses(ACCOUNT_LIMIT, () => manager.get('/company'));
    expect(await manager.get('/home')).toMatchObject({
      status: 429,
      body: { code: 'rate_limited' },
      headers: { 'retry-after': expect.toSatisfy((seconds) => seconds > 0 && seconds <= 60) },
    });
  });

  it('does not block a colleague at the same address', async () => {
    const { manager, dispatcher } = await createCompany(server);
    await collectStatuses(ACCOUNT_LIMIT + 1, () => sendViaProxy(manager, '192.0.2.1', '/company'));
    expect((await sendViaProxy(dispatcher, '192.0.2.1', '/company')).status).toBe(200);
  });

  it('has one limit for all its addresses', async () => {
    const { manager } = await createCompany(server);
    const sendRequest = (index) => sendViaProxy(manager, `192.0.2.${10 + index}`, '/company');
    expect(await collectStatuses(4, sendRequest)).toEqual([200, 200, 200, 429]);
  });

  it('is charged for requests that its role refuses', async () => {
    const driver = await (await createCompany(server)).createDriver();
    expect(await collectStatuses(4, () => driver.get('/home'))).toEqual([403, 403, 403, 429]);
  });
});

describe('an ingest key', () => {
  const sendBatch = (gateway) => gateway.post('/ingest/positions', { positions: [] });

  it('has its own, higher limit', async () => {
    const gateway = await (await createCompany(server)).createIngestClient();
    const statuses = await collectStatuses(INGEST_LIMIT + 1, () => sendBatch(gateway));
    expect(statuses).toEqual([...Array(INGEST_LIMIT).fill(200), 429]);
  });

  it('does not block another key at the same address', async () => {
    const company = await createCompany(server);
    const gateway = await company.createIngestClient();
    await collectStatuses(INGEST_LIMIT + 1, () => sendBatch(gateway));
    expect((await sendBatch(await company.createIngestClient())).status).toBe(200);
  });
});

describe('an address without valid credentials', () => {
  const sendAnonymously = (address: string, url = '/company') =>
    sendViaProxy(server.createClient('revoked'), address, url);
  const signIn = (address: string, identifier: string) =>
    sendViaProxy(server.createClient(), address, '/auth/login', { identifier, password: PASSWORD });

  it.each([
    ['192.0.2.20', '/company', 401],
    ['192.0.2.21', '/ingest/osmand/revoked', 401],
    ['192.0.2.22', '/unknown', 404],
  ])('%s is limited on %s', async (address, url, status) => {
    const statuses = await collectStatuses(4, () => sendAnonymously(address, url));
    expect(statuses).toEqual([status, status, status, 429]);
  });

  it('is limited in its sign-in attempts across names', async () => {
    const statuses = await collectStatuses(4, (index) => signIn('192.0.2.23', `name${index}`));
    expect(statuses).toEqual([401, 401, 401, 429]);
  });

  it('does not block another address behind the proxy', async () => {
    await collectStatuses(4, () => sendAnonymously('192.0.2.24'));
    expect((await sendAnonymously('192.0.2.25')).status).toBe(401);
  });

  it('does not block a signed-in account at that address', async () => {
    const { manager } = await createCompany(server);
    await collectStatuses(4, () => sendAnonymously('192.0.2.26'));
    expect((await sendViaProxy(manager, '192.0.2.26', '/company')).status).toBe(200);
  });

  it('does not block sign-in at that address', async () => {
    const { manager } = await createCompany(server);
    await collectStatuses(4, () => sendAnonymously('192.0.2.27'));
    expect((await signIn('192.0.2.27', manager.username)).status).toBe(200);
  });

  it('is the one that the proxy appended, not one that the client sent', async () => {
    const sendRequest = (index) => sendAnonymously(`198.51.100.${index}, 192.0.2.28`);
    expect(await collectStatuses(4, sendRequest)).toEqual([401, 401, 401, 429]);
  });

  it('is the peer’s when the peer is not a trusted proxy', async () => {
    const sendRequest = async (index) => {
      const headers = { 'x-forwarded-for': `198.51.100.${index}` };
      const response = await server.app.inject({
        url: '/company',
        remoteAddress: '192.0.2.29',
        headers,
      });
      return { status: response.statusCode };
    };
    expect(await collectStatuses(4, sendRequest)).toEqual([401, 401, 401, 429]);
  });

  it('covers a whole IPv6 /64', async () => {
    const sendRequest = (index) => sendAnonymously(`2001:db8::${index + 1}`);
    expect(await collectStatuses(4, sendRequest)).toEqual([401, 401, 401, 429]);
  });
});

it('never limits the health check', async () => {
  const statuses = await collectStatuses(4, () => server.createClient().get('/health'));
  expect(statuses).toEqual([200, 200, 200, 200]);
});
