import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { createTank } from '../../support/tanks.ts';
import type { RetryingClient } from '../retryingClient.ts';

/** Each cycle drops by `DROP_T` per reading, and its last level is the first below the alarm. */
export const LEVELS_T = [24, 20, 16, 12, 8, 4];
export const DROP_T = 4;
const START_TIME = new Date('2021-01-01T00:00:00Z');

/** A tank drains into its alarm and is refilled, again and again. */
export async function createTankWorkload(client: RetryingClient, company, database) {
  const gateway = await company.createIngestClient();
  const tank = await createTank(database, company);
  const readings = [];
  const refillIds: string[] = [];

  async function runCycle() {
    for (const rawT of LEVELS_T) {
      const reading = { at: addHours(START_TIME, readings.length), rawT };
      await client.post(gateway, '/ingest/tank-readings', {
        readings: [{ sensorId: tank.sensorId, ...reading }],
      });
      readings.push(reading);
    }
    const id = randomUUID();
    await client.post(company.manager, `/tanks/${tank.id}/refills`, { id, addedT: 20 });
    refillIds.push(id);
  }

  return { workers: [runCycle], readings, refillIds };
}
