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
  const isInPeriod = and(
    eq(positions.vehicleId, vehicleId),
    gte(positions.at, subHours(getNow(), hours)),
  );
  const [plate, fixCount] = await Promise.all([
    getPlate(db, company.id, vehicleId),
    db.$count(positions, isInPeriod),
  ]);
  const stride = Math.ceil(fixCount / MAX_TRACK_POINT_COUNT) || 1;

  const fixes = db
    .select({
      ...getTableColumns(positions),
      index: sql<number>`row_number() ${IN_TIME_ORDER} - 1`.as('index'),
      isAfterGap: IS_AFTER_GAP.as('is_after_gap'),
      endsSegment: ENDS_SEGMENT.as('ends_segment'),
    })
    .from(positions)
    .where(isInPeriod)
    .as('fixes');

  const { at, lat, lng, speedKmh, headingDeg, ignition, source, trackerId, isAfterGap } = fixes;
  const fields = {
    vehicleId: fixes.vehicleId,
    at,
    lat,
    lng,
    speedKmh,
    headingDeg,
    ignition,
    source,
    trackerId,
    isAfterGap,
  };
  const items = await selectRows(db, fields, (selection) =>
    db
      .select(selection)
      .from(fixes)
      .where(sql`${fixes.index} % ${stride} = 0 or ${isAfterGap} or ${fixes.endsSegment}`)
      .orderBy(at),
  );
  return { plate, items };
}
