import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createDispatchFixture, getTimeAfter } from './dispatchFixture.ts';

const server = setUpTestServer();

function postTask(company, values = {}) {
  return company.dispatcher.post('/tasks', {
    projectId: company.project.id,
    plantId: company.plant.id,
    grade: 'C30',
    pourPart: 'Slab',
    orderedM3: 20,
    slumpMm: 120,
    requiredAt: getTimeAfter(60),
    ...values,
  });
}

describe('creating a task', () => {
  it('starts planned, with the whole volume to send', async () => {
    const { status, body } = await postTask(await createCompany(server), { grade: ' c30 ' });
    expect(status).toBe(201);
    expect(body).toMatchObject({
      code: 'T-270310-01',
      grade: 'C30',
      status: 'planned',
      toSendM3: 20,
      projectName: 'Main Project',
    });
  });

  it('dates the code in the company time zone', async () => {
    const { body } = await postTask(await createCompany(server), {
      requiredAt: '2027-03-10T23:30:00Z',
    });
    expect(body.code).toBe('T-270311-01');
  });

  it('gives concurrent tasks distinct codes', async () => {
    const company = await createCompany(server);
    const responses = await Promise.all([1, 2, 3].map(() => postTask(company)));
    expect(responses.map(({ body }) => body.code).sort()).toEqual([
      'T-270310-01',
      'T-270310-02',
      'T-270310-03',
    ]);
  });

  it('gives dates a century apart distinct codes', async () => {
    const company = await createCompany(server);
    await postTask(company);
    const { body } = await postTask(company, { requiredAt: '2127-03-10T10:00:00Z' });
    expect(body.code).toBe('T-270310-02');
  });

  it('returns the same task for a repeated id', async () => {
    const company = await createCompany(server);
    const id = randomUUID();
    const first = await postTask(company, { id });
    expect(await postTask(company, { id })).toMatchObject({ status: 200, body: first.body });
  });

  it.each(['project', 'plant'])('refuses another company’s %s', async (site) => {
    const [company, otherCompany] = [await createCompany(server), await createCompany(server)];
    expect((await postTask(company, { [`${site}Id`]: otherCompany[site].id })).status).toBe(404);
  });

  it.each([0, -1, 20.25, 100_000])('refuses orderedM3=%d', async (orderedM3) => {
    const { body } = await postTask(await createCompany(server), { orderedM3 });
    expect(Object.keys(body.fieldErrors)).toEqual(['orderedM3']);
  });
});

describe('progress', () => {
  it('stays planned while trips are only assigned', async () => {
    const { startTrip, getTask } = await createDispatchFixture(server);
    await startTrip();
    expect(await getTask()).toMatchObject({ status: 'planned', producedM3: 0, toSendM3: 8 });
  });

  it.each(['loaded', 'departed', 'arrived'])('becomes active and produced on %s', async (stage) => {
    const { startTrip, getTask } = await createDispatchFixture(server);
    await startTrip({}, stage);
    expect(await getTask()).toMatchObject({ status: 'active', producedM3: 12, deliveredM3: 0 });
  });

  it('completes when the ordered volume is delivered', async () => {
    const { startTrip, startTripOnNewVehicle, getTask } = await createDispatchFixture(server);
    await startTrip({}, 'unloaded');
    await startTripOnNewVehicle({ loadM3: 8 }, 'unloaded');
    expect(await getTask()).toMatchObject({
      status: 'completed',
      deliveredM3: 20,
      progressPct: 100,
    });
  });

  it('completes when the last two trips are unloaded concurrently', async () => {
    const { startTrip, startTripOnNewVehicle, recordStage, getTask } =
      await createDispatchFixture(server);
    const lastTrips = [
      await startTrip({}, 'arrived'),
      await startTripOnNewVehicle({ loadM3: 8 }, 'arrived'),
    ];
    await Promise.all(lastTrips.map((trip) => recordStage(trip, 'unloaded')));
    expect((await getTask()).status).toBe('completed');
  });

  it.each([
    [12.1, 99],
    [11, 100],
  ])('shows 12 of %d m³ as %d percent', async (orderedM3, expectedPct) => {
    const { startTrip, getTask } = await createDispatchFixture(server, { orderedM3 });
    await startTrip({}, 'unloaded');
    expect((await getTask()).progressPct).toBe(expectedPct);
  });
});

