import { subSeconds } from 'date-fns';
import { beforeAll, expect, it } from 'vitest';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
let company;

beforeAll(async () => {
  company = await createCompany(server);
  const { createVehicle, createLivePosition } = company;
  await createLivePosition(await createVehicle({ plate: 'A-ONLINE', trackerId: '8641' }), {
    at: subSeconds(server.now, 300),
  });
  await createLivePosition(await createVehicle({ plate: 'B-OFFLINE' }), {
    at: subSeconds(server.now, 301),
  });
  await createVehicle({ plate: 'C-14-DAYS', serviceExpiry: '2027-03-24' });
  const driver = await company.createDriver({ name: 'Ana Ruiz' });
  await createVehicle({ plate: 'D-15-DAYS', serviceExpiry: '2027-03-25', driverId: driver.id });
  await createVehicle({ plate: 'E-INACTIVE', active: false, serviceExpiry: '2020-01-01' });
  await company.createTrip(await company.createTask(), await createVehicle({ plate: 'F-TRIP' }));
  await (await createCompany(server)).createVehicle();
});

async function listVehicles(query: string) {
  return (await company.dispatcher.get(`/vehicles?${query}`)).body;
}

it('counts the company’s vehicles in every group', async () => {
  expect((await listVehicles('group=offline')).counts).toEqual({
    all: 6,
    active: 5,
    on_trip: 1,
    offline: 1,
    expiring: 1,
    inactive: 1,
  });
});

it.each([
  ['on_trip', { plate: 'F-TRIP', status: 'loading' }],
  ['offline', { plate: 'B-OFFLINE', status: 'offline' }],
  ['expiring', { plate: 'C-14-DAYS', isServiceExpiring: true }],
  ['inactive', { plate: 'E-INACTIVE', status: 'inactive' }],
])('lists group=%s', async (group, expected) => {
  expect((await listVehicles(`group=${group}`)).items).toMatchObject([expected]);
});

it.each([
  ['f-tr', 'F-TRIP'],
  ['8641', 'A-ONLINE'],
  ['ruiz', 'D-15-DAYS'],
  ['８６４１', 'A-ONLINE'],
])('lists and counts the matches of search=%s', async (search, plate) => {
  expect(await listVehicles(`search=${search}`)).toMatchObject({
    items: [{ plate }],
    counts: { all: 1 },
  });
});

it('pages in plate order', async () => {
  const { nextCursor } = await listVehicles('limit=5');
  expect(await listVehicles(`limit=5&cursor=${nextCursor}`)).toMatchObject({
    items: [{ plate: 'F-TRIP' }],
    nextCursor: null,
  });
});
