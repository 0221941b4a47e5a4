import { subHours } from 'date-fns';
import { and, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { positions } from '../../db/schema/positions.ts';
import type { Company } from '../auth/schemas.ts';
import { requireVehicle } from '../vehicles/vehicleQueries.ts';
import { OFFLINE_AFTER_MS } from '../vehicles/vehicleRules.ts';
import type { Track } from './schemas.ts';

/** A longer track is thinned evenly. Its ends, and the fixes on both sides of a gap, are kept too. */
export const MAX_TRACK_POINT_COUNT = 2_000;

export async function getTrack(
  { db, getNow }: ServerContext,
  company: Company,
  vehicleId: string,
  hours: number,
): Promise<Track> {
  const now = getNow();
  const { plate } = await requireVehicle(db, company, now, vehicleId);

  const isInPeriod = and(
    eq(positions.vehicleId, vehicleId),
    gte(positions.at, subHours(now, hours)),
  );
  const stride = Math.ceil((await db.$count(positions, isInPeriod)) / MAX_TRACK_POINT_COUNT) || 1;

  const inTimeOrder = sql`over (order by ${positions.at})`;
  const maxInterval = sql`${OFFLINE_AFTER_MS} * interval '1 millisecond'`;
  const fixes = db
    .select({
      ...getTableColumns(positions),
      index: sql<number>`row_number() ${inTimeOrder} - 1`.as('index'),
      isAfterGap:
        sql<boolean>`coalesce(${positions.at} - lag(${positions.at}) ${inTimeOrder} > ${maxInterval}, false)`.as(
          'is_after_gap',
        ),
      endsSegment:
        sql<boolean>`coalesce(lead(${positions.at}) ${inTimeOrder} - ${positions.at} > ${maxInterval}, true)`.as(
          'ends_segment',
        ),
    })
    .from(positions)
    .where(isInPeriod)
    .as('fixes');

  const items = await db
    .select()
    .from(fixes)
    .where(sql`${fixes.index} % ${stride} = 0 or ${fixes.isAfterGap} or ${fixes.endsSegment}`)
    .orderBy(fixes.at);
  return { plate, items };
}
