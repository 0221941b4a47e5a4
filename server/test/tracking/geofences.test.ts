import { describe, expect, it } from 'vitest';
import { PLANT_COORDINATES, SITE_COORDINATES } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import {
  buildFix,
  createTrackedVehicle,
  getTimeAt,
  ROAD_COORDINATES,
  TRACKER_ID,
} from './support.ts';

const server = setUpTestServer();
const METERS_PER_DEGREE = 111_195;

function getPointNorthOf({ lat, lng }, distanceM: number) {
  return { lat: lat + distanceM / METERS_PER_DEGREE, lng };
}

/** A trip that was assigned an hour ago. */
async function createAssignedTrip({ site = SITE_COORDINATES, vehicleValues = {} } = {}) {
  const fixture = await createTrackedVehicle(server, vehicleValues);
  const { company, vehicle } = fixture;
  const project = await company.createProject({ siteLat: site.lat, siteLng: site.lng });
  const task = await company.createTask({ projectId: project.id });
  const trip = await company.createTrip(task, vehicle, { assignedAt: new Date(getTimeAt(-60)) });
  return {
    ...fixture,
    recordStage: (status: string, minutes: number) =>
      vehicle.driver.post(`/trips/${trip.id}/stages`, { status, at: getTimeAt(minutes) }),
    getTrip: async () => (await company.dispatcher.get(`/trips/${trip.id}`)).body,
  };
}

describe('automatic arrival', () => {
  it('is dated by a late fix inside the site, after a newer one outside', async () => {
    const { recordStage, sendFixes, getTrip } = await createAssignedTrip();
    await recordStage('departed', -30);

    await sendFixes(buildFix(0, ROAD_COORDINATES));
    await sendFixes(buildFix(-10, SITE_COORDINATES));

    expect(await getTrip()).toMatchObject({
      status: 'arrived',
      stageTimes: { arrived: getTimeAt(-10) },
    });
  });

  it('happens once for fixes at 190, 210 and 190 m from the site', async () => {
    const { recordStage, sendFixes, getTrip } = await createAssignedTrip();
    await recordStage('departed', -30);

    for (const [index, distanceM] of [190, 210, 190].entries()) {
      await sendFixes(buildFix(index - 3, getPointNorthOf(SITE_COORDINATES, distanceM)));
    }

    expect(await getTrip()).toMatchObject({
      status: 'arrived',
      stageTimes: { arrived: getTimeAt(-3) },
    });
  });

  it('happens for a batch that passes through the site', async () => {
    const { recordStage, sendFixes, getTrip } = await createAssignedTrip();
    await recordStage('departed', -30);

    const distancesM = [-2_000, 0, 2_000];
    await sendFixes(
      ...distancesM.map((distanceM, index) =>
        buildFix(index - 3, getPointNorthOf(SITE_COORDINATES, distanceM)),
      ),
    );

    expect((await getTrip()).stageTimes.arrived).toBe(getTimeAt(-2));
  });

  it('follows a phone fix too', async () => {
    const vehicleValues = { trackerId: null };
    const { recordStage, sendPhoneFixes, getTrip } = await createAssignedTrip({ vehicleValues });
    await recordStage('departed', -30);

    await sendPhoneFixes(buildFix(0, { ...SITE_COORDINATES, accuracyM: 15 }));

    expect((await getTrip()).status).toBe('arrived');
  });

  it('ignores a fix less accurate than the radius, and the heartbeat that repeats it', async () => {
    const { recordStage, sendFixes, gateway, getTrack, getTrip } = await createAssignedTrip();
    await recordStage('departed', -30);

    await sendFixes(buildFix(-1, { ...SITE_COORDINATES, accuracyM: 900, speedKmh: 0 }));
    await gateway.get(`/ingest/osmand/${gateway.token}?id=${TRACKER_ID}`);

    expect(await getTrack()).toHaveLength(2);
    expect((await getTrip()).status).toBe('departed');
  });

  it('accepts the driver’s queued Departed and Arrived afterwards, without moving back', async () => {
    const { recordStage, sendFixes } = await createAssignedTrip();
    await recordStage('departed', -30);
    await sendFixes(buildFix(-10, SITE_COORDINATES));

    const responses = [await recordStage('departed', -29), await recordStage('arrived', -9)];

    const expectedResponse = { status: 200, body: { status: 'arrived' } };
    expect(responses).toMatchObject([expectedResponse, expectedResponse]);
  });
});

describe('automatic return', () => {
  it('does not happen while unloading at a site inside the plant’s radius', async () => {
    const site = getPointNorthOf(PLANT_COORDINATES, 100);
    const { recordStage, sendFixes, getTrip } = await createAssignedTrip({ site });
    await recordStage('unloading', -10);

    await sendFixes(buildFix(-5, site));

    expect((await getTrip()).status).toBe('unloading');
  });

  it.each([
    [-201, 'unloaded'],
    [-199, 'returned'],
    [199, 'returned'],
    [201, 'unloaded'],
  ])('for a fix %d m north of the plant leaves the trip %s', async (distanceM, expectedStatus) => {
    const { recordStage, sendFixes, getTrip } = await createAssignedTrip();
    await recordStage('unloaded', -10);

    await sendFixes(buildFix(-5, getPointNorthOf(PLANT_COORDINATES, distanceM)));

    expect((await getTrip()).status).toBe(expectedStatus);
  });

  it('is dated by the parking fix when the queued Unloaded comes after it', async () => {
    const { recordStage, sendFixes, getTrip } = await createAssignedTrip();
    await recordStage('arrived', -40);
    await sendFixes(buildFix(-15, ROAD_COORDINATES), buildFix(-5, PLANT_COORDINATES));

    await recordStage('unloaded', -25);

    expect(await getTrip()).toMatchObject({
      status: 'returned',
      stageTimes: { returned: getTimeAt(-5) },
    });
  });

  it('happens when the parking fix and the queued Unloaded are concurrent', async () => {
    const fixtures = await Promise.all(Array.from({ length: 8 }, () => createAssignedTrip()));

    for (const { recordStage, sendFixes } of fixtures) {
      await Promise.all([recordStage('unloaded', -25), sendFixes(buildFix(-5, PLANT_COORDINATES))]);
    }

    const trips = await Promise.all(fixtures.map(({ getTrip }) => getTrip()));
    expect(trips.map((trip) => trip.status)).toEqual(Array(8).fill('returned'));
  });
});
