import { beforeAll, describe, expect, it } from 'vitest';
import { readAllRows } from '../support/databaseRows.ts';
import { ACCESS_TABLE } from '../support/operations/accessTable.ts';
import {
  getField,
  OPERATIONS,
  replaceField,
  sendOperation,
} from '../support/operations/operations.ts';
import { createScenario, requireSuccess } from '../support/operations/scenario.ts';
import { buildValidRequest } from '../support/operations/validRequests.ts';
import { setUpTestServer } from '../support/testServer.ts';

const COMPANY_CALLERS = ['manager', 'driver', 'tankDriver', 'ingestKey'] as const;
/** These ids have their own tests: a client-generated id below, the others in notifications.test.ts. */
const NON_REFERENCE_LOCATIONS = ['body.id', 'body.notificationIds.0'];

const server = setUpTestServer();
const sharedScenarios = {};
let otherCompany;

beforeAll(async () => {
  otherCompany = await createScenario(server);
  for (const callerName of COMPANY_CALLERS) {
    sharedScenarios[callerName] = await createScenario(server, callerName);
  }
});

async function readOtherCompanyRows() {
  return (await readAllRows(server)).filter((row) => otherCompany.findTraces(row).length > 0);
}

function listCompanyCallers({ operationId }) {
  return COMPANY_CALLERS.filter((callerName) => ACCESS_TABLE[operationId].includes(callerName));
}

function listReferenceLocations({ fields }) {
  return fields
    .filter(({ schema }) => schema.format === 'uuid')
    .map(({ location }) => location)
    .filter((location) => !NON_REFERENCE_LOCATIONS.includes(location));
}

const COMPANY_OPERATIONS = OPERATIONS.filter((operation) => listCompanyCallers(operation).length);

describe.each(COMPANY_OPERATIONS)('$method $pathTemplate', (operation) => {
  const { operationId } = operation;
  const callerNames = listCompanyCallers(operation);
  const locations = listReferenceLocations(operation);

  it('neither returns nor changes another company’s data', async () => {
    const isRead = operation.method === 'GET';
    const scenario = isRead
      ? sharedScenarios[callerNames[0]]
      : await createScenario(server, callerNames[0]);
    const request = buildValidRequest(operationId, scenario);
    const expectedRows = await readOtherCompanyRows();

    const body = await requireSuccess(sendOperation(scenario.caller, operation, request));

    expect(otherCompany.findTraces(body)).toEqual([]);
    expect(await readOtherCompanyRows()).toEqual(expectedRows);
  });

  // Each id alone, and then all together, which is a consistent request of the other company.
  const locationSets = locations.map((location) => [location]);
  if (locations.length > 1) locationSets.push(locations);

  for (const callerName of callerNames) {
    for (const locationSet of locationSets) {
      it(`answers ${callerName} with 404 for a foreign ${locationSet.join(' and ')}`, async () => {
        const scenario = sharedScenarios[callerName];
        const foreignRequest = buildValidRequest(operationId, otherCompany);
        let request = buildValidRequest(operationId, scenario);
        for (const location of locationSet) {
          expect(otherCompany.findTraces(getField(foreignRequest, location) ?? '')).toHaveLength(1);
          request = replaceField(request, location, getField(foreignRequest, location));
        }
        const expectedRows = await readAllRows(server);

        const { status, body } = await sendOperation(scenario.caller, operation, request);

        expect([status, otherCompany.findTraces(body)]).toEqual([404, []]);
        expect(await readAllRows(server)).toEqual(expectedRows);
      });
    }
  }
});

const CREATE_OPERATIONS = COMPANY_OPERATIONS.filter(({ fields }) =>
  fields.some(({ location, schema }) => location === 'body.id' && schema.format === 'uuid'),
);

