import { describe, expect, it } from 'vitest';
import { openSocket, subscribeToEvents } from '../support/eventSocket.ts';
import { createCompany, createDeskUser, PASSWORD } from '../support/factories.ts';
import { ACCESS_TABLE } from '../support/operations/accessTable.ts';
import { OPERATIONS, sendOperation } from '../support/operations/operations.ts';
import { createScenario, requireSuccess } from '../support/operations/scenario.ts';
import { buildValidRequest, NEW_PASSWORD } from '../support/operations/validRequests.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

const WRITE_OPERATIONS = OPERATIONS.filter(({ method }) => method !== 'GET');

/** The topics that an account may receive when it is neither the author nor the subject of a write. */
const BYSTANDER_TOPICS = {
  otherCompanyManager: [],
  otherCompanyDriver: [],
  pendingManager: [],
  driver: ['company'],
  tankDriver: ['company', 'tanks', 'notifications'],
  desk: ['chat', 'typing', 'topups', 'desk', 'notifications'],
};

async function subscribeBystanders({ company }, otherCompany) {
  const users = {
    otherCompanyManager: otherCompany.manager,
    otherCompanyDriver: await otherCompany.createDriver({ tankPermission: true }),
    pendingManager: await otherCompany.createUser({ role: 'manager', companyId: null }),
    driver: await company.createDriver(),
    tankDriver: await company.createDriver({ tankPermission: true }),
    desk: await createDeskUser(server),
  };
  return Promise.all(
    Object.entries(users).map(async ([name, user]) => ({
      name,
      socket: await subscribeToEvents(server, user),
    })),
  );
}

it.each(WRITE_OPERATIONS)(
  '$method $pathTemplate sends bystanders only their topics',
  async (operation) => {
    const scenario = await createScenario(server, ACCESS_TABLE[operation.operationId][0]);
    const bystanders = await subscribeBystanders(scenario, await createCompany(server));

    const request = buildValidRequest(operation.operationId, scenario);
    await requireSuccess(sendOperation(scenario.caller, operation, request));

    for (const { name, socket } of bystanders) {
      const events = await socket.drainEvents();
      const unexpectedEvents = events.filter(
        ({ topic }) => !BYSTANDER_TOPICS[name].includes(topic),
      );
      expect(unexpectedEvents, name).toEqual([]);
    }
  },
);

it('sends a trip’s driver its id and none of its data', async () => {
  const { manager, driver, trip } = await createScenario(server);
  const socket = await subscribeToEvents(server, driver);
  await manager.post(`/trips/${trip.id}/stages`, { status: 'loaded' });
  expect(await socket.drainEvents()).toEqual([{ topic: 'trips', id: trip.id }]);
});

it('stops sending office events to a dispatcher who becomes a driver', async () => {
  const { manager, dispatcher } = await createCompany(server);
  const socket = await subscribeToEvents(server, dispatcher);
  await manager.patch(`/users/${dispatcher.id}`, { role: 'driver' });
  await socket.drainEvents();
  await requireSuccess(manager.post('/service/typing'));
  expect(await socket.drainEvents()).toEqual([]);
});

it('closes a socket that presents an ingest key', async () => {
  const { token } = await (await createCompany(server)).createIngestClient();
  expect(await (await openSocket(server, JSON.stringify({ token }))).closeCode).toBe(4401);
});

describe('the socket of a revoked token closes', () => {
  it.each([
    ['updateUser', 'dispatcher'],
    ['resetUserPassword', 'dispatcher'],
    ['resetManagerPassword', 'manager'],
    ['updateDeskAccount', 'otherDesk'],
    ['resetDeskAccountPassword', 'otherDesk'],
  ])('after %s', async (operationId, subjectName) => {
    const operation = OPERATIONS.find((candidate) => candidate.operationId === operationId)!;
    const scenario = await createScenario(server, ACCESS_TABLE[operationId][0]);
    const socket = await subscribeToEvents(server, scenario[subjectName]);
    await sendOperation(scenario.caller, operation, buildValidRequest(operationId, scenario));
    expect(await socket.closeCode).toBe(4401);
  });

  it('after a password change on another device', async () => {
    const { manager } = await createCompany(server);
    const credentials = { identifier: manager.username, password: PASSWORD };
    const { token } = await requireSuccess(server.createClient().post('/auth/login', credentials));
    const socket = await subscribeToEvents(server, { ...manager, token });
    await manager.put('/profile/password', {
      currentPassword: PASSWORD,
      newPassword: NEW_PASSWORD,
    });
    expect(await socket.closeCode).toBe(4401);
  });
});