describe('editing a task', () => {
  it('changes only the given fields', async () => {
    const { dispatcher, task } = await createDispatchFixture(server, { pump: true });
    const { body } = await dispatcher.patch(`/tasks/${task.id}`, { grade: 'C40' });
    expect(body).toMatchObject({ grade: 'C40', pump: true, orderedM3: 20 });
  });

  describe('with a trip that its driver has seen', () => {
    async function editTask(changes) {
      const { dispatcher, driver, task, startTrip, getTrip } = await createDispatchFixture(server);
      const trip = await startTrip();
      await driver.post(`/trips/${trip.id}/seen`);
      await dispatcher.patch(`/tasks/${task.id}`, changes);
      return {
        trip: await getTrip(trip),
        notifications: (await driver.get('/notifications')).body.items,
      };
    }

    it('tells the driver of a new grade', async () => {
      expect((await editTask({ grade: 'C40' })).notifications[0]).toMatchObject({
        title: 'Trip changed',
        body: 'Load 12 m³ of C40 at Main Plant for Main Project.',
      });
    });

    it('marks the trip as not seen with a new grade', async () => {
      expect((await editTask({ grade: 'C40' })).trip.seenAt).toBeNull();
    });

    it('does not disturb the driver when grade, project and plant stay', async () => {
      expect(await editTask({ grade: 'C30', orderedM3: 30 })).toMatchObject({
        trip: { seenAt: expect.any(String) },
        notifications: [{ title: 'New trip' }],
      });
    });
  });

  it('fixes the grade once a trip is loaded', async () => {
    const { dispatcher, task, startTrip } = await createDispatchFixture(server);
    await startTrip({}, 'loaded');
    const { body } = await dispatcher.patch(`/tasks/${task.id}`, { grade: 'C40' });
    expect(body).toMatchObject({
      code: 'task_in_production',
      fieldErrors: { grade: expect.any(String) },
    });
  });

  it('accepts the unchanged grade after loading', async () => {
    const { dispatcher, task, startTrip } = await createDispatchFixture(server);
    await startTrip({}, 'loaded');
    expect((await dispatcher.patch(`/tasks/${task.id}`, { grade: 'c30' })).status).toBe(200);
  });

  it('reopens a completed task when the order rises above the delivered volume', async () => {
    const { dispatcher, task, startTrip } = await createDispatchFixture(server, { orderedM3: 12 });
    await startTrip({}, 'unloaded');
    const { body } = await dispatcher.patch(`/tasks/${task.id}`, { orderedM3: 14 });
    expect(body).toMatchObject({ status: 'active', toSendM3: 2 });
  });

  it('completes a task when the order falls to the delivered volume', async () => {
    const { dispatcher, task, startTrip } = await createDispatchFixture(server);
    await startTrip({}, 'unloaded');
    expect((await dispatcher.patch(`/tasks/${task.id}`, { orderedM3: 12 })).body.status).toBe(
      'completed',
    );
  });

  it('keeps a manually completed task completed when the order is unchanged', async () => {
    const { dispatcher, task } = await createDispatchFixture(server, { status: 'completed' });
    const { body } = await dispatcher.patch(`/tasks/${task.id}`, { orderedM3: 20, slumpMm: 160 });
    expect(body.status).toBe('completed');
  });
});

describe('completing a task', () => {
  it('lets open trips finish and count', async () => {
    const { dispatcher, task, startTrip, recordStage, getTask } =
      await createDispatchFixture(server);
    const trip = await startTrip();
    await dispatcher.post(`/tasks/${task.id}/complete`);
    await recordStage(trip, 'unloaded');
    expect(await getTask()).toMatchObject({ status: 'completed', deliveredM3: 12 });
  });

  it('cancels only the trips that are not loaded, on request', async () => {
    const { dispatcher, task, startTrip, startTripOnNewVehicle, getTrip } =
      await createDispatchFixture(server);
    const loadedTrip = await startTrip({}, 'loaded');
    const assignedTrip = await startTripOnNewVehicle({ loadM3: 8 });
    await dispatcher.post(`/tasks/${task.id}/complete`, { cancelNotLoadedTrips: true });
    expect((await getTrip(loadedTrip)).status).toBe('loaded');
    expect((await getTrip(assignedTrip)).status).toBe('cancelled');
  });

  it('is refused for a cancelled task', async () => {
    const { dispatcher, task } = await createDispatchFixture(server, { status: 'cancelled' });
    expect((await dispatcher.post(`/tasks/${task.id}/complete`)).body.code).toBe('task_closed');
  });
});

describe('cancelling a task', () => {
  it('cancels its open trips', async () => {
    const { dispatcher, task, startTrip, getTrip } = await createDispatchFixture(server);
    const trip = await startTrip({}, 'departed');
    const { body } = await dispatcher.post(`/tasks/${task.id}/cancel`);
    expect(body).toMatchObject({ status: 'cancelled', producedM3: 0 });
    expect((await getTrip(trip)).status).toBe('cancelled');
  });

  it.each(['arrived', 'returned'])('is refused once a trip has %s', async (stage) => {
    const { dispatcher, task, startTrip } = await createDispatchFixture(server);
    await startTrip({}, stage);
    expect((await dispatcher.post(`/tasks/${task.id}/cancel`)).body.code).toBe('trip_arrived');
  });
});
