import { describe, expect, it } from 'vitest';
import { photos } from '../../src/db/schema/photos.ts';
import { createImage, createPhotoForm } from '../support/photos.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createDispatchFixture } from './dispatchFixture.ts';

const server = setUpTestServer();

async function listTripIds(user, query = '') {
  return (await user.get(`/trips?${query}`)).body.items.map((trip) => trip.id);
}

describe('the trip list', () => {
  it('shows a driver only their own trips', async () => {
    const { driver, startTrip, startTripOnNewVehicle } = await createDispatchFixture(server);
    const ownTrip = await startTrip();
    await startTripOnNewVehicle({ loadM3: 8 });
    expect(await listTripIds(driver)).toEqual([ownTrip.id]);
  });

  it('separates open from finished trips', async () => {
    const { driver, startTrip } = await createDispatchFixture(server);
    const finishedTrip = await startTrip({}, 'returned');
    const openTrip = await startTrip({ loadM3: 8 });
    expect(await listTripIds(driver, 'state=open')).toEqual([openTrip.id]);
    expect(await listTripIds(driver, 'state=finished')).toEqual([finishedTrip.id]);
  });

  it('pages through a task’s trips, newest first', async () => {
    const { dispatcher, task, startTrip } = await createDispatchFixture(server);
    const olderTrip = await startTrip({}, 'returned');
    server.advanceClock({ minutes: 1 });
    await startTrip({ loadM3: 8 });
    const { nextCursor } = (await dispatcher.get(`/trips?taskId=${task.id}&limit=1`)).body;
    expect(await listTripIds(dispatcher, `taskId=${task.id}&cursor=${nextCursor}`)).toEqual([
      olderTrip.id,
    ]);
  });
});

it('hides a trip from another driver', async () => {
  const { company, startTrip } = await createDispatchFixture(server);
  const [trip, otherDriver] = [await startTrip(), await company.createDriver()];
  expect((await otherDriver.get(`/trips/${trip.id}`)).status).toBe(404);
  expect((await otherDriver.post(`/trips/${trip.id}/stages`, { status: 'loaded' })).status).toBe(
    404,
  );
});

describe('the signature photo', () => {
  async function createSignedTrip() {
    const fixture = await createDispatchFixture(server);
    const { id } = await fixture.startTrip({}, 'unloaded');
    const uploadPhoto = async () =>
      (
        await fixture.driver.post(
          `/trips/${id}/signature`,
          createPhotoForm(await createImage().jpeg().toBuffer()),
        )
      ).body;
    return { ...fixture, uploadPhoto, trip: await uploadPhoto() };
  }

  it('is served to the dispatcher', async () => {
    const { dispatcher, trip } = await createSignedTrip();
    expect((await dispatcher.get(trip.signaturePhotoUrl)).headers['content-type']).toBe(
      'image/jpeg',
    );
  });

  it('is hidden from another driver', async () => {
    const { company, trip } = await createSignedTrip();
    expect((await (await company.createDriver()).get(trip.signaturePhotoUrl)).status).toBe(404);
  });

  it('is stored once when the upload is repeated', async () => {
    const { uploadPhoto } = await createSignedTrip();
    const photoCount = await server.db.$count(photos);
    await uploadPhoto();
    expect(photoCount).toBeGreaterThan(0);
    expect(await server.db.$count(photos)).toBe(photoCount);
  });
});
