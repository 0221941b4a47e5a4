import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { subscribeToEvents } from '../support/eventSocket.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { buildFix, createTrackedVehicle, getTimeAt, TRACKER_ID } from './support.ts';

const server = setUpTestServer();

describe('POST /ingest/positions', () => {
  it('stores a fix as the live position, with whole speeds and headings', async () => {
    const { sendFixes, getVehicle } = await createTrackedVehicle(server);

    const response = await sendFixes(
      buildFix(0, { speedKmh: 41.6, headingDeg: 359.8, ignition: true }),
    );

    expect(response.body).toEqual({ storedCount: 1, discardedItems: [] });
    expect((await getVehicle()).lastPosition).toEqual(
      buildFix(0, { speedKmh: 42, headingDeg: 0, ignition: true, source: 'tracker' }),
    );
  });

  it.each([
    ['no_coordinates', { lat: undefined, lng: undefined }],
    ['zero_coordinates', { lat: 0, lng: 0 }],
    ['out_of_range', { lat: 90.5 }],
    ['out_of_range', { lng: -181 }],
    ['invalid_time', { at: '1970-01-01T00:00:00Z' }],
    ['future_time', { at: getTimeAt(2.1) }],
    ['unknown_tracker', { trackerId: 'unit-43' }],
  ])('discards a fix with %s and stores its neighbours', async (reason, overrides) => {
    const { sendFixes } = await createTrackedVehicle(server);

    const response = await sendFixes(buildFix(-3), buildFix(-2, overrides), buildFix(-1));

    expect(response).toMatchObject({
      status: 200,
      body: { storedCount: 2, discardedItems: [{ index: 1, reason }] },
    });
  });

  it('accepts a fix exactly two minutes ahead', async () => {
    const { sendFixes } = await createTrackedVehicle(server);
    expect((await sendFixes(buildFix(2))).body.storedCount).toBe(1);
  });

  it('keeps a fix whose speed and heading are implausible', async () => {
    const { sendFixes, getTrack } = await createTrackedVehicle(server);

    await sendFixes(buildFix(0, { speedKmh: 1e9, headingDeg: -1, accuracyM: 1e300 }));

    expect(await getTrack()).toMatchObject([{ speedKmh: null, headingDeg: null }]);
  });

  it('stores a repeat once, within a batch and across batches', async () => {
    const { sendFixes, getTrack } = await createTrackedVehicle(server);
    await sendFixes(buildFix(-2));

    const response = await sendFixes(buildFix(-2), buildFix(-1), buildFix(-1));

    expect(response.body.discardedItems).toEqual([
      { index: 0, reason: 'duplicate' },
      { index: 2, reason: 'duplicate' },
    ]);
    expect(await getTrack()).toHaveLength(2);
  });

  it('adds a buffered fix to the track in time order without moving the marker', async () => {
    const { sendFixes, getTrack, getVehicle } = await createTrackedVehicle(server);

    await sendFixes(buildFix(0, { lat: 48.3 }));
    await sendFixes(buildFix(-4, { lat: 48.2 }));

    expect((await getVehicle()).lastPosition.lat).toBe(48.3);
    expect(await getTrack()).toMatchObject([{ lat: 48.2 }, { lat: 48.3 }]);
  });

  it('makes a vehicle offline after six silent minutes, and restores it with a fix', async () => {
    const { sendFixes, getVehicle } = await createTrackedVehicle(server);
    await sendFixes(buildFix(0));

    server.advanceClock({ minutes: 6 });
    expect(await getVehicle()).toMatchObject({ status: 'offline', unavailableReason: 'offline' });

    await sendFixes(buildFix(6));
    expect(await getVehicle()).toMatchObject({ status: 'idle', unavailableReason: null });
  });

  it('does not restore a cleared live position from an earlier fix', async () => {
    const { company, vehicle, sendFixes, getVehicle } = await createTrackedVehicle(server);
    await company.manager.patch(`/vehicles/${vehicle.id}`, { trackerId: 'unit-99' });

    await sendFixes(buildFix(-1, { trackerId: 'unit-99' }));

    expect((await getVehicle()).lastPosition).toBeNull();
  });

  it('keeps apart two companies that use the same tracker id at the same moment', async () => {
    const first = await createTrackedVehicle(server);
    const second = await createTrackedVehicle(server);

    await Promise.all([
      first.sendFixes(buildFix(0, { lat: 10 })),
      second.sendFixes(buildFix(0, { lat: 20 })),
    ]);

    expect(await first.getTrack()).toMatchObject([{ lat: 10 }]);
    expect(await second.getTrack()).toMatchObject([{ lat: 20 }]);
  });

  it('refuses a batch of more than 500 fixes and stores none', async () => {
    const { sendFixes, getTrack } = await createTrackedVehicle(server);

    const response = await sendFixes(
      ...Array.from({ length: 501 }, (_, index) => buildFix(-index)),
    );

    expect(response).toMatchObject({
      status: 400,
      body: { message: 'Send at most 500 positions at once.' },
    });
    expect(await getTrack()).toEqual([]);
  });

  it('refuses a session token in place of an ingest key', async () => {
    const { company } = await createTrackedVehicle(server);
    const positions = [buildFix(0, { trackerId: TRACKER_ID })];

    expect((await company.manager.post('/ingest/positions', { positions })).status).toBe(401);
  });

  it('fails only the request whose row the database rejects', async () => {
    const { sendFixes, getTrack } = await createTrackedVehicle(server);
    await server.db.execute(sql`alter table positions add constraint test_check check (lat <> 77)`);

    const latitudes = [71, 72, 77, 73, 74];
    const responses = await Promise.all(
      latitudes.map((lat, index) => sendFixes(buildFix(-index, { lat }))),
    );

    expect(responses.map((response) => response.status)).toEqual([200, 200, 500, 200, 200]);
    expect(await getTrack()).toHaveLength(4);
  });

  it('tells the office that positions changed', async () => {
    const { company, sendFixes } = await createTrackedVehicle(server);
    const socket = await subscribeToEvents(server, company.dispatcher);

    await sendFixes(buildFix(0));

    expect(await socket.drainEvents()).toEqual([{ topic: 'positions' }]);
  });
});
