import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { crc32 } from 'node:zlib';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createScenario, PHOTO } from '../support/operations/scenario.ts';
import { createImage, createPhotoForm } from '../support/photos.ts';
import { startServerProcess } from '../support/serverProcess.ts';
import { setUpTestServer } from '../support/testServer.ts';

const HEAP_LIMIT_MB = 128;
/** Far above a refusal's cost. It detects a request that hangs, and measures nothing. */
const REQUEST_TIMEOUT_MS = 10_000;
const MEGABYTE = 1024 * 1024;

const server = setUpTestServer();
let scenario;
let origin: string;

beforeAll(async () => {
  server.now = new Date();
  scenario = await createScenario(server);
  const serverProcess = await startServerProcess(
    server.databaseUrl,
    { NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MB}` },
    ['--import', 'tsx', 'src/main.ts'],
  );
  origin = serverProcess.origin;
  return () => serverProcess.stop('SIGKILL');
});

async function sendRequest({ token }, url: string, body?, method = body ? 'POST' : 'GET') {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(origin + url, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return { status: response.status, message: (await response.json()).message };
}

function sendMessage(body) {
  return sendRequest(scenario.manager, '/service/messages', body);
}

function describeRefusal(status: number, limitLabel: string) {
  return { status, message: expect.stringContaining(limitLabel) };
}

describe('a message', () => {
  it.each(['x', '混', '😀'])('may have 4,000 times %s', async (character) => {
    expect((await sendMessage({ text: character.repeat(4_000) })).status).toBe(201);
  });

  it.each([4_001, 1_000_000])('is refused with %i characters', async (length) => {
    expect(await sendMessage({ text: 'x'.repeat(length) })).toEqual(describeRefusal(400, '4,000'));
  });

  it('is refused, not truncated, when a form field is too long', async () => {
    const form = createPhotoForm(PHOTO, { text: `Start${' '.repeat(100_000)}end` });
    expect(await sendMessage(form)).toEqual(describeRefusal(400, 'too long'));
  });
});

describe('a photo', () => {
  /** A few bytes whose header declares a square of `sizePx`. */
  async function createOversizedPng(sizePx: number) {
    const png = await createImage().png().toBuffer();
    png.writeUInt32BE(sizePx, 16);
    png.writeUInt32BE(sizePx, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }

  it('may have 15 MB', async () => {
    const form = createPhotoForm(Buffer.concat([PHOTO], 15 * MEGABYTE));
    expect((await sendMessage(form)).status).toBe(201);
  });

  it('is refused one byte above 15 MB', async () => {
    const form = createPhotoForm(Buffer.concat([PHOTO], 15 * MEGABYTE + 1));
    expect(await sendMessage(form)).toEqual(describeRefusal(413, '15 MB'));
  });

  it.each([7_072, 100_000])('is refused undecoded at %i pixels square', async (sizePx) => {
    const form = createPhotoForm(await createOversizedPng(sizePx));
    expect(await sendMessage(form)).toEqual(describeRefusal(413, '50 megapixels'));
  });

  it('is refused together with a second one', async () => {
    const form = createPhotoForm(PHOTO);
    form.append('photo', form.get('photo')!);
    expect(await sendMessage(form)).toEqual(describeRefusal(400, 'one photo'));
  });
});

describe('a body past its limit is refused before it ends', () => {
  const FILE_HEADER = '--X\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n';

  async function getStatusOfUnfinishedRequest(headers, firstChunk: string) {
    const request = createHttpRequest(`${origin}/service/messages`, {
      method: 'POST',
      headers: { authorization: `Bearer ${scenario.manager.token}`, ...headers },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    onTestFinished(() => void request.destroy());
    request.write(firstChunk);
    const [response] = await once(request, 'response');
    // The server may close the connection while the chunk is still being written.
    request.on('error', () => {});
    return response.statusCode;
  }

  it.each([
    ['application/json', MEGABYTE + 1],
    ['multipart/form-data; boundary=X', 1_000 * MEGABYTE],
  ])('as %s with a declared length', async (contentType, length) => {
    const headers = { 'content-type': contentType, 'content-length': length };
    expect(await getStatusOfUnfinishedRequest(headers, '-')).toBe(413);
  });

  it.each([
    ['application/json', '', MEGABYTE + 1],
    ['multipart/form-data; boundary=X', FILE_HEADER, 16 * MEGABYTE],
  ])('as %s in chunks', async (contentType, prefix, length) => {
    const headers = { 'content-type': contentType };
    expect(await getStatusOfUnfinishedRequest(headers, prefix + 'x'.repeat(length))).toBe(413);
  });
});

describe.each([
  ['gateway', '/ingest/positions', 'positions'],
  ['gateway', '/ingest/tank-readings', 'readings'],
  ['driver', '/positions', 'positions'],
])('a batch from the %s to %s', (callerName, url, listName) => {
  function sendBatch(items) {
    const body = { vehicleId: scenario.vehicle.id, [listName]: items };
    return sendRequest(scenario[callerName], url, body);
  }

  function createItems(length: number) {
    const { marker, at } = scenario;
    return Array(length).fill({ trackerId: marker, sensorId: marker, at, lat: 1, lng: 1, rawT: 9 });
  }

  it('may have 500 items', async () => {
    expect((await sendBatch(createItems(500))).status).toBe(200);
  });

  it('is refused with 501 items', async () => {
    expect(await sendBatch(createItems(501))).toEqual(describeRefusal(400, '500'));
  });

  it('is refused for its length with 300,000 invalid items', async () => {
    expect(await sendBatch(Array(300_000).fill({}))).toEqual(describeRefusal(400, '500'));
  });
});

it('refuses 300,000 notification ids for their number', async () => {
  const body = { installationToken: 'a', notificationIds: Array(300_000).fill(0) };
  expect(await sendRequest(scenario.manager, '/notifications/deliveries', body)).toEqual(
    describeRefusal(400, '200'),
  );
});

it('refuses 300,000 opening periods for their number', async () => {
  const body = { timeZone: 'UTC', openingHours: Array(300_000).fill({}) };
  expect(await sendRequest(scenario.desk, '/desk/settings', body, 'PUT')).toEqual(
    describeRefusal(400, 'at most one opening period'),
  );
});

describe('a page', () => {
  it('may have 200 items', async () => {
    expect((await sendRequest(scenario.manager, '/tasks?limit=200')).status).toBe(200);
  });

  it.each(['/tasks', '/service/messages'])('of %s is refused with 201 items', async (url) => {
    expect(await sendRequest(scenario.manager, `${url}?limit=201`)).toEqual(
      describeRefusal(400, '200'),
    );
  });
});

describe('a report period', () => {
  const getReport = (to: string) =>
    sendRequest(scenario.manager, `/reports?groupBy=tank&from=2027-01-01&to=${to}`);

  it('may have 366 days', async () => {
    expect((await getReport('2028-01-01')).status).toBe(200);
  });

  it.each(['2028-01-02', '2199-12-31'])('is refused when it ends on %s', async (to) => {
    expect(await getReport(to)).toEqual(describeRefusal(400, '366'));
  });
});
