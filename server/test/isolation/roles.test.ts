import { beforeAll, describe, expect, it } from 'vitest';
import { ACCESS_TABLE, CALLERS } from '../support/operations/accessTable.ts';
import { OPERATIONS, sendOperation } from '../support/operations/operations.ts';
import { createScenario } from '../support/operations/scenario.ts';
import { buildValidRequest } from '../support/operations/validRequests.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
/** By caller. Only reads and refused requests use them, so they stay as they were created. */
const sharedScenarios = {};

beforeAll(async () => {
  for (const callerName of CALLERS) {
    sharedScenarios[callerName] = await createScenario(server, callerName);
  }
});

function sendValidRequest(operation, scenario) {
  const request = buildValidRequest(operation.operationId, scenario);
  return sendOperation(scenario.caller, operation, request);
}

/** A session token is no credential on an ingest route, and an ingest key is none elsewhere. */
function getRefusalStatus(callerName, allowedCallers) {
  const hasSession = callerName !== 'anonymous' && callerName !== 'ingestKey';
  return hasSession && !allowedCallers.includes('ingestKey') ? 403 : 401;
}

it('lists exactly the operations of openapi.json in the access table', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(
    OPERATIONS.map(({ operationId }) => operationId).sort(),
  );
});

it('serves no route that openapi.json lacks, apart from the WebSocket', () => {
  const routeCount = server.app
    .printRoutes({ commonPrefix: false })
    .match(/\b(GET|HEAD|POST|PUT|PATCH|DELETE|OPTIONS)\b/g)!.length;
  expect(routeCount).toBe(OPERATIONS.length + 1);
});

describe.each(OPERATIONS)('$method $pathTemplate', (operation) => {
  const allowedCallers = ACCESS_TABLE[operation.operationId] ?? [];
  const refusedCallers = CALLERS.filter((callerName) => !allowedCallers.includes(callerName));
  const isReadOnly = operation.method === 'GET' || refusedCallers.length === 0;

  it.each(allowedCallers)('admits %s', async (callerName) => {
    const scenario = isReadOnly
      ? sharedScenarios[callerName]
      : await createScenario(server, callerName);
    const { status, body } = await sendValidRequest(operation, scenario);
    expect(status, JSON.stringify(body)).toBeOneOf([200, 201, 204]);
  });

  for (const callerName of refusedCallers) {
    it(`refuses ${callerName}`, async () => {
      const { status } = await sendValidRequest(operation, sharedScenarios[callerName]);
      expect(status).toBe(getRefusalStatus(callerName, allowedCallers));
    });
  }
});
