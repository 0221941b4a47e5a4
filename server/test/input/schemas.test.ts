import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ACCESS_TABLE } from '../support/operations/accessTable.ts';
import { OPERATIONS, replaceField, sendOperation } from '../support/operations/operations.ts';
import { createScenario } from '../support/operations/scenario.ts';
import { buildValidRequest } from '../support/operations/validRequests.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createValueArbitrary } from './arbitraries.ts';

const SEED = 20_270_310;
const RUNS_PER_FIELD = 8;

const server = setUpTestServer();

it.each(OPERATIONS.filter(({ fields }) => fields.length > 0))(
  '$method $pathTemplate answers no input with a 5xx',
  async (operation) => {
    const { operationId, fields } = operation;
    const scenario = await createScenario(server, ACCESS_TABLE[operationId][0]);
    const changeArbitrary = fc.oneof(
      ...fields.map((field) => fc.tuple(fc.constant(field.location), createValueArbitrary(field))),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.array(changeArbitrary, { minLength: 1, maxLength: 2 }),
        async (changes) => {
          server.logLines = [];
          // Starting from a valid request gets most runs past validation and into the database.
          const request = changes.reduce(
            (changedRequest, [location, value]) => replaceField(changedRequest, location, value),
            buildValidRequest(operationId, scenario),
          );
          const { status } = await sendOperation(scenario.caller, operation, request);
          expect(status, server.logLines.join()).toBeLessThan(500);
        },
      ),
      { seed: SEED, numRuns: RUNS_PER_FIELD * fields.length },
    );
  },
);

// Without a limit, 1 MB of invalid items takes seconds and a gigabyte to describe.
it('limits the length of every list in a request', () => {
  const unlimitedLists = OPERATIONS.flatMap(({ operationId, fields }) =>
    fields
      .filter(({ schema }) => schema.type === 'array' && schema.maxItems === undefined)
      .map(({ location }) => `${operationId} ${location}`),
  );
  expect(unlimitedLists).toEqual([]);
});
