import { beforeAll, describe, expect, it } from 'vitest';
import { ACCESS_TABLE } from '../support/operations/accessTable.ts';
import { OPERATIONS, sendOperation } from '../support/operations/operations.ts';
import { createScenario, requireSuccess } from '../support/operations/scenario.ts';
import { buildValidRequest, NEW_PASSWORD } from '../support/operations/validRequests.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
let scenario;
let otherScenario;

beforeAll(async () => {
  scenario = await createScenario(server, 'desk');
  otherScenario = await createScenario(server, 'desk');
});

const DESK_READS = OPERATIONS.filter(
  ({ method, operationId }) => method === 'GET' && ACCESS_TABLE[operationId].includes('desk'),
);

it.each(DESK_READS)('$pathTemplate shows the desk nothing that is not attached', async (read) => {
  const request = buildValidRequest(read.operationId, scenario);
  const text = JSON.stringify(await requireSuccess(sendOperation(scenario.desk, read, request)));
  const { driver, plant, project, idleVehicle, task, trip, tank, key } = scenario;
  const operationalValues = [
    ...[driver, plant, project, idleVehicle, task, trip, tank, key].map(({ id }) => id),
    ...[plant.name, project.name, idleVehicle.plate, task.code, '"lat"'],
  ];
  expect(operationalValues.filter((value) => text.includes(value))).toEqual([]);
});

describe.each([
  ['vehicle', 'idleVehicle'],
  ['task', 'task'],
  ['tank', 'tank'],
])('a %s that the customer has not attached', (type, recordName) => {
  it('has no card for the desk', async () => {
    const { desk, company } = scenario;
    const url = `/service/records/${type}/${scenario[recordName].id}?companyId=${company.id}`;
    expect((await desk.get(url)).status).toBe(404);
  });

  it('cannot be attached by the desk', async () => {
    const { desk, company } = scenario;
    const body = { isPrivate: true, reference: { type, id: scenario[recordName].id } };
    expect((await desk.post(`/service/messages?companyId=${company.id}`, body)).status).toBe(404);
  });
});

it.each([
  ['quote', () => ({ replyToId: otherScenario.message.id })],
  ['record', () => ({ reference: { type: 'vehicle', id: otherScenario.vehicle.id } })],
])('does not carry a %s from one conversation into another', async (_label, getFields) => {
  const url = `/service/messages?companyId=${scenario.company.id}`;
  expect((await scenario.desk.post(url, { text: 'Hello', ...getFields() })).status).toBe(404);
});

it.each(['dispatcher', 'driver'])('does not let the desk reset a %s’s password', async (role) => {
  const url = `/desk/managers/${scenario[role].id}/password`;
  expect((await scenario.desk.put(url, { password: NEW_PASSWORD })).status).toBe(404);
});

it('does not let a manager reset a desk account’s password', async () => {
  const url = `/users/${scenario.desk.id}/password`;
  expect((await scenario.manager.put(url, { password: NEW_PASSWORD })).status).toBe(404);
});

it('does not let a manager grant the desk role', async () => {
  const { manager, dispatcher } = scenario;
  expect((await manager.patch(`/users/${dispatcher.id}`, { role: 'desk' })).status).toBe(400);
});

it('does not hand a conversation to a customer’s account', async () => {
  const url = `/service/conversation/assignee?companyId=${scenario.company.id}`;
  expect((await scenario.desk.put(url, { assigneeId: otherScenario.manager.id })).status).toBe(404);
});
