import { beforeAll, describe, expect, it } from 'vitest';
import { ACCESS_TABLE } from '../support/operations/accessTable.ts';
import { OPERATIONS, replaceField, sendOperation } from '../support/operations/operations.ts';
import { createScenario, requireSuccess } from '../support/operations/scenario.ts';
import { buildValidRequest } from '../support/operations/validRequests.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const scenarios = {};

beforeAll(async () => {
  for (const [callerName] of Object.values(ACCESS_TABLE)) {
    scenarios[callerName] ??= await createScenario(server, callerName);
  }
});

function selectOperations(location: string) {
  return OPERATIONS.filter(({ fields }) => fields.some((field) => field.location === location));
}

const CREATES = selectOperations('body.id').filter(
  ({ pathTemplate }) => !pathTemplate.startsWith('/ingest/'),
);

describe.each(CREATES)('POST $pathTemplate', (operation) => {
  async function prepareCreate() {
    const scenario = await createScenario(server, ACCESS_TABLE[operation.operationId][0]);
    return {
      request: buildValidRequest(operation.operationId, scenario),
      sendRequest: (request) => sendOperation(scenario.caller, operation, request),
    };
  }

  it('answers 201, and a concurrent repeat 200 with the same entity', async () => {
    const { request, sendRequest } = await prepareCreate();
    const responses = await Promise.all([sendRequest(request), sendRequest(request)]);
    const [repeat, creation] = responses.sort((first, second) => first.status - second.status);
    // An ingest key is shown once.
    const { ingestKey, ...entity } = creation.body;
    expect([creation.status, repeat.status, entity.id]).toEqual([201, 200, request.body.id]);
    expect(repeat.body).toMatchObject(entity);
  });

  it('answers a later repeat with 200 and the same entity', async () => {
    const { request, sendRequest } = await prepareCreate();
    const { ingestKey, ...entity } = (await sendRequest(request)).body;
    expect(await sendRequest(request)).toMatchObject({ status: 200, body: entity });
  });

  it('generates the id when the client sends none', async () => {
    const { request, sendRequest } = await prepareCreate();
    expect(await sendRequest(replaceField(request, 'body.id', undefined))).toMatchObject({
      status: 201,
      body: { id: expect.any(String) },
    });
  });
});

it.each(selectOperations('query.cursor'))('$pathTemplate is a paged list', async (operation) => {
  const scenario = scenarios[ACCESS_TABLE[operation.operationId][0]];
  async function getPage(query) {
    const request = buildValidRequest(operation.operationId, scenario);
    const pageRequest = { ...request, query: { ...request.query, ...query } };
    return requireSuccess(sendOperation(scenario.caller, operation, pageRequest));
  }

  const pagedItems = [];
  let cursor;
  do {
    const page = await getPage({ limit: 1, cursor });
    pagedItems.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);

  expect(pagedItems).toEqual((await getPage({ limit: 200 })).items);
});

it('reads an empty cursor as the first page', async () => {
  const { caller } = scenarios.manager;
  expect((await caller.get('/plants?cursor=')).body).toEqual((await caller.get('/plants')).body);
});

it.each([
  ['1969-12-31T23:59:59Z', 'clock_not_set'],
  ['2255-01-01T00:00:00Z', 'future_time'],
])('discards a reading dated %s and stores the rest of its batch', async (wrongTime, reason) => {
  const { gateway, marker, at } = scenarios.manager;
  const readings = [wrongTime, at].map((time) => ({ sensorId: marker, at: time, rawT: 2 }));
  expect((await gateway.post('/ingest/tank-readings', { readings })).body).toEqual({
    storedCount: 1,
    discardedItems: [{ index: 0, reason }],
  });
});

describe.each([
  ['no content type', {}],
  ['the JSON content type', { 'content-type': 'application/json' }],
  ['the form content type', { 'content-type': 'application/x-www-form-urlencoded' }],
])('a request without a body, with %s', (_label, headers) => {
  it.each([
    ['POST', 'manager', ({ task }) => `/tasks/${task.id}/complete`],
    ['POST', 'desk', ({ order }) => `/topups/${order.id}/confirm-payment`],
    ['DELETE', 'manager', ({ message }) => `/service/messages/${message.id}`],
  ])('succeeds as a %s by the %s', async (method, callerName, getUrl) => {
    const scenario = scenarios[callerName];
    const response = await scenario.caller.send(method, getUrl(scenario), undefined, headers);
    expect(response.status).toBe(200);
  });
});

it.each([
  [{ lat: undefined }, { lat: 'This is required.' }],
  [{ lat: 'north' }, { lat: 'Enter a number.' }],
  [{ lat: 91 }, { lat: 'Enter at most 90.' }],
  [{ lng: -181 }, { lng: 'Enter at least -180.' }],
])('words the error for %o for the user', async (changes, fieldErrors) => {
  const plant = { name: 'East', lat: 1, lng: 1, ...changes };
  expect((await scenarios.manager.caller.post('/plants', plant)).body).toEqual({
    code: 'invalid_input',
    message: Object.values(fieldErrors)[0],
    fieldErrors,
  });
});

it('names the choices of an enumerated field', async () => {
  const { body } = await scenarios.manager.caller.get('/tasks?status=done');
  expect(body.message).toBe('Choose one of: planned, active, completed, cancelled.');
});
