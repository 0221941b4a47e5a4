import { subHours } from 'date-fns';
import { and, desc, eq, gte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { Queryable } from '../../db/client.ts';
import { tankCalibrations, tankReadings, tankRefills } from '../../db/schema/tanks.ts';
import { mergeByTime } from './readingRules.ts';
import type { TankChart } from './schemas.ts';
import { getTank } from './tankQueries.ts';

const CHART_HOURS = 7 * 24;

/** At most two points an hour, however often the sensor reports, and no low or high is lost. */
async function findHourlyExtremes(
  db: Queryable,
  tankId: string,
  from: Date,
): Promise<TankChart['points']> {
  // Arrays compare element by element, so each aggregate carries its reading's time along.
  const levelAndTime = sql`array[${tankReadings.remainingT}, extract(epoch from ${tankReadings.at}) * 1000]::float8[]`;
  const rows = await db
    .select({
      lowest: sql<[number, number]>`min(${levelAndTime})`,
      highest: sql<[number, number]>`max(${levelAndTime})`,
    })
    .from(tankReadings)
    .where(and(eq(tankReadings.tankId, tankId), gte(tankReadings.at, from)))
    .groupBy(sql`date_trunc('hour', ${tankReadings.at}, 'UTC')`);
  return rows
    .flatMap(({ lowest, highest }) => [lowest, highest])
    .map(([remainingT, timeMs]) => ({ at: new Date(timeMs), remainingT }));
}

export async function getTankChart(
  { db, getNow }: ServerContext,
  companyId: string,
  tankId: string,
): Promise<TankChart> {
  const to = getNow();
  const from = subHours(to, CHART_HOURS);
  await getTank(db, companyId, tankId, to);
  const [extremes, latestReadings, calibrations, refills] = await Promise.all([
    findHourlyExtremes(db, tankId, from),
    db
      .select({ at: tankReadings.at, remainingT: tankReadings.remainingT })
      .from(tankReadings)
      .where(and(eq(tankReadings.tankId, tankId), gte(tankReadings.at, from)))
      .orderBy(desc(tankReadings.at))
      .limit(1),
    db
      .select({ at: tankCalibrations.at, remainingT: tankCalibrations.actualT })
      .from(tankCalibrations)
      .where(and(eq(tankCalibrations.tankId, tankId), gte(tankCalibrations.at, from))),
    db
      .select()
      .from(tankRefills)
      .where(and(eq(tankRefills.tankId, tankId), gte(tankRefills.at, from)))
      .orderBy(tankRefills.at),
  ]);
  return {
    from,
    to,
    points: mergeByTime([...extremes, ...latestReadings, ...calibrations]),
    refills,
  };
}