describe.each(CREATE_OPERATIONS)('$method $pathTemplate', (operation) => {
  const { operationId } = operation;
  const [callerName] = ACCESS_TABLE[operationId];

  it('refuses a client-generated id that another company has used', async () => {
    const owner = await createScenario(server, callerName);
    const { id } = await requireSuccess(
      sendOperation(owner.caller, operation, buildValidRequest(operationId, owner)),
    );
    const scenario = sharedScenarios.manager;
    const caller = callerName === 'pendingManager' ? scenario.pendingManager : scenario.caller;
    const request = replaceField(buildValidRequest(operationId, scenario), 'body.id', id);
    const expectedRows = await readAllRows(server);

    const response = await sendOperation(caller, operation, request);

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
    expect(await readAllRows(server)).toEqual(expectedRows);
  });
});

describe.each(OPERATIONS.filter(({ pathTemplate }) => pathTemplate.startsWith('/ingest/')))(
  '$method $pathTemplate',
  (operation) => {
    it('stores nothing for another company’s device', async () => {
      const { caller } = sharedScenarios.ingestKey;
      const request = buildValidRequest(operation.operationId, { ...otherCompany, caller });
      const expectedRows = await readAllRows(server);

      const { body } = await sendOperation(caller, operation, request);

      expect(body.code ?? body.discardedItems[0].reason).toMatch(/^(not_found|unknown_)/);
      expect(await readAllRows(server)).toEqual(expectedRows);
    });
  },
);

const LIST_OPERATIONS = COMPANY_OPERATIONS.filter(({ fields }) =>
  fields.some(({ location }) => location === 'query.search'),
);

it.each(LIST_OPERATIONS)('$pathTemplate finds nothing of another company', async (operation) => {
  const request = { query: { search: otherCompany.marker } };
  const body = await requireSuccess(
    sendOperation(sharedScenarios.manager.caller, operation, request),
  );
  // Counts and totals would reveal a match too.
  expect(JSON.stringify(body)).not.toMatch(/:[1-9]|"id"/);
});

it('answers every read, with its counts, the same after another company is added', async () => {
  const scenario = await createScenario(server);
  const reads = OPERATIONS.filter(
    ({ method, operationId }) => method === 'GET' && ACCESS_TABLE[operationId].includes('manager'),
  );
  async function readEverything() {
    const bodies = {};
    for (const read of reads) {
      const request = buildValidRequest(read.operationId, scenario);
      bodies[read.operationId] = await requireSuccess(
        sendOperation(scenario.caller, read, request),
      );
    }
    return bodies;
  }

  const expectedBodies = await readEverything();
  await createScenario(server);
  expect(await readEverything()).toEqual(expectedBodies);
});

it.each(['project', 'grade', 'tank'])('reports only its own row by %s', async (groupBy) => {
  const { manager } = await createScenario(server);
  const { body } = await manager.get(`/reports?groupBy=${groupBy}&from=2027-03-01&to=2027-03-31`);
  expect(body.items).toHaveLength(1);
});

it('ignores a companyId in the body of a create', async () => {
  const { manager, company } = sharedScenarios.manager;
  const plant = { name: 'East', lat: 1, lng: 1, companyId: otherCompany.company.id };
  expect((await manager.post('/plants', plant)).body.companyId).toBe(company.id);
});

it('does not let a driver raise their own role through the profile', async () => {
  const { driver } = sharedScenarios.driver;
  const { body } = await driver.patch('/profile', { role: 'manager', tankPermission: true });
  expect(body).toMatchObject({ role: 'driver', tankPermission: false });
});

describe.each(
  OPERATIONS.filter(
    ({ operationId, pathTemplate }) =>
      pathTemplate.startsWith('/trips/{id}') && ACCESS_TABLE[operationId].includes('driver'),
  ),
)('$method $pathTemplate', (operation) => {
  it('answers a driver with 404 for a colleague’s trip', async () => {
    const scenario = sharedScenarios.driver;
    const request = buildValidRequest(operation.operationId, scenario);
    expect((await sendOperation(scenario.idleDriver, operation, request)).status).toBe(404);
  });
});
