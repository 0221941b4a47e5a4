import { subMinutes } from 'date-fns';
import { expect, it } from 'vitest';
import { createCompany, createDeskUser } from '../support/factories.ts';
import { setUpTank } from '../support/tanks.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function getHome(company) {
  return (await company.manager.get('/home')).body;
}

it('is zero for a new company, whatever other companies have', async () => {
  const otherCompany = await createCompany(server);
  await otherCompany.createTrip(
    await otherCompany.createTask(),
    await otherCompany.createVehicle(),
  );
  expect(await getHome(await createCompany(server))).toMatchObject({
    tasks: { taskCount: 0, plannedM3: 0, activeM3: 0, doneM3: 0 },
    vehicleCounts: { onTrip: 0, waiting: 0 },
    tankAlarmCount: 0,
    unreadReplyCount: 0,
    setup: { hasDriver: false, hasVehicle: false, hasTask: false },
  });
});

it('dates the day in the company’s time zone', async () => {
  const company = await createCompany(server, { timeZone: 'Pacific/Honolulu' });
  expect((await getHome(company)).date).toBe('2027-03-09');
});

it('sums today’s volumes by task status', async () => {
  const company = await createCompany(server);
  await company.createTask({ orderedM3: 10.1 });
  await company.createTask({ orderedM3: 20, status: 'active' });
  await company.createTask({ orderedM3: 40, status: 'cancelled' });
  const completedTask = await company.createTask({ orderedM3: 8, status: 'completed' });
  await company.createTrip(completedTask, await company.createVehicle(), {
    status: 'returned',
    returnedAt: server.now,
  });
  expect((await getHome(company)).tasks).toMatchObject({
    plannedM3: 10.1,
    activeM3: 20,
    doneM3: 8,
  });
});

it('counts active vehicles as on a trip or waiting', async () => {
  const company = await createCompany(server);
  await company.createTrip(await company.createTask(), await company.createVehicle());
  await company.createVehicle();
  await company.createVehicle({ active: false });
  expect((await getHome(company)).vehicleCounts).toMatchObject({ onTrip: 1, waiting: 1 });
});

it('counts a vehicle without a position as neither online nor offline', async () => {
  const company = await createCompany(server);
  await company.createVehicle();
  await company.createLivePosition(await company.createVehicle());
  await company.createLivePosition(await company.createVehicle(), {
    at: subMinutes(server.now, 6),
  });
  expect((await getHome(company)).vehicleCounts).toMatchObject({
    online: 1,
    offline: 1,
    unlocated: 1,
  });
});

it('counts an offline vehicle where the board shows it', async () => {
  const company = await createCompany(server);
  const vehicles = [await company.createVehicle(), await company.createVehicle()];
  await company.createTrip(await company.createTask(), vehicles[0]);
  for (const vehicle of vehicles) {
    await company.createLivePosition(vehicle, { at: subMinutes(server.now, 6) });
  }
  expect((await getHome(company)).vehicleCounts).toMatchObject({
    onTrip: 1,
    waiting: 1,
    waitingOffline: 1,
    offline: 2,
  });
});

it('counts vehicles whose service ends within 14 days', async () => {
  const company = await createCompany(server);
  await company.createVehicle({ serviceExpiry: '2027-03-24' });
  await company.createVehicle({ serviceExpiry: '2027-03-25' });
  expect((await getHome(company)).vehicleCounts.expiring).toBe(1);
});

it('counts tank alarms', async () => {
  const { company, sendLevels } = await setUpTank(server);
  await sendLevels(4);
  expect((await getHome(company)).tankAlarmCount).toBe(1);
});

it('counts unread replies of the desk', async () => {
  const company = await createCompany(server);
  const deskUser = await createDeskUser(server);
  await deskUser.post(`/service/messages?companyId=${company.id}`, { text: 'Hello' });
  expect((await getHome(company)).unreadReplyCount).toBe(1);
});

it('reports which setup steps are done', async () => {
  const company = await createCompany(server);
  await company.createDriver();
  await company.createTask();
  expect((await getHome(company)).setup).toEqual({
    hasDriver: true,
    hasVehicle: false,
    hasTask: true,
  });
});
