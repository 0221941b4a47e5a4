import { addMinutes, max, subDays, subMinutes } from 'date-fns';
import { and, eq, gte, notInArray } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../src/context.ts';
import { tankRefills, tanks, type TankRow } from '../../src/db/schema/tanks.ts';
import { users } from '../../src/db/schema/users.ts';
import { getSingleRow } from '../../src/db/client.ts';
import { repeatWhileListening } from '../../src/plugins/maintenance.ts';
import { SAMPLE_COMPANY_ID as companyId } from '../seed/sampleCompany.ts';
import { SILENT_SENSOR_IDS } from '../seed/sampleTanks.ts';
import { createIngestClient, type PostToIngest } from './ingestClient.ts';
import { FULL_FRACTION, getDeliveryT, getUsageT, REORDER_FRACTION } from './mortarUsage.ts';

const REPORT_INTERVAL_MS = 60_000;
/** After the server was off, the missed time is filled in at this interval. */
const BACKFILL_INTERVAL_MINUTES = 15;
const MAX_BACKFILL_DAYS = 35;
const BATCH_SIZE = 500;

function getReadingTimes(lastReadingAt: Date, now: Date): Date[] {
  const start = max([lastReadingAt, subDays(now, MAX_BACKFILL_DAYS)]);
  const times: Date[] = [];
  for (
    let at = addMinutes(start, BACKFILL_INTERVAL_MINUTES);
    at < now;
    at = addMinutes(at, BACKFILL_INTERVAL_MINUTES)
  )
    times.push(at);
  return [...times, now];
}

async function recordDelivery(
  { db }: ServerContext,
  tankId: string,
  at: Date,
  addedT: number,
): Promise<void> {
  const operator = getSingleRow(
    await db
      .select()
      .from(users)
      .where(and(eq(users.companyId, companyId), eq(users.role, 'manager')))
      .limit(1),
  );
  await db
    .insert(tankRefills)
    .values({ tankId, at: subMinutes(at, 1), addedT, userId: operator.id });
}

/** Continues a tank's level. A tank in alarm stays low until someone records a refill in the app. */
async function reportTank(
  context: ServerContext,
  post: PostToIngest,
  tank: TankRow,
): Promise<void> {
  const { id: tankId, sensorId, capacityT, offsetT } = tank;
  const now = context.getNow();
  let previousAt = tank.lastReadingAt ?? now;
  const newRefills = await context.db
    .select()
    .from(tankRefills)
    .where(and(eq(tankRefills.tankId, tankId), gte(tankRefills.at, previousAt)));
  const refilledT = newRefills.reduce((totalT, { addedT }) => totalT + addedT, 0);
  const lastLevelT = tank.lastRawT === null ? capacityT * FULL_FRACTION : tank.lastRawT + offsetT;
  let levelT = Math.min(lastLevelT + refilledT, capacityT);

  const readings = [];
  for (const at of getReadingTimes(previousAt, now)) {
    const elapsedMinutes = (at.getTime() - previousAt.getTime()) / 60_000;
    const usageT = tank.alarm
      ? 0
      : getUsageT(capacityT, at, Math.min(elapsedMinutes, BACKFILL_INTERVAL_MINUTES));
    levelT -= usageT;
    if (usageT > 0 && levelT < capacityT * REORDER_FRACTION) {
      const addedT = getDeliveryT(capacityT, levelT);
      await recordDelivery(context, tankId, at, addedT);
      levelT += addedT;
    }
    readings.push({ sensorId, at, rawT: levelT - offsetT });
    previousAt = at;
  }
  while (readings.length > 0)
    await post('/ingest/tank-readings', { readings: readings.splice(0, BATCH_SIZE) });
}

/** Reports every minute for each of the sample company's sensors, apart from the silent ones. */
export async function registerSensorSimulator(app: FastifyInstance): Promise<void> {
  const post = await createIngestClient(app, 'Sensor simulator');
  repeatWhileListening(app, REPORT_INTERVAL_MS, async function simulateSensors(context) {
    const reportingTanks = await context.db
      .select()
      .from(tanks)
      .where(and(eq(tanks.companyId, companyId), notInArray(tanks.sensorId, SILENT_SENSOR_IDS)));
    for (const tank of reportingTanks) await reportTank(context, post, tank);
  });
}
