import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ACCESS_TABLE } from '../support/operations/accessTable.ts';
import { OPERATIONS, sendOperation } from '../support/operations/operations.ts';
import { createScenario } from '../support/operations/scenario.ts';
import { buildValidRequest } from '../support/operations/validRequests.ts';
import { setUpTestServer } from '../support/testServer.ts';

const WRITE_OPERATIONS = OPERATIONS.filter(({ method }) => method !== 'GET');

const server = setUpTestServer();

function sendAsAdmittedCaller(operation, scenario) {
  const { manager, driver, desk, gateway } = scenario;
  const callers = { manager, driver, desk, ingestKey: gateway };
  const caller = callers[ACCESS_TABLE[operation.operationId].find((name) => name in callers)];
  const request = buildValidRequest(operation.operationId, { ...scenario, caller });
  return sendOperation(caller, operation, request);
}

// A deadlock, or a row that another request has just deleted, would surface as a 500.
it('answers no write with a 5xx when all of them run at once on one company', async () => {
  const orderArbitrary = fc.shuffledSubarray(WRITE_OPERATIONS, {
    minLength: WRITE_OPERATIONS.length,
  });
  const property = fc.asyncProperty(orderArbitrary, async (operations) => {
    const scenario = await createScenario(server);
    const responses = await Promise.all(
      operations.map((operation) => sendAsAdmittedCaller(operation, scenario)),
    );
    const failedOperations = operations.filter((_, index) => responses[index].status >= 500);
    expect(failedOperations.map(({ operationId }) => operationId)).toEqual([]);
  });
  await fc.assert(property, { seed: 20_270_310, numRuns: 5, endOnFailure: true });
});
