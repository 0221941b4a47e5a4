import { addDays, addMinutes, subMinutes } from 'date-fns';
import { describe, expect, it, vi } from 'vitest';
import { createCompany, SITE_COORDINATES } from '../support/factories.ts';
import { setUpTestServer, START_TIME } from '../support/testServer.ts';
import { createDispatchFixture, getTimeAfter } from './dispatchFixture.ts';

const server = setUpTestServer();

async function addTravelHistory({ company, vehicle }, travelMinutes: number[], ageDays = 1) {
  const departedAt = addDays(START_TIME, -ageDays);
  const task = await company.createTask({ status: 'completed', requiredAt: departedAt });
  for (const minutes of travelMinutes) {
    await company.createTrip(task, vehicle, {
      status: 'returned',
      departedAt,
      arrivedAt: addMinutes(departedAt, minutes),
    });
  }
}

describe('the board’s vehicles', () => {
  it('come first in, first out, without inactive ones', async () => {
    const company = await createCompany(server);
    await company.createVehicle({ plate: 'A' });
    await company.createVehicle({ plate: 'B', waitingSince: subMinutes(server.now, 5) });
    await company.createVehicle({ plate: 'C', active: false });
    const { body } = await company.dispatcher.get('/dispatch/board');
    expect(body.vehicles.map((vehicle) => vehicle.plate)).toEqual(['B', 'A']);
  });

  it('keep their work status while offline', async () => {
    const { company, vehicle, startTrip, getBoard } = await createDispatchFixture(server);
    await company.createLivePosition(vehicle, SITE_COORDINATES);
    await startTrip({}, 'arrived');
    server.advanceClock({ minutes: 6 });
    expect((await getBoard()).vehicles).toMatchObject([
      { status: 'offline', workStatus: 'at_site' },
    ]);
  });

  it('await the driver until the app has shown the trip', async () => {
    const { driver, startTrip, getBoard } = await createDispatchFixture(server);
    const trip = await startTrip();
    expect((await getBoard()).vehicles[0].trip.isAwaitingDriver).toBe(true);
    await driver.post(`/trips/${trip.id}/seen`);
    expect((await getBoard()).vehicles[0].trip.isAwaitingDriver).toBe(false);
  });

  it.each([
    ['arrived', 1, true],
    ['departed', 1, false],
    ['departed', 11, true],
    ['loaded', 11, false],
  ])(
    'at the plant, %s %d minutes ago, have isBackWithoutUnloaded=%s',
    async (stage, minutes, expectedFlag) => {
      const { company, vehicle, startTrip, getBoard } = await createDispatchFixture(server);
      await startTrip({}, stage);
      server.advanceClock({ minutes });
      await company.createLivePosition(vehicle);
      expect((await getBoard()).vehicles[0].trip.isBackWithoutUnloaded).toBe(expectedFlag);
    },
  );

  it('arrive after the median travel time', async () => {
    const fixture = await createDispatchFixture(server);
    await addTravelHistory(fixture, [18, 20, 55]);
    await fixture.startTrip({}, 'departed');
    expect((await fixture.getBoard()).vehicles[0].trip.estimatedArrivalAt).toBe(getTimeAfter(20));
  });

  it('arrive by the ten latest trips of the route', async () => {
    const fixture = await createDispatchFixture(server);
    await addTravelHistory(fixture, Array(11).fill(50), 2);
    await addTravelHistory(fixture, Array(6).fill(20), 1);
    await fixture.startTrip({}, 'departed');
    expect((await fixture.getBoard()).vehicles[0].trip.estimatedArrivalAt).toBe(getTimeAfter(20));
  });

  it('have no estimated arrival without history', async () => {
    const { startTrip } = await createDispatchFixture(server);
    expect((await startTrip({}, 'departed')).estimatedArrivalAt).toBeNull();
  });

  it('take the same number of queries however many there are', async () => {
    const { startTripOnNewVehicle, getBoard } = await createDispatchFixture(server, {
      orderedM3: 200,
    });
    async function countBoardQueries() {
      const querySpy = vi.spyOn(server.db.$client, 'query');
      await getBoard();
      const queryCount = querySpy.mock.calls.length;
      querySpy.mockRestore();
      return queryCount;
    }
    await startTripOnNewVehicle({}, 'departed');
    const expectedCount = await countBoardQueries();
    for (let index = 0; index < 5; index++) await startTripOnNewVehicle({}, 'departed');
    expect(await countBoardQueries()).toBe(expectedCount);
  });
});

