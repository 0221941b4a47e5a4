import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { createScenario, PHOTO } from '../support/operations/scenario.ts';
import { setUpTestServer } from '../support/testServer.ts';

const PARAMETERS = { seed: 20_270_310, numRuns: 150 };
const MULTIPART_TYPE = 'multipart/form-data; boundary=X';

const server = setUpTestServer();
let scenario;

beforeAll(async () => {
  scenario = await createScenario(server);
});

/** `original` with a range replaced by other bytes. A long range truncates it. */
function createCorruptionArbitrary(original: Buffer) {
  return fc
    .tuple(fc.nat(original.length), fc.constantFrom(0, 1, 8, 10_000), fc.uint8Array())
    .map(([start, length, bytes]) =>
      Buffer.concat([original.subarray(0, start), bytes, original.subarray(start + length)]),
    );
}

function createMultipartBody(photo: Buffer) {
  return Buffer.concat([
    Buffer.from('--X\r\nContent-Disposition: form-data; name="text"\r\n\r\nHello\r\n'),
    Buffer.from('--X\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n'),
    photo,
    Buffer.from('\r\n--X--\r\n'),
  ]);
}

async function expectNoServerError(client, url: string, payload, contentType: string) {
  server.logLines = [];
  const { status } = await client.send('POST', url, payload, { 'content-type': contentType });
  expect(status, server.logLines.join()).toBeLessThan(500);
}

function checkBodies(client, url: string, contentType: string, bodyArbitrary) {
  return fc.assert(
    fc.asyncProperty(bodyArbitrary, (body) => expectNoServerError(client, url, body, contentType)),
    PARAMETERS,
  );
}

it('answers no corrupted multipart body with a 5xx', async () => {
  const bodyArbitrary = createCorruptionArbitrary(createMultipartBody(PHOTO));
  await checkBodies(scenario.manager, '/service/messages', MULTIPART_TYPE, bodyArbitrary);
});

it('answers no corrupted photo with a 5xx', async () => {
  const bodyArbitrary = createCorruptionArbitrary(PHOTO).map(createMultipartBody);
  await checkBodies(scenario.manager, '/service/messages', MULTIPART_TYPE, bodyArbitrary);
});

it('answers no corrupted JSON body with a 5xx', async () => {
  const position = { trackerId: scenario.marker, at: scenario.at, lat: 48.1, lng: 11.5 };
  const body = Buffer.from(JSON.stringify({ positions: [position] }));
  const bodyArbitrary = createCorruptionArbitrary(body);
  await checkBodies(scenario.gateway, '/ingest/positions', 'application/json', bodyArbitrary);
});

it('answers no corrupted OsmAnd form with a 5xx', async () => {
  const { gateway, marker } = scenario;
  const form = `id=${marker}&location=48.1%2C11.5&timestamp=2027-03-10+08:59:00&speed=3&valid=1`;
  await checkBodies(
    gateway,
    `/ingest/osmand/${gateway.token}`,
    'application/x-www-form-urlencoded',
    createCorruptionArbitrary(Buffer.from(form)),
  );
});

it.each([
  'multipart/form-data',
  'multipart/form-data; boundary=',
  `multipart/form-data; boundary=${'X'.repeat(5_000)}`,
  'multipart/mixed; boundary=X',
  'application/json; charset=utf-16',
  'text/plain',
  ';',
])('answers the content type %# with 400', async (contentType) => {
  const headers = { 'content-type': contentType };
  const response = await scenario.manager.send('POST', '/service/messages', 'Hello', headers);
  expect(response.status).toBe(400);
});

it('answers deeply nested JSON with 400', async () => {
  const body = `{"text":${'['.repeat(200_000)}${']'.repeat(200_000)}}`;
  const headers = { 'content-type': 'application/json' };
  expect((await scenario.manager.send('POST', '/service/messages', body, headers)).status).toBe(
    400,
  );
});
