import { subHours } from 'date-fns';
import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { queryBuilder, type Queryable } from '../../db/client.ts';
import { positions } from '../../db/schema/positions.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { prepareRowQuery } from '../../db/selectRows.ts';
import { requireFound } from '../../lib/refusal.ts';
import type { Company } from '../auth/schemas.ts';
import { OFFLINE_AFTER_MS } from '../vehicles/vehicleRules.ts';
import type { Track } from './schemas.ts';

/** A longer track is thinned evenly. Its ends, and the fixes on both sides of a gap, are kept too. */
export const MAX_TRACK_POINT_COUNT = 1_500;

const IS_OF_VEHICLE = eq(positions.vehicleId, sql.placeholder('vehicleId'));

// An index-only scan gives the times. Each fix is on another heap page, so only kept ones are read.
// OFFSET keeps PostgreSQL from inlining the array into each expression that uses it.
const TRACK_INDEXES = sql`(
  select array(
    select ${positions.at} from ${positions}
    where ${IS_OF_VEHICLE} and ${positions.at} >= ${sql.placeholder('since')} order by 1
  ) as fix_times offset 0
) as track cross join generate_subscripts(fix_times, 1) as fix_index`;

const MAX_INTERVAL = sql`${OFFLINE_AFTER_MS} * interval '1 millisecond'`;
const STRIDE = sql`1 + (cardinality(fix_times) - 1) / ${MAX_TRACK_POINT_COUNT}`;
const IS_AFTER_GAP = sql<boolean>`coalesce(fix_times[fix_index] - fix_times[fix_index - 1] > ${MAX_INTERVAL}, false)`;
const ENDS_SEGMENT = sql`coalesce(fix_times[fix_index + 1] - fix_times[fix_index] > ${MAX_INTERVAL}, true)`;

// LIMIT keeps the planner from joining all of the vehicle's positions.
const fix = queryBuilder
  .select()
  .from(positions)
  .where(and(IS_OF_VEHICLE, eq(positions.at, sql`fix_times[fix_index]`)))
  .limit(1)
  .as('fix');

const findTrackPoints = prepareRowQuery(
  {
    vehicleId: fix.vehicleId,
    at: fix.at,
    lat: fix.lat,
    lng: fix.lng,
    speedKmh: fix.speedKmh,
    headingDeg: fix.headingDeg,
    ignition: fix.ignition,
    source: fix.source,
    trackerId: fix.trackerId,
    isAfterGap: IS_AFTER_GAP,
  },
  (selection) =>
    queryBuilder
      .select(selection)
      .from(TRACK_INDEXES)
      .crossJoinLateral(fix)
      .where(sql`(fix_index - 1) % (${STRIDE}) = 0 or ${IS_AFTER_GAP} or ${ENDS_SEGMENT}`)
      .orderBy(sql`fix_index`),
);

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
  const plate = await getPlate(db, company.id, vehicleId);
  return {
    plate,
    items: await findTrackPoints(db, { vehicleId, since: subHours(getNow(), hours) }),
  };
}
