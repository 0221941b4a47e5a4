import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.ts';
import { createDispatchFixture, getTimeAfter } from './dispatchFixture.ts';

const server = setUpTestServer();

/** Assigns a trip at minute 0 and moves the clock to minute 60. */
async function createTripFixture() {
  const fixture = await createDispatchFixture(server);
  const trip = await fixture.startTrip();
  server.advanceClock({ minutes: 60 });
  const sendStage = (status: string, minute: number) =>
    fixture.driver.post(`/trips/${trip.id}/stages`, { status, at: getTimeAfter(minute) });
  return { ...fixture, trip, sendStage };
}

describe('recording a stage', () => {
  it('skips forward, at the reported times', async () => {
    const { sendStage } = await createTripFixture();
    await sendStage('departed', 10);
    const { body } = await sendStage('arrived', 30);
    expect(body.status).toBe('arrived');
    expect(body.stageTimes).toEqual({
      assigned: getTimeAfter(0),
      departed: getTimeAfter(10),
      arrived: getTimeAfter(30),
    });
  });

  it('fills in a late stage without moving the status back', async () => {
    const { sendStage } = await createTripFixture();
    await sendStage('arrived', 30);
    expect((await sendStage('loaded', 5)).body).toMatchObject({
      status: 'arrived',
      stageTimes: { loaded: getTimeAfter(5) },
    });
  });

  it('keeps the first time of a repeated stage', async () => {
    const { sendStage } = await createTripFixture();
    await sendStage('loaded', 5);
    expect((await sendStage('loaded', 9)).body.stageTimes.loaded).toBe(getTimeAfter(5));
  });

  it.each([
    ['the assignment', 'loaded', -5, 0],
    ['a later stage', 'loaded', 40, 30],
    ['an earlier stage', 'unloaded', 20, 30],
    ['the present', 'unloaded', 90, 60],
  ])('clamps the time to %s', async (_label, stage, minute, expectedMinute) => {
    const { sendStage } = await createTripFixture();
    await sendStage('arrived', 30);
    expect((await sendStage(stage, minute)).body.stageTimes[stage]).toBe(
      getTimeAfter(expectedMinute),
    );
  });

  it('names who set each stage', async () => {
    const { trip, sendStage, recordStage } = await createTripFixture();
    await sendStage('loaded', 5);
    expect((await recordStage(trip, 'departed')).body.stageAuthors).toMatchObject({
      loaded: { source: 'driver', userName: 'Test Driver' },
      departed: { source: 'office', userName: 'Test Dispatcher' },
    });
  });

  it('counts as the driver having seen the trip', async () => {
    const { sendStage } = await createTripFixture();
    expect((await sendStage('loaded', 5)).body.seenAt).toBe(getTimeAfter(60));
  });

  it('queues the vehicle at the plant where it reports Returned', async () => {
    const { company, vehicle, sendStage, getVehicle } = await createTripFixture();
    const otherPlant = await company.createPlant({ lat: 48.3 });
    await company.createLivePosition(vehicle, { lat: 48.3 });
    await sendStage('returned', 55);
    expect(await getVehicle()).toMatchObject({
      status: 'idle',
      plantId: otherPlant.id,
      waitingSince: getTimeAfter(55),
    });
  });
});

describe('concrete age with a 90-minute limit', () => {
  it.each([
    [71, 'fresh'],
    [72, 'warning'],
    [90, 'warning'],
    [91, 'over_limit'],
  ])('after %d minutes is %s', async (minutes, level) => {
    const { startTrip, getTrip } = await createDispatchFixture(server);
    const trip = await startTrip({}, 'loaded');
    server.advanceClock({ minutes });
    expect((await getTrip(trip)).concreteAge).toMatchObject({ minutes, level });
  });

  it('stops at Unloaded', async () => {
    const { sendStage } = await createTripFixture();
    await sendStage('loaded', 5);
    expect((await sendStage('unloaded', 45)).body.concreteAge.minutes).toBe(40);
  });
});

describe('a stage on a cancelled trip', () => {
  async function createRefusedUnloaded() {
    const fixture = await createTripFixture();
    await fixture.cancelTrip(fixture.trip);
    const refusal = await fixture.sendStage('unloaded', 50);
    const review = (isDelivered: boolean) =>
      fixture.dispatcher.post(`/trips/${fixture.trip.id}/delivery-review`, { isDelivered });
    return { ...fixture, refusal, review };
  }

  it('is refused', async () => {
    const { refusal } = await createRefusedUnloaded();
    expect(refusal).toMatchObject({ status: 409, body: { code: 'trip_cancelled' } });
  });

  it('shows a refused Unloaded on the board', async () => {
    const { trip, getBoard } = await createRefusedUnloaded();
    expect((await getBoard()).tripsToReview).toMatchObject([
      { id: trip.id, refusedUnloadedAt: getTimeAfter(50) },
    ]);
  });

  it('can be recorded as delivered while the vehicle is on its next trip', async () => {
    const { review, startTrip, getTask } = await createRefusedUnloaded();
    await startTrip({ loadM3: 8 });
    expect((await review(true)).body).toMatchObject({
      status: 'returned',
      stageTimes: { unloaded: getTimeAfter(50) },
    });
    expect(await getTask()).toMatchObject({ status: 'active', deliveredM3: 12 });
  });

  it('turns a cancelled task into a completed one when recorded as delivered', async () => {
    const { dispatcher, task, review, getTask } = await createRefusedUnloaded();
    await dispatcher.post(`/tasks/${task.id}/cancel`);
    await review(true);
    expect((await getTask()).status).toBe('completed');
  });

  it('stays dismissed when the driver’s request is retried', async () => {
    const { review, sendStage, getBoard } = await createRefusedUnloaded();
    await review(false);
    await sendStage('unloaded', 50);
    expect((await getBoard()).tripsToReview).toEqual([]);
  });

  it('cannot be recorded as delivered without an Unloaded', async () => {
    const { dispatcher, trip, cancelTrip } = await createTripFixture();
    await cancelTrip(trip);
    const { body } = await dispatcher.post(`/trips/${trip.id}/delivery-review`, {
      isDelivered: true,
    });
    expect(body.code).toBe('nothing_to_review');
  });
});
