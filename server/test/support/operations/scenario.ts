import { expect } from 'vitest';
import { generateSecret } from '../../../src/lib/secrets.ts';
import { createCompany, createDeskUser, createUser, generateCode } from '../factories.ts';
import { createImage, createPhotoForm } from '../photos.ts';
import { createTank } from '../tanks.ts';
import type { TestServer } from '../testServer.ts';
import type { CallerName } from './accessTable.ts';

export const PHOTO = await createImage().jpeg().toBuffer();

export async function requireSuccess(responsePromise) {
  const response = await responsePromise;
  expect(response.status, JSON.stringify(response.body)).toBeLessThan(300);
  return response.body;
}

async function createDispatchRecords(server: TestServer, company, driver, marker: string) {
  const { manager } = company;
  const vehicle = await company.createVehicle({ driverId: driver.id, plate: `${marker} 1` });
  const idleVehicle = await company.createVehicle({ plate: `${marker} 2`, trackerId: marker });
  const task = await company.createTask({ grade: marker });
  const trip = await company.createTrip(task, vehicle);
  const deliveredTrip = await company.createTrip(await company.createTask(), vehicle, {
    status: 'returned',
    unloadedAt: server.now,
  });
  const cancelledTrip = await company.createTrip(task, vehicle, {
    status: 'cancelled',
    cancelledAt: server.now,
    refusedUnloadedAt: server.now,
  });
  await company.createLivePosition(idleVehicle);
  const { signaturePhotoUrl } = await requireSuccess(
    manager.post(`/trips/${trip.id}/signature`, createPhotoForm(PHOTO)),
  );
  const signature = { id: signaturePhotoUrl.split('/').at(-1) };
  return { vehicle, idleVehicle, task, trip, deliveredTrip, cancelledTrip, signature };
}

async function createTankRecords(server: TestServer, company, marker: string) {
  const { manager } = company;
  const key = await requireSuccess(manager.post('/company/ingest-keys', { name: marker }));
  const gateway = server.createClient(key.ingestKey);
  const tank = await createTank(server, company, { code: marker, sensorId: marker });
  const readings = [{ sensorId: marker, at: server.now, rawT: 2 }];
  await requireSuccess(gateway.post('/ingest/tank-readings', { readings }));
  const refill = await requireSuccess(manager.post(`/tanks/${tank.id}/refills`, { addedT: 5 }));
  return { key, gateway, tank, refill };
}

/** A resolved conversation with a top-up order, and a photo message that attaches `vehicle`. */
async function createServiceRecords(company, desk, author, vehicle, marker: string) {
  const query = `?companyId=${company.id}`;
  await requireSuccess(desk.patch(`/desk/companies/${company.id}`, { packagePrice: 25 }));
  const order = await requireSuccess(
    company.manager.post('/topups', { vehicleId: vehicle.id, months: 1 }),
  );
  const reference = { type: 'vehicle', id: vehicle.id };
  await requireSuccess(company.manager.post('/service/messages', { reference }));
  const message = await requireSuccess(
    author.post(`/service/messages${query}`, createPhotoForm(PHOTO, { text: marker })),
  );
  const conversation = await requireSuccess(desk.post(`/service/conversation/resolve${query}`));
  const savedReply = await requireSuccess(
    desk.post('/desk/saved-replies', { shortcut: generateCode('reply'), text: 'Hello' }),
  );
  return { order, message, savedReply, resolution: { id: conversation.unratedResolutionId } };
}

/**
 * A company with a record of every kind, whose texts contain `marker`. If `caller` is a driver, the
 * trips are theirs; if they can chat, `message` is.
 */
export async function createScenario(
  server: TestServer,
  callerName: CallerName = 'manager',
  existingCompany?,
) {
  const marker = generateCode('m');
  const company = existingCompany ?? (await createCompany(server, { name: marker }));
  const { manager, dispatcher, plant, project } = company;
  const driver = await company.createDriver({
    name: marker,
    tankPermission: callerName === 'tankDriver',
  });
  const desk = await createDeskUser(server);
  const pendingManager = await createUser(server, { role: 'manager', tankPermission: true });
  const author = { dispatcher, desk }[callerName] ?? manager;

  const dispatchRecords = await createDispatchRecords(server, company, driver, marker);
  const { gateway, ...tankRecords } = await createTankRecords(server, company, marker);
  const records = {
    company,
    manager,
    dispatcher,
    driver,
    idleDriver: dispatchRecords.idleVehicle.driver,
    plant,
    project,
    ...dispatchRecords,
    ...tankRecords,
    ...(await createServiceRecords(company, desk, author, dispatchRecords.vehicle, marker)),
  };

  const caller = {
    anonymous: server.createClient(),
    ingestKey: gateway,
    manager,
    dispatcher,
    driver,
    tankDriver: driver,
    pendingManager,
    desk,
  }[callerName];
  const installationToken = generateSecret();
  if ('id' in caller) {
    await requireSuccess(caller.put('/notifications/installation', { installationToken }));
  }
  const traces = [marker, ...Object.values(records).map(({ id }) => id)];

  return {
    ...records,
    marker,
    caller,
    desk,
    otherDesk: await createDeskUser(server),
    pendingManager,
    gateway,
    installationToken,
    at: server.now.toISOString(),
    /** Returns the marker and the record ids that occur in `value`. */
    findTraces(value: unknown) {
      const text = typeof value === 'string' ? value : JSON.stringify(value);
      return traces.filter((trace) => text.includes(trace));
    },
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
