import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.ts';
import { buildFix, createTrackedVehicle } from './support.ts';

const server = setUpTestServer();
const createPhoneVehicle = () => createTrackedVehicle(server, { trackerId: null });

describe('POST /positions', () => {
  it('stores ten fixes of one delayed callback with their own times', async () => {
    const { sendPhoneFixes, getTrack } = await createPhoneVehicle();
    const fixes = Array.from({ length: 10 }, (_, index) => buildFix(index - 10));

    await sendPhoneFixes(...fixes);

    expect(await getTrack()).toMatchObject(fixes.map((fix) => ({ ...fix, source: 'phone' })));
  });

  it('discards the fixes for a vehicle with a tracker', async () => {
    const { sendPhoneFixes } = await createTrackedVehicle(server);

    expect((await sendPhoneFixes(buildFix(0))).body).toEqual({
      storedCount: 0,
      discardedItems: [{ index: 0, reason: 'has_tracker' }],
    });
  });

  it('moves neither vehicle with fixes queued before the driver changed vehicle', async () => {
    const { company, vehicle, sendPhoneFixes } = await createPhoneVehicle();
    const nextVehicle = await company.createVehicle({ driverId: null });
    await company.manager.patch(`/vehicles/${nextVehicle.id}`, { driverId: vehicle.driverId });

    const response = await sendPhoneFixes(buildFix(0));

    expect(response.body.discardedItems).toEqual([{ index: 0, reason: 'not_assigned' }]);
    expect((await company.manager.get('/map')).body.vehicles).toMatchObject([
      { lastPosition: null },
      { lastPosition: null },
    ]);
  });

  it('answers 404 for a vehicle of another company', async () => {
    const { vehicle } = await createPhoneVehicle();
    const { vehicle: foreignVehicle } = await createPhoneVehicle();

    const body = { vehicleId: foreignVehicle.id, positions: [buildFix(0)] };

    expect((await vehicle.driver.post('/positions', body)).status).toBe(404);
  });
});

describe('GET /positions/sharing', () => {
  it.each([
    [{ trackerId: null }, true],
    [{ trackerId: 'unit-7' }, false],
    [{ trackerId: null, active: false }, false],
  ])('for a vehicle with %o, shouldReport is %s', async (values, shouldReport) => {
    const { vehicle } = await createTrackedVehicle(server, values);

    expect((await vehicle.driver.get('/positions/sharing')).body).toEqual({
      vehicle: {
        id: vehicle.id,
        plate: vehicle.plate,
        active: vehicle.active,
        isServiceExpired: false,
      },
      shouldReport,
    });
  });

  it.each([
    ['today', '2027-03-10', false],
    ['yesterday', '2027-03-09', true],
  ])(
    'for a service expiry of %s (%s), isServiceExpired is %s',
    async (_, serviceExpiry, isServiceExpired) => {
      const { vehicle } = await createTrackedVehicle(server, { serviceExpiry });

      const { body } = await vehicle.driver.get('/positions/sharing');

      expect(body.vehicle).toMatchObject({ isServiceExpired });
    },
  );

  it('has no vehicle for a driver without one', async () => {
    const { company } = await createPhoneVehicle();
    const driver = await company.createDriver();

    expect((await driver.get('/positions/sharing')).body).toEqual({
      vehicle: null,
      shouldReport: false,
    });
  });
});

describe('POST /positions/permission-refusal', () => {
  it('makes an offline phone-tracked vehicle assignable, without a location', async () => {
    const { vehicle, sendPhoneFixes, getVehicle } = await createPhoneVehicle();
    await sendPhoneFixes(buildFix(-10));

    await vehicle.driver.post('/positions/permission-refusal');

    expect(await getVehicle()).toMatchObject({ lastPosition: null, unavailableReason: null });
  });

  it('keeps the position of a vehicle with a tracker', async () => {
    const { vehicle, sendFixes, getVehicle } = await createTrackedVehicle(server);
    await sendFixes(buildFix(0));

    await vehicle.driver.post('/positions/permission-refusal');

    expect((await getVehicle()).lastPosition).toMatchObject(buildFix(0));
  });
});
