import { describe, expect, it } from 'vitest';
import { positions } from '../../src/db/schema/positions.ts';
import { deleteExpiredPositions } from '../../src/modules/tracking/retentionService.ts';
import { MAX_TRACK_POINT_COUNT } from '../../src/modules/tracking/trackService.ts';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { buildFix, createTrackedVehicle, getTimeAt } from './support.ts';

const server = setUpTestServer({ POSITION_RETENTION_DAYS: '30' });
const DAY_MINUTES = 24 * 60;

describe('GET /vehicles/:id/positions', () => {
  it('covers only the requested hours', async () => {
    const { sendFixes, getTrack } = await createTrackedVehicle(server);

    await sendFixes(buildFix(-721), buildFix(-720));

    expect(await getTrack()).toMatchObject([{ at: getTimeAt(-720) }]);
  });

  it('is empty for a vehicle without fixes', async () => {
    const { getTrack } = await createTrackedVehicle(server);

    expect(await getTrack()).toEqual([]);
  });

  it('marks the fix after more than five silent minutes', async () => {
    const { sendFixes, getTrack } = await createTrackedVehicle(server);

    await sendFixes(buildFix(-12), buildFix(-7), buildFix(-1), buildFix(0));

    expect((await getTrack()).map((point) => point.isAfterGap)).toEqual([
      false,
      false,
      true,
      false,
    ]);
  });

  it('thins a long track, keeping its ends and both sides of a gap', async () => {
    const { sendFixes, getTrack } = await createTrackedVehicle(server);
    const batchStartMinutes = [-700, -650, -600, -550, -500, -100];
    for (const startMinutes of batchStartMinutes) {
      await sendFixes(
        ...Array.from({ length: 500 }, (_, index) => buildFix(startMinutes + index / 10)),
      );
    }

    const track = await getTrack();

    const gapIndex = track.findIndex((point) => point.isAfterGap);
    const keptPoints = [track[0], track[gapIndex - 1], track[gapIndex], track.at(-1)];
    expect(track).toHaveLength(MAX_TRACK_POINT_COUNT + 2);
    expect(keptPoints.map((point) => point.at)).toEqual([-700, -450.1, -100, -50.1].map(getTimeAt));
  });

  it('answers 404 to another company', async () => {
    const { vehicle } = await createTrackedVehicle(server);
    const { manager } = await createCompany(server);

    expect((await manager.get(`/vehicles/${vehicle.id}/positions`)).status).toBe(404);
  });
});

describe('retention', () => {
  const deleteExpired = () => deleteExpiredPositions(server.app.context);

  it('deletes only the positions past the retention period, from two processes at once', async () => {
    const { vehicle, sendFixes } = await createTrackedVehicle(server);
    await sendFixes(...[40, 31, 29].map((days) => buildFix(-days * DAY_MINUTES)));

    await Promise.all([deleteExpired(), deleteExpired()]);

    const rows = await server.db.select().from(positions);
    expect(rows.filter((row) => row.vehicleId === vehicle.id)).toMatchObject([
      { at: new Date(getTimeAt(-29 * DAY_MINUTES)) },
    ]);
  });

  it('leaves a long-silent vehicle offline', async () => {
    const { sendFixes, getVehicle } = await createTrackedVehicle(server);
    await sendFixes(buildFix(-40 * DAY_MINUTES));

    await deleteExpired();

    expect((await getVehicle()).status).toBe('offline');
  });
});
