import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { osmandParametersSchema } from '../../src/modules/tracking/formats/osmand.ts';
import { setUpTestServer, START_TIME } from '../support/testServer.ts';
import { buildFix, createTrackedVehicle, getTimeAt, TRACKER_ID } from './support.ts';

const server = setUpTestServer();
const EPOCH_SECONDS = START_TIME.getTime() / 1_000;
const FORM_HEADERS = { 'content-type': 'application/x-www-form-urlencoded' };

async function createOsmandClient() {
  const fixture = await createTrackedVehicle(server);
  const client = server.createClient();
  const url = `/ingest/osmand/${fixture.gateway.token}`;
  const sendQuery = (query: string) => client.get(`${url}?id=${TRACKER_ID}&${query}`);
  return { ...fixture, client, url, sendQuery };
}

describe('OsmAnd parameters', () => {
  it('converts knots to km/h', async () => {
    const { sendQuery, getTrack } = await createOsmandClient();

    await sendQuery('lat=48.2&lon=11.6&speed=10&bearing=90.4&ignition=false');

    expect(await getTrack()).toMatchObject([
      { lat: 48.2, lng: 11.6, speedKmh: 19, headingDeg: 90, ignition: false },
    ]);
  });

  it('reads the alternative parameter names, after a trailing slash', async () => {
    const { client, url, getTrack } = await createOsmandClient();

    await client.get(`${url}/?deviceid=${TRACKER_ID}&location=-33.5,151.25&heading=270`);

    expect(await getTrack()).toMatchObject([{ lat: -33.5, lng: 151.25, headingDeg: 270 }]);
  });

  it.each([
    ['epoch seconds', `${EPOCH_SECONDS - 60}`],
    ['epoch milliseconds', `${(EPOCH_SECONDS - 60) * 1_000}`],
    ['ISO 8601', '2027-03-10T08:59:00.000Z'],
    ['ISO 8601 with an unescaped plus', '2027-03-10T10:59:00+02:00'],
    ['ISO 8601 with a negative offset', '2027-03-10T03:59:00-0500'],
    ['a date and time without a zone', '2027-03-10%2008:59:00'],
    ['a time 1,024 weeks behind', `${EPOCH_SECONDS - 60 - 1_024 * 7 * 86_400}`],
  ])('reads a timestamp in %s', async (_format, timestamp) => {
    const { sendQuery, getTrack } = await createOsmandClient();

    await sendQuery(`lat=48.2&lon=11.6&timestamp=${timestamp}`);

    expect(await getTrack()).toMatchObject([{ at: getTimeAt(-1) }]);
  });

  it('dates a fix without a timestamp now', async () => {
    const { sendQuery, getTrack } = await createOsmandClient();
    await sendQuery('lat=48.2&lon=11.6');
    expect(await getTrack()).toMatchObject([{ at: getTimeAt(0) }]);
  });

  it('reads a form body', async () => {
    const { client, url, getTrack } = await createOsmandClient();

    await client.send('POST', url, `id=${TRACKER_ID}&lat=48.2&lon=11.6&batt=80`, FORM_HEADERS);

    expect(await getTrack()).toMatchObject([{ lat: 48.2, speedKmh: null, ignition: null }]);
  });

  it.each([{}, FORM_HEADERS])(
    'reads the query of an empty POST with headers %o',
    async (headers) => {
      const { client, url } = await createOsmandClient();

      const response = await client.send(
        'POST',
        `${url}?id=${TRACKER_ID}&lat=48&lon=11`,
        '',
        headers,
      );

      expect(response.body.storedCount).toBe(1);
    },
  );

  it('answers 200 to a good fix, 0,0 and a good fix, and stores two points', async () => {
    const { sendQuery, getTrack } = await createOsmandClient();

    const responses = [
      await sendQuery(`lat=48.2&lon=11.6&timestamp=${EPOCH_SECONDS - 20}`),
      await sendQuery(`lat=0&lon=0&timestamp=${EPOCH_SECONDS - 10}`),
      await sendQuery(`lat=48.3&lon=11.6&timestamp=${EPOCH_SECONDS}`),
    ];

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
    expect(await getTrack()).toMatchObject([{ lat: 48.2 }, { lat: 48.3 }]);
  });

  it.each([
    ['marked_invalid', 'lat=48.2&lon=11.6&valid=false'],
    ['invalid_time', 'lat=48.2&lon=11.6&timestamp=yesterday'],
    ['out_of_range', 'lat=north&lon=11.6'],
    ['no_coordinates', 'lat=48.2'],
  ])('answers 200 and discards with %s', async (reason, query) => {
    const { sendQuery } = await createOsmandClient();

    expect(await sendQuery(query)).toMatchObject({
      status: 200,
      body: { storedCount: 0, discardedItems: [{ index: 0, reason }] },
    });
  });

  it('answers 404 for an unknown tracker id', async () => {
    const { client, url } = await createOsmandClient();
    expect((await client.get(`${url}?id=other&lat=48&lon=11`)).status).toBe(404);
  });

  it('answers 400 without a tracker id', async () => {
    const { client, url } = await createOsmandClient();
    expect((await client.get(`${url}?lat=48&lon=11`)).status).toBe(400);
  });

  it('answers 401 for a wrong key', async () => {
    const { client } = await createOsmandClient();
    expect((await client.get(`/ingest/osmand/wrong?id=${TRACKER_ID}`)).status).toBe(401);
  });

  it('answers 200 to any parameter values for a known tracker', async () => {
    const { sendQuery } = await createOsmandClient();
    const names = Object.keys(osmandParametersSchema.shape).filter((name) => name !== 'id');
    const value = fc.oneof(fc.string({ unit: 'binary' }), fc.double(), fc.bigInt()).map(String);
    const parameters = fc.dictionary(fc.constantFrom(...names), value);

    await fc.assert(
      fc.asyncProperty(parameters, async (values) => {
        const query = new URLSearchParams({ lat: '48', lon: '11', ...values });
        expect((await sendQuery(query.toString())).status).toBe(200);
      }),
      { seed: 4, numRuns: 150 },
    );
  });
});

