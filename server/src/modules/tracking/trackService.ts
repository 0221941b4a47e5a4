import { subHours } from 'date-fns';
import { and, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { Queryable } from '../../db/client.ts';
import { positions } from '../../db/schema/positions.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { selectRows } from '../../db/selectRows.ts';
import { requireFound } from '../../lib/refusal.ts';
import type { Company } from '../auth/schemas.ts';
import { OFFLINE_AFTER_MS } from '../vehicles/vehicleRules.ts';
import type { Track } from './schemas.ts';

/** A longer track is thinned evenly. Its ends, and the fixes on both sides of a gap, are kept too. */
export const MAX_TRACK_POINT_COUNT = 1_500;

const IN_TIME_ORDER = sql`over (order by ${positions.at} rows unbounded preceding)`;
const MAX_INTERVAL = sql`${OFFLINE_AFTER_MS} * interval '1 millisecond'`;
const IS_AFTER_GAP = sql<boolean>`coalesce(${positions.at} - lag(${positions.at}) ${IN_TIME_ORDER} > ${MAX_INTERVAL}, false)`;
const ENDS_SEGMENT = sql<boolean>`coalesce(lead(${positions.at}) ${IN_TIME_ORDER} - ${positions.at} > ${MAX_INTERVAL}, true)`;

async function getPlate(db: Queryable, companyId: string, vehicleId: string): Promise<string> {
  const rows = await db
    .select({ plate: vehicles.plate })
    .from(vehicles)
    .where(and(eq(vehicles.id, vehicleId), eq(vehicles.companyId, companyId)));
  return requireFound(rows, 'truck').plate;
}

export async function getTrack(
  { db, getNow }: ServerContext,
  company: Company,
  vehicleId: string,
  hours: number,
): Promise<Track> {
  const isOfVehicle = eq(positions.vehicleId, vehicleId);
  const isInPeriod = and(isOfVehicle, gte(positions.at, subHours(getNow(), hours)));
  const [plate, fixCount] = await Promise.all([
    getPlate(db, company.id, vehicleId),
    db.$count(positions, isInPeriod),
  ]);
  const stride = Math.ceil(fixCount / MAX_TRACK_POINT_COUNT) || 1;

  // Only the times, since a window copies every column of every fix.
  const times = db
    .select({
      at: positions.at,
      index: sql<number>`row_number() ${IN_TIME_ORDER} - 1`.as('index'),
      isAfterGap: IS_AFTER_GAP.as('is_after_gap'),
      endsSegment: ENDS_SEGMENT.as('ends_segment'),
    })
    .from(positions)
    .where(isInPeriod)
    .as('times');

  const { accuracyM, ...columns } = getTableColumns(positions);
  const { index, isAfterGap, endsSegment } = times;
  const items = await selectRows(db, { ...columns, isAfterGap }, (selection) =>
    db
      .select(selection)
      .from(times)
      .innerJoin(positions, and(isOfVehicle, eq(positions.at, times.at)))
      .where(sql`${index} % ${stride} = 0 or ${isAfterGap} or ${endsSegment}`)
      .orderBy(times.at),
  );
  return { plate, items };
}
