import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { generateSecret } from '../../src/lib/secrets.ts';
import { openSocket } from '../support/eventSocket.ts';
import { PASSWORD } from '../support/factories.ts';
import { ACCESS_TABLE } from '../support/operations/accessTable.ts';
import { OPERATIONS, replaceField, sendOperation } from '../support/operations/operations.ts';
import { createScenario } from '../support/operations/scenario.ts';
import { buildValidRequest, NEW_PASSWORD } from '../support/operations/validRequests.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer({ LOG_LEVEL: 'debug' });
const SECRET = generateSecret();
const scenarios = {};

beforeAll(async () => {
  for (const [callerName] of Object.values(ACCESS_TABLE)) {
    scenarios[callerName] ??= await createScenario(server, callerName);
  }
});

function findDisclosures(secrets: (string | undefined)[], ...errorBodies) {
  const text = JSON.stringify([errorBodies, server.logLines]).toLowerCase();
  return secrets.filter((secret) => secret && text.includes(secret.toLowerCase()));
}

const INPUT_OPERATIONS = OPERATIONS.filter(({ fields }) => fields.length > 0);

it.each(INPUT_OPERATIONS)(
  '$method $pathTemplate repeats no value it refuses',
  async (operation) => {
    const scenario = scenarios[ACCESS_TABLE[operation.operationId][0]];
    const errorBodies = [];
    for (const { location } of operation.fields) {
      const validRequest = buildValidRequest(operation.operationId, scenario);
      const request = replaceField(validRequest, location, [{ [SECRET]: SECRET }]);
      const { status, body } = await sendOperation(scenario.caller, operation, request);
      if (status >= 400) errorBodies.push(body);
    }
    const secrets = [SECRET, PASSWORD, NEW_PASSWORD, scenario.caller.token, scenario.marker];
    expect(findDisclosures(secrets, ...errorBodies)).toEqual([]);
  },
);

it('logs no token, key or text of successful requests', async () => {
  const { manager, gateway, marker, installationToken } = await createScenario(server);
  await manager.get(`/service/search?query=${marker}`);
  await server.createClient().get(`/ingest/osmand/${gateway.token}?id=${marker}`);
  const credentials = { identifier: manager.username, password: PASSWORD };
  const { body } = await server.createClient().post('/auth/login', credentials);

  expect(server.logLines.join()).toContain('/ingest/osmand/:ingestKey');
  const secrets = [manager.token, gateway.token, body.token, installationToken, marker, PASSWORD];
  expect(findDisclosures(secrets)).toEqual([]);
});

it.each([
  ['GET', '/ingest/osmand/KEY'],
  ['PUT', '/ingest/osmand/KEY'],
  ['HEAD', '/ingest/osmand/KEY'],
  ['GET', '/ingest/osmand/KEY/extra'],
  ['GET', '/ingest/osmnad/KEY'],
  ['GET', '//ingest/osmand/KEY'],
  ['GET', '/ingest/osmand/KEY%E0%A4%A'],
  ['GET', `/ingest/osmand/KEY${'x'.repeat(200)}`],
  ['POST', '/ingest/positions?key=KEY'],
])('keeps the key of %s %s out of the log and the error', async (method, url) => {
  const response = await fetch(server.app.listeningOrigin + url.replace('KEY', SECRET), { method });
  expect(response.status).toBeOneOf([400, 401, 404]);
  expect(findDisclosures([SECRET], await response.text())).toEqual([]);
});

it('keeps the key of a WebSocket upgrade on an ingest route out of the log', async () => {
  const { token } = scenarios.ingestKey.gateway;
  const origin = server.app.listeningOrigin.replace('http', 'ws');
  await once(new WebSocket(`${origin}/ingest/osmand/${token}?id=1`), 'close');
  expect(findDisclosures([token])).toEqual([]);
});

it('keeps a socket’s first frame out of the log', async () => {
  const { closeCode } = await openSocket(server, `{"token":"${SECRET}"`);
  await closeCode;
  expect(findDisclosures([SECRET])).toEqual([]);
});

it('does not quote malformed JSON', async () => {
  const { body } = await server
    .createClient()
    .send('POST', '/auth/login', `{"password":x${SECRET}}`, { 'content-type': 'application/json' });
  // A JSON syntax error quotes only the first characters.
  expect(findDisclosures([SECRET.slice(0, 8)], body)).toEqual([]);
});

describe('a failed statement', () => {
  /** The trigger's error quotes the whole row, as PostgreSQL's own errors can. */
  async function failInserts(table: string) {
    await server.db.execute(
      sql.raw(`
        create function reject_row() returns trigger language plpgsql
          as $$ begin raise exception 'rejected %', new; end $$;
        create trigger reject_row before insert on ${table} for each row execute function reject_row()`),
    );
    onTestFinished(() => server.db.execute(sql`drop function reject_row cascade`));
  }

  it.each([
    ['service_messages', '/service/messages', { text: SECRET }],
    ['users', '/drivers', { name: SECRET, username: 'ana', password: SECRET }],
  ])('on %s discloses no parameter', async (table, url, requestBody) => {
    await failInserts(table);
    const { status, body } = await scenarios.manager.caller.post(url, requestBody);
    expect([status, server.logLines.join()]).toEqual([500, expect.stringContaining('P0001')]);
    expect(findDisclosures([SECRET, 'argon2'], body)).toEqual([]);
  });
});
