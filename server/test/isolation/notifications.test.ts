import { expect, it } from 'vitest';
import { createCompany, createDeskUser } from '../support/factories.ts';
import { createScenario, requireSuccess } from '../support/operations/scenario.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function listTypes(user) {
  const { items } = await requireSuccess(user.get('/notifications'));
  return [...new Set(items.map(({ type }) => type))].sort();
}

async function listUndelivered(user, installationToken: string) {
  const url = `/notifications/undelivered?installationToken=${installationToken}`;
  return (await requireSuccess(user.get(url))).items;
}

function sendReply({ desk, company }) {
  return requireSuccess(desk.post(`/service/messages?companyId=${company.id}`, { text: 'Hello' }));
}

it('notifies each account only of its own subjects', async () => {
  const otherCompany = await createCompany(server);
  const otherOperator = await otherCompany.createDriver({ tankPermission: true });
  // Creating it raises a tank alarm, submits a top-up order and writes to the desk.
  const scenario = await createScenario(server);
  const { manager, dispatcher, desk, task, idleVehicle, order } = scenario;
  const trip = await requireSuccess(
    manager.post('/trips', { taskId: task.id, vehicleId: idleVehicle.id, loadM3: 4 }),
  );
  await manager.post(`/trips/${trip.id}/cancel`, { reason: 'Breakdown' });
  await desk.post(`/topups/${order.id}/confirm-payment`);
  await sendReply(scenario);

  expect({
    manager: await listTypes(manager),
    dispatcher: await listTypes(dispatcher),
    tripDriver: await listTypes(scenario.idleDriver),
    otherDriver: await listTypes(scenario.driver),
    desk: await listTypes(desk),
    pendingManager: await listTypes(scenario.pendingManager),
    otherCompanyManager: await listTypes(otherCompany.manager),
    otherCompanyOperator: await listTypes(otherOperator),
  }).toEqual({
    manager: ['service_message', 'tank_alarm', 'topup_decided'],
    dispatcher: ['service_message'],
    tripDriver: ['trip_assigned', 'trip_cancelled'],
    otherDriver: [],
    desk: ['service_message', 'topup_submitted'],
    pendingManager: [],
    otherCompanyManager: [],
    otherCompanyOperator: [],
  });
});

it('refuses another account’s installation token', async () => {
  const { installationToken } = await createScenario(server);
  const url = `/notifications/undelivered?installationToken=${installationToken}`;
  expect((await (await createDeskUser(server)).get(url)).status).toBe(404);
});

it('keeps a delivery pending when another account acknowledges it under the same token', async () => {
  const scenario = await createScenario(server);
  const { manager, installationToken } = scenario;
  await sendReply(scenario);
  const [notification] = await listUndelivered(manager, installationToken);

  const { manager: otherManager } = await createCompany(server);
  await otherManager.put('/notifications/installation', { installationToken });
  await requireSuccess(
    otherManager.post('/notifications/deliveries', {
      installationToken,
      notificationIds: [notification.id],
    }),
  );

  expect(await listUndelivered(manager, installationToken)).toEqual([notification]);
});

it('withholds chat notifications from a dispatcher who has become a driver', async () => {
  const scenario = await createScenario(server, 'dispatcher');
  const { manager, dispatcher, installationToken } = scenario;
  await sendReply(scenario);
  await requireSuccess(manager.patch(`/users/${dispatcher.id}`, { role: 'driver' }));

  expect(await listTypes(dispatcher)).toEqual([]);
  expect(await listUndelivered(dispatcher, installationToken)).toEqual([]);
});
