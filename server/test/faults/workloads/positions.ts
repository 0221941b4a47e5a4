import { PLANT_COORDINATES } from '../../support/factories.ts';
import type { RetryingClient } from '../retryingClient.ts';

const BATCH_SIZE = 5;

/** One vehicle each reports by a gateway's batches, by OsmAnd and from its driver's phone. */
export async function createPositionWorkload(client: RetryingClient, company) {
  const gateway = await company.createIngestClient();
  const startMs = Date.now() - 24 * 3_600_000;
  const fixes = [];

  async function createWorker(trackerId: string | null, batchSize: number, sendBatch) {
    const vehicle = await company.createVehicle({ trackerId });
    return async (batchIndex: number) => {
      const batch = Array.from({ length: batchSize }, (_, offset) => {
        const index = batchIndex * batchSize + offset;
        const at = new Date(startMs + index * 100);
        return { at, lat: 49 + (index % 1_000) / 1_024, lng: PLANT_COORDINATES.lng };
      });
      await sendBatch(vehicle, batch);
      fixes.push(...batch.map((fix) => ({ vehicleId: vehicle.id, ...fix })));
    };
  }

  const workers = [
    await createWorker('gateway-unit', BATCH_SIZE, ({ trackerId }, batch) =>
      client.post(gateway, '/ingest/positions', {
        positions: batch.map((fix) => ({ trackerId, ...fix })),
      }),
    ),
    await createWorker('osmand-unit', 1, ({ trackerId }, [{ at, lat, lng }]) =>
      client.post(gateway, `/ingest/osmand/${gateway.token}`, {
        device_id: trackerId,
        location: { timestamp: at, coords: { latitude: lat, longitude: lng } },
      }),
    ),
    await createWorker(null, BATCH_SIZE, ({ id, driver }, positions) =>
      client.post(driver, '/positions', { vehicleId: id, positions }),
    ),
  ];
  return { workers, fixes };
}
