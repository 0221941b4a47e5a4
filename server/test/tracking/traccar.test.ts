import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.ts';
import { createTrackedVehicle, getTimeAt, TRACKER_ID } from './support.ts';

const server = setUpTestServer();

function buildForward(overrides = {}, uniqueId = TRACKER_ID) {
  return {
    device: { id: 5, uniqueId },
    position: {
      id: 0,
      fixTime: getTimeAt(-20),
      deviceTime: getTimeAt(-20),
      valid: true,
      latitude: 48.2,
      longitude: 11.6,
      speed: 0,
      course: 15,
      attributes: {},
      ...overrides,
    },
  };
}

describe('POST /ingest/traccar', () => {
  it('stores a forwarded position, converting knots to km/h', async () => {
    const { gateway, getTrack } = await createTrackedVehicle(server);

    await gateway.post(
      '/ingest/traccar',
      buildForward({ speed: 20, attributes: { ignition: true } }),
    );

    expect(await getTrack()).toMatchObject([
      { at: getTimeAt(-20), lat: 48.2, lng: 11.6, speedKmh: 37, headingDeg: 15, ignition: true },
    ]);
  });

  it.each([
    ['a stationary heartbeat at its device time', { deviceTime: getTimeAt(0) }, 0],
    ['a moving heartbeat at its fix time', { deviceTime: getTimeAt(0), speed: 20 }, -20],
    ['a fix with a device clock hours ahead at its fix time', { deviceTime: getTimeAt(480) }, -20],
  ])('stores %s', async (_case, overrides, expectedMinutes) => {
    const { gateway, getTrack } = await createTrackedVehicle(server);

    await gateway.post('/ingest/traccar', buildForward(overrides));

    expect(await getTrack()).toMatchObject([{ at: getTimeAt(expectedMinutes) }]);
  });

  it('answers 200 and discards a position marked invalid', async () => {
    const { gateway } = await createTrackedVehicle(server);

    expect(await gateway.post('/ingest/traccar', buildForward({ valid: false }))).toMatchObject({
      status: 200,
      body: { discardedItems: [{ index: 0, reason: 'marked_invalid' }] },
    });
  });

  it('answers 404 for an unknown device', async () => {
    const { gateway } = await createTrackedVehicle(server);
    expect((await gateway.post('/ingest/traccar', buildForward({}, 'other'))).status).toBe(404);
  });
});
