import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createCompany, PLANT_COORDINATES, SITE_COORDINATES } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

const STATUS_ORDER = [
  'assigned',
  'loaded',
  'departed',
  'arrived',
  'unloading',
  'unloaded',
  'returned',
];
const VEHICLE_COUNT = 3;
const TASK_COUNT = 2;

const vehicleIndex = fc.nat(VEHICLE_COUNT - 1);
const taskIndex = fc.nat(TASK_COUNT - 1);
const ageSeconds = fc.integer({ min: -60, max: 90 });
const commandArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('assign'),
      vehicleIndex,
      taskIndex,
      loadTenths: fc.integer({ min: 1, max: 130 }),
    }),
  },
  {
    weight: 8,
    arbitrary: fc.record({
      type: fc.constant('stage'),
      vehicleIndex,
      ageSeconds,
      status: fc.constantFrom(...STATUS_ORDER.slice(1)),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('fix'),
      vehicleIndex,
      ageSeconds,
      coordinates: fc.constantFrom(PLANT_COORDINATES, SITE_COORDINATES),
    }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('cancelTrip'), vehicleIndex }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('cancelTask'), taskIndex }) },
);
/** The commands of one step are sent concurrently. */
const stepsArbitrary = fc.array(fc.array(commandArbitrary, { minLength: 1, maxLength: 4 }), {
  minLength: 10,
  maxLength: 20,
});

async function createScenario() {
  const company = await createCompany(server);
  const { dispatcher } = company;
  const gateway = await company.createIngestClient();
  const tasks = await Promise.all(Array.from({ length: TASK_COUNT }, () => company.createTask()));
  const vehicles = await Promise.all(
    Array.from({ length: VEHICLE_COUNT }, (_, index) =>
      company.createVehicle({ trackerId: `unit-${index}` }),
    ),
  );

  function sendCommand(command, trips) {
    const vehicle = vehicles[command.vehicleIndex ?? 0];
    const taskId = tasks[command.taskIndex ?? 0].id;
    const trip = trips.find(({ vehicleId }) => vehicleId === vehicle.id);
    const at = new Date(server.now.getTime() - (command.ageSeconds ?? 0) * 1000);
    switch (command.type) {
      case 'assign':
        return dispatcher.post('/trips', {
          taskId,
          vehicleId: vehicle.id,
          loadM3: command.loadTenths / 10,
        });
      case 'stage':
        return (
          trip && vehicle.driver.post(`/trips/${trip.id}/stages`, { status: command.status, at })
        );
      case 'fix':
        return gateway.post('/ingest/positions', {
          positions: [{ trackerId: vehicle.trackerId, at, ...command.coordinates }],
        });
      case 'cancelTrip':
        return trip && dispatcher.post(`/trips/${trip.id}/cancel`, { reason: 'Test' });
      default:
        return dispatcher.post(`/tasks/${taskId}/cancel`);
    }
  }

  return { sendCommand, listItems: async (url: string) => (await dispatcher.get(url)).body.items };
}

function expectOneOpenTripEach(trips) {
  const openTrips = trips.filter(({ status }) => status !== 'returned' && status !== 'cancelled');
  expect(new Set(openTrips.map((trip) => trip.vehicleId)).size).toBe(openTrips.length);
  expect(new Set(openTrips.map((trip) => trip.driverId)).size).toBe(openTrips.length);
}

function expectForwardStages(trip, previousTrip) {
  const times = STATUS_ORDER.flatMap((status) => trip.stageTimes[status] ?? []);
  const timesUntilNow = [...times, server.now.toISOString()];
  expect(timesUntilNow).toEqual(timesUntilNow.toSorted());
  if (previousTrip === undefined) return;

  expect(trip.stageTimes).toMatchObject(previousTrip.stageTimes);
  const allowedStatuses = ['returned', 'cancelled'].includes(previousTrip.status)
    ? [previousTrip.status]
    : STATUS_ORDER.slice(STATUS_ORDER.indexOf(previousTrip.status));
  const wasCancellable = allowedStatuses.includes('unloading');
  expect(wasCancellable ? [...allowedStatuses, 'cancelled'] : allowedStatuses).toContain(
    trip.status,
  );
}

function expectTaskTotals(task, trips) {
  const sumLoadsFrom = (firstStatus: string) =>
    trips
      .filter((trip) => trip.taskId === task.id)
      .filter((trip) => STATUS_ORDER.indexOf(trip.status) >= STATUS_ORDER.indexOf(firstStatus))
      .reduce((tenths, trip) => tenths + Math.round(trip.loadM3 * 10), 0) / 10;
  expect(task).toMatchObject({
    producedM3: sumLoadsFrom('loaded'),
    deliveredM3: sumLoadsFrom('unloaded'),
  });
  expect(task.status === 'completed').toBe(task.deliveredM3 >= task.orderedM3);
  expect(sumLoadsFrom('assigned')).toBeLessThanOrEqual(task.status === 'cancelled' ? 0 : 22);
}

it('keeps its invariants under random, concurrent assignments, stages, cancellations and fixes', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { sendCommand, listItems } = await createScenario();
    let previousTrips = [];
    for (const commands of steps) {
      server.advanceClock({ seconds: 20 });
      const responses = await Promise.all(
        commands.map((command) => sendCommand(command, previousTrips)),
      );
      for (const response of responses.filter(Boolean))
        expect([200, 201, 409]).toContain(response.status);

      const trips = await listItems('/trips?limit=200');
      expectOneOpenTripEach(trips);
      for (const trip of trips)
        expectForwardStages(
          trip,
          previousTrips.find(({ id }) => id === trip.id),
        );
      for (const task of await listItems('/tasks')) expectTaskTotals(task, trips);
      previousTrips = trips;
    }
  });
  await fc.assert(property, { seed: 20270310, numRuns: 20, endOnFailure: true });
}, 120_000);
