import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { notifications } from '../../src/db/schema/notifications.ts';
import { subscribeToEvents } from '../support/eventSocket.ts';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createDispatchFixture } from './dispatchFixture.ts';

const server = setUpTestServer();

function listNotifications(user) {
  return server.db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, user.id))
    .orderBy(notifications.insertionOrder);
}

describe('assigning a trip', () => {
  it('gives it to the vehicle’s driver', async () => {
    const { requestTrip, driver } = await createDispatchFixture(server);
    expect(await requestTrip()).toMatchObject({
      status: 201,
      body: { status: 'assigned', driverId: driver.id, nextStage: 'loaded', seenAt: null },
    });
  });

  it('notifies the driver', async () => {
    const { startTrip, driver } = await createDispatchFixture(server);
    const trip = await startTrip();
    expect(await listNotifications(driver)).toMatchObject([
      {
        type: 'trip_assigned',
        subjectId: trip.id,
        body: 'Load 12 m³ of C30 at Main Plant for Main Project.',
      },
    ]);
  });

  it('sends the event to the office and the trip’s driver only', async () => {
    const { company, startTrip, driver } = await createDispatchFixture(server);
    const sockets = await Promise.all(
      [company.manager, driver, await company.createDriver()].map((user) =>
        subscribeToEvents(server, user),
      ),
    );
    await startTrip();
    const eventLists = await Promise.all(sockets.map((socket) => socket.drainEvents()));
    expect(eventLists.map((events) => events.some(({ topic }) => topic === 'trips'))).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('returns the same trip for a repeated id', async () => {
    const { requestTrip } = await createDispatchFixture(server);
    const id = randomUUID();
    const responses = await Promise.all([requestTrip({ id }), requestTrip({ id })]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
  });

  it('refuses a load above the capacity, before checking availability', async () => {
    const { startTrip, requestTrip } = await createDispatchFixture(server);
    await startTrip();
    expect((await requestTrip({ loadM3: 14 })).body).toMatchObject({
      code: 'capacity_exceeded',
      message: 'This truck holds 12 m³. Reduce the load or pick a larger truck.',
    });
  });

  it.each([
    ['inactive', { active: false }],
    ['expired', { serviceExpiry: '2027-03-09' }],
    ['driverless', { driverId: null }],
  ])('refuses a vehicle that is %s', async (_label, values) => {
    const { company, requestTrip } = await createDispatchFixture(server);
    const vehicle = await company.createVehicle(values);
    expect((await requestTrip({ vehicleId: vehicle.id })).body.code).toBe('vehicle_unavailable');
  });

  it('refuses an offline vehicle', async () => {
    const { company, vehicle, requestTrip } = await createDispatchFixture(server);
    await company.createLivePosition(vehicle, { at: subMinutes(server.now, 6) });
    expect((await requestTrip()).body.message).toContain('is offline');
  });

  it('accepts a vehicle on its expiry day', async () => {
    const { company, requestTrip } = await createDispatchFixture(server);
    const vehicle = await company.createVehicle({ serviceExpiry: '2027-03-10' });
    expect((await requestTrip({ vehicleId: vehicle.id })).status).toBe(201);
  });

  it.each(['completed', 'cancelled'])('refuses a %s task', async (status) => {
    const { requestTrip } = await createDispatchFixture(server, { status });
    expect((await requestTrip()).body.code).toBe('task_closed');
  });

  it('refuses another company’s vehicle', async () => {
    const { requestTrip } = await createDispatchFixture(server);
    const foreignVehicle = await (await createCompany(server)).createVehicle();
    expect((await requestTrip({ vehicleId: foreignVehicle.id })).status).toBe(404);
  });

  it('gives one trip and one refusal when two tasks take a vehicle at once', async () => {
    const { company, requestTrip } = await createDispatchFixture(server);
    const otherTask = await company.createTask();
    const responses = await Promise.all([requestTrip(), requestTrip({ taskId: otherTask.id })]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(responses.map(({ body }) => body.code)).toContain('vehicle_unavailable');
  });
});

describe('the overrun allowance on 20 m³', () => {
  async function requestSecondTrip(values) {
    const { startTripOnNewVehicle, requestTrip } = await createDispatchFixture(server);
    await startTripOnNewVehicle();
    return requestTrip(values);
  }

  it('passes 22.0 m³', async () => {
    expect((await requestSecondTrip({ loadM3: 10 })).status).toBe(201);
  });

  it('asks about 22.1 m³, with the figures', async () => {
    expect((await requestSecondTrip({ loadM3: 10.1 })).body).toMatchObject({
      code: 'overrun_confirmation_required',
      message: 'This load brings the task to 22.1 m³, which is 2.1 m³ more than the 20 m³ ordered.',
    });
  });

  it('passes a confirmed overrun', async () => {
    expect((await requestSecondTrip({ loadM3: 12, confirmOverrun: true })).status).toBe(201);
  });

  it('holds for concurrent trips', async () => {
    const { company, requestTrip } = await createDispatchFixture(server);
    const otherVehicle = await company.createVehicle();
    const responses = await Promise.all([
      requestTrip(),
      requestTrip({ vehicleId: otherVehicle.id }),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});

describe('changing the load', () => {
  it('marks the trip as not seen again', async () => {
    const { dispatcher, driver, startTrip } = await createDispatchFixture(server);
    const trip = await startTrip();
    await driver.post(`/trips/${trip.id}/seen`);
    expect((await dispatcher.patch(`/trips/${trip.id}`, { loadM3: 9.5 })).body).toMatchObject({
      loadM3: 9.5,
      seenAt: null,
    });
  });

  it.each([
    [12.1, 'capacity_exceeded'],
    [11.1, 'overrun_confirmation_required'],
  ])('refuses %d m³ with %s', async (loadM3, expectedCode) => {
    const { dispatcher, startTrip } = await createDispatchFixture(server, { orderedM3: 10 });
    const trip = await startTrip({ loadM3: 10 });
    expect((await dispatcher.patch(`/trips/${trip.id}`, { loadM3 })).body.code).toBe(expectedCode);
  });

  it('is refused after Loaded', async () => {
    const { dispatcher, startTrip } = await createDispatchFixture(server);
    const trip = await startTrip({}, 'loaded');
    expect((await dispatcher.patch(`/trips/${trip.id}`, { loadM3: 8 })).body.code).toBe(
      'load_fixed',
    );
  });
});

describe('cancelling a trip', () => {
  it('removes its load from the task', async () => {
    const { startTrip, cancelTrip, getTask } = await createDispatchFixture(server);
    await cancelTrip(await startTrip({}, 'unloading'));
    expect(await getTask()).toMatchObject({ producedM3: 0, toSendM3: 20 });
  });

  it('tells the driver the reason once, however often it is sent', async () => {
    const { startTrip, cancelTrip, driver } = await createDispatchFixture(server);
    const trip = await startTrip();
    await cancelTrip(trip);
    await cancelTrip(trip);
    expect((await listNotifications(driver)).slice(1)).toMatchObject([
      { type: 'trip_cancelled', body: 'Main Project: Pump broke down' },
    ]);
  });

  it('keeps the queue position of a vehicle that was not loaded', async () => {
    const { startTrip, cancelTrip, vehicle, getVehicle } = await createDispatchFixture(server);
    server.advanceClock({ minutes: 10 });
    await cancelTrip(await startTrip());
    expect(await getVehicle()).toMatchObject({
      status: 'idle',
      waitingSince: vehicle.waitingSince.toISOString(),
    });
  });

  it('takes the vehicle out of service on request', async () => {
    const { startTrip, cancelTrip, getVehicle } = await createDispatchFixture(server);
    await cancelTrip(await startTrip(), { deactivateVehicle: true });
    expect((await getVehicle()).status).toBe('inactive');
  });

  it('is refused after Unloaded', async () => {
    const { startTrip, cancelTrip } = await createDispatchFixture(server);
    expect((await cancelTrip(await startTrip({}, 'unloaded'))).body.code).toBe('trip_delivered');
  });
});
