import { createCompany, PLANT_COORDINATES } from '../support/factories.ts';
import { START_TIME, type TestServer } from '../support/testServer.ts';

export const TRACKER_ID = 'unit-42';
export const ROAD_COORDINATES = { lat: 48.125, lng: 11.5 };

/** The ISO time `minutes` from the start of the test's clock. */
export function getTimeAt(minutes: number) {
  return new Date(START_TIME.getTime() + minutes * 60_000).toISOString();
}

export function buildFix(minutes: number, overrides = {}) {
  return { at: getTimeAt(minutes), ...PLANT_COORDINATES, ...overrides };
}

/** A company with one vehicle, which has a tracker unless `vehicleValues` removes it. */
export async function createTrackedVehicle(server: TestServer, vehicleValues = {}) {
  const company = await createCompany(server);
  const vehicle = await company.createVehicle({ trackerId: TRACKER_ID, ...vehicleValues });
  const gateway = await company.createIngestClient();
  const read = async (url: string) => (await company.dispatcher.get(url)).body;
  return {
    company,
    vehicle,
    gateway,
    sendFixes: (...fixes) =>
      gateway.post('/ingest/positions', {
        positions: fixes.map((fix) => ({ trackerId: TRACKER_ID, ...fix })),
      }),
    sendPhoneFixes: (...positions) =>
      vehicle.driver.post('/positions', { vehicleId: vehicle.id, positions }),
    getVehicle: () => read(`/vehicles/${vehicle.id}`),
    getTrack: async () => (await read(`/vehicles/${vehicle.id}/positions?hours=12`)).items,
  };
}