describe('OsmAnd JSON', () => {
  function buildBody(coords) {
    const location = {
      timestamp: getTimeAt(-1),
      coords: { latitude: 48.2, longitude: 11.6, ...coords },
    };
    return { device_id: TRACKER_ID, location };
  }

  it('converts metres per second to km/h', async () => {
    const { client, url, getTrack } = await createOsmandClient();

    await client.post(url, buildBody({ speed: 10, heading: 12 }));

    expect(await getTrack()).toMatchObject([{ at: getTimeAt(-1), speedKmh: 36, headingDeg: 12 }]);
  });

  it('reads a negative speed and heading as unknown', async () => {
    const { client, url, getTrack } = await createOsmandClient();

    await client.post(url, buildBody({ speed: -1, heading: -1 }));

    expect(await getTrack()).toMatchObject([{ speedKmh: null, headingDeg: null }]);
  });
});

describe('OsmAnd heartbeats', () => {
  it('keeps a parked vehicle online at the same coordinates', async () => {
    const { sendFixes, sendQuery, getVehicle } = await createOsmandClient();
    await sendFixes(buildFix(-30, { speedKmh: 0 }));

    await sendQuery('batt=50');

    expect(await getVehicle()).toMatchObject({ status: 'idle', lastPosition: buildFix(0) });
  });

  it('is discarded after a moving fix', async () => {
    const { sendFixes, sendQuery, getVehicle } = await createOsmandClient();
    await sendFixes(buildFix(-30, { speedKmh: 40 }));

    await sendQuery('batt=50');

    expect((await getVehicle()).status).toBe('offline');
  });

  it('is discarded without an earlier fix', async () => {
    const { sendQuery } = await createOsmandClient();

    expect((await sendQuery('batt=50')).body.discardedItems).toEqual([
      { index: 0, reason: 'no_coordinates' },
    ]);
  });

  it('does not date the latest coordinates earlier', async () => {
    const { sendFixes, sendQuery, getTrack } = await createOsmandClient();
    await sendFixes(buildFix(0, { speedKmh: 0 }));

    await sendQuery(`timestamp=${EPOCH_SECONDS - 600}`);

    expect(await getTrack()).toHaveLength(1);
  });
});