describe('the board’s tasks', () => {
  it('are those with volume to send by tomorrow, most urgent first', async () => {
    const { company, startTrip, getBoard } = await createDispatchFixture(server, { orderedM3: 12 });
    await startTrip();
    await company.createTask({ code: 'TOMORROW', requiredAt: addDays(server.now, 1) });
    await company.createTask({ code: 'OVERDUE', requiredAt: subMinutes(server.now, 5) });
    await company.createTask({ code: 'LATER', requiredAt: addDays(server.now, 2) });
    await company.createTask({ code: 'DONE', status: 'completed' });
    expect((await getBoard()).tasks.map((task) => task.code)).toEqual(['OVERDUE', 'TOMORROW']);
  });

  it('are ordered by code when they are due together', async () => {
    const { company, startTrip, getBoard } = await createDispatchFixture(server, { orderedM3: 12 });
    await startTrip();
    for (const code of ['T-2', 'T-3', 'T-1']) await company.createTask({ code });
    expect((await getBoard()).tasks.map((task) => task.code)).toEqual(['T-1', 'T-2', 'T-3']);
  });

  it('are first due at the required time less the travel time', async () => {
    const fixture = await createDispatchFixture(server, { requiredAt: addMinutes(START_TIME, 60) });
    await addTravelHistory(fixture, [20]);
    expect((await fixture.getTask()).nextLoadDueAt).toBe(getTimeAfter(40));
  });

  it('are next due one interval after the last load, and another for each assigned trip', async () => {
    const { startTrip, startTripOnNewVehicle, getTask } = await createDispatchFixture(server, {
      orderedM3: 60,
      loadIntervalMinutes: 15,
    });
    await startTrip({}, 'loaded');
    expect((await getTask()).nextLoadDueAt).toBe(getTimeAfter(15));
    await startTripOnNewVehicle();
    expect((await getTask()).nextLoadDueAt).toBe(getTimeAfter(30));
  });
});

describe('suggestions', () => {
  /** Each vehicle is `{ plate, lat?, waitedMinutes?, ...columns }`; the plant is at lat 48.1. */
  async function getSuggestions(fleet, { orderedM3 = 100, query = '' } = {}) {
    const company = await createCompany(server);
    const task = await company.createTask({ orderedM3 });
    for (const { lat, waitedMinutes = 0, ...values } of fleet) {
      const vehicle = await company.createVehicle({
        ...values,
        waitingSince: subMinutes(server.now, waitedMinutes),
      });
      if (lat) await company.createLivePosition(vehicle, { lat });
    }
    const { body } = await company.dispatcher.get(`/tasks/${task.id}/suggestions?${query}`);
    return { ...body, plates: body.items.map((vehicle) => vehicle.plate) };
  }

  const MIXED_FLEET = [
    { plate: 'SMALL', capacityM3: 6, lat: 48.1 },
    { plate: 'LARGE', capacityM3: 12, lat: 48.2 },
  ];

  it('rank by distance, with vehicles without a position last', async () => {
    const { plates } = await getSuggestions([
      { plate: 'UNKNOWN', waitedMinutes: 90 },
      { plate: 'FAR', lat: 48.2 },
      { plate: 'NEAR', lat: 48.11 },
    ]);
    expect(plates).toEqual(['NEAR', 'FAR', 'UNKNOWN']);
  });

  it('prefer the longest waiting vehicle inside the plant radius', async () => {
    const { plates } = await getSuggestions([
      { plate: 'CENTER', lat: 48.1 },
      { plate: 'GATE', lat: 48.1015, waitedMinutes: 10 },
    ]);
    expect(plates).toEqual(['GATE', 'CENTER']);
  });

  it('need capacity for loadM3', async () => {
    expect((await getSuggestions(MIXED_FLEET, { query: 'loadM3=8' })).plates).toEqual(['LARGE']);
  });

  it('need capacity for the volume to send, which is the default load', async () => {
    expect((await getSuggestions(MIXED_FLEET, { orderedM3: 8 })).items).toMatchObject([
      { plate: 'LARGE', defaultLoadM3: 8 },
    ]);
  });

  it('include every assignable vehicle when none holds the volume to send', async () => {
    expect((await getSuggestions(MIXED_FLEET)).items).toMatchObject([
      { plate: 'SMALL', defaultLoadM3: 6 },
      { plate: 'LARGE', defaultLoadM3: 12 },
    ]);
  });

  it('list unassignable vehicles apart, with the reason', async () => {
    expect(await getSuggestions([{ plate: 'EXPIRED', serviceExpiry: '2027-01-01' }])).toMatchObject(
      { items: [], otherVehicles: [{ unavailableReason: 'service_expired' }] },
    );
  });
});
