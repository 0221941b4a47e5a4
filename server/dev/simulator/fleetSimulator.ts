import { addSeconds, max, subHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { tasks, type TripRow } from '../../src/db/schema/dispatch.ts';
import { repeatWhileListening } from '../../src/plugins/maintenance.ts';
import { OFFLINE_PLATE } from '../seed/dispatch/todayPlan.ts';
import { SAMPLE_COMPANY_ID } from '../seed/sampleCompany.ts';
import { createIngestClient } from './ingestClient.ts';
import { HISTORY_HOURS, loadFleet, type SimulatedVehicle } from './simulatedFleet.ts';
import { actAsDispatcher, actAsDriver, DISPATCHER_NAME } from './simulatedPeople.ts';
import { getMotion } from './vehicleMotion.ts';

const STEP_INTERVAL_MS = 3_000;
const BACKFILL_INTERVAL_SECONDS = 30;
const BATCH_SIZE = 500;
/** A trip that the user assigns runs this many times faster, so that it ends within a quarter of an hour. */
const USER_TRIP_PACE = 6;

/** The current fix, after those for the time that the server was off, so that there is a track to replay. */
function listNewFixes(vehicle: SimulatedVehicle, now: Date): object[] {
  const lastAt = vehicle.plate === OFFLINE_PLATE ? vehicle.livePositionAt : now;
  const firstAt = max([subHours(now, HISTORY_HOURS), vehicle.lastStoredAt ?? 0]);
  const fixes = [];
  for (let at = lastAt; at && at > firstAt; at = addSeconds(at, -BACKFILL_INTERVAL_SECONDS)) {
    const { lat, lng, speedKmh } = getMotion(vehicle, at);
    fixes.push({ trackerId: vehicle.trackerId, at, lat, lng, speedKmh, ignition: speedKmh > 0 });
  }
  return fixes.reverse();
}

/** Returns the function that advances the sample company's fleet to the current time. */
export async function createFleetSimulator(app: FastifyInstance): Promise<() => Promise<void>> {
  const { context } = app;
  const post = await createIngestClient(app, 'Fleet simulator');
  const startedAt = context.getNow();
  const isSampleTask = eq(tasks.companyId, SAMPLE_COMPANY_ID);
  const existingTasks = await context.db.select({ id: tasks.id }).from(tasks).where(isSampleTask);
  const ownTaskIds = new Set(existingTasks.map((task) => task.id));

  const getPace = ({ assignedAt, stageAuthors }: TripRow): number =>
    assignedAt >= startedAt && stageAuthors.assigned?.userName !== DISPATCHER_NAME
      ? USER_TRIP_PACE
      : 1;

  return async function simulateFleet(): Promise<void> {
    const now = context.getNow();
    const fixes = (await loadFleet(context, getPace)).flatMap((vehicle) =>
      listNewFixes(vehicle, now),
    );
    while (fixes.length > 0)
      await post('/ingest/positions', { positions: fixes.splice(0, BATCH_SIZE) });

    const fleet = await loadFleet(context, getPace);
    for (const trip of fleet.flatMap((vehicle) => vehicle.trips)) await actAsDriver(context, trip);
    await actAsDispatcher(context, fleet, ownTaskIds);
  };
}

export async function registerFleetSimulator(app: FastifyInstance): Promise<void> {
  repeatWhileListening(app, STEP_INTERVAL_MS, await createFleetSimulator(app));
}
