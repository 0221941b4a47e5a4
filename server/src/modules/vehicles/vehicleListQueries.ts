import { subMilliseconds } from 'date-fns';
import { and, count, eq, gt, isNotNull, lt, lte, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { getSingleRow, type Queryable } from '../../db/client.ts';
import { IS_OPEN_TRIP, trips } from '../../db/schema/dispatch.ts';
import { users } from '../../db/schema/users.ts';
import { livePositions, vehicles } from '../../db/schema/vehicles.ts';
import { countWhere } from '../../db/statements.ts';
import { addCalendarDays, getLocalDate } from '../../lib/calendar.ts';
import { buildPage, decodeCursor } from '../../lib/pagination.ts';
import { nameSchema } from '../../lib/schemas.ts';
import { matchText } from '../../lib/search.ts';
import type { Company } from '../auth/schemas.ts';
import type { VehicleGroup, VehiclePage, VehicleQuery } from './schemas.ts';
import { findVehicles } from './vehicleQueries.ts';
import { EXPIRY_WARNING_DAYS, OFFLINE_AFTER_MS } from './vehicleRules.ts';

const sortKeySchema = z.tuple([nameSchema]);

function getGroupConditions(company: Company, now: Date): Record<VehicleGroup, SQL | undefined> {
  const isActive = eq(vehicles.active, true);
  const lastWarningDate = addCalendarDays(getLocalDate(now, company.timeZone), EXPIRY_WARNING_DAYS);
  return {
    all: undefined,
    active: isActive,
    on_trip: isNotNull(trips.id),
    offline: and(isActive, lt(livePositions.at, subMilliseconds(now, OFFLINE_AFTER_MS))),
    expiring: and(isActive, lte(vehicles.serviceExpiry, lastWarningDate)),
    inactive: eq(vehicles.active, false),
  };
}

/** `located` counts the active vehicles that have a position, however old. */
export async function countVehicles(
  db: Queryable,
  company: Company,
  now: Date,
  where?: SQL,
): Promise<Record<VehicleGroup | 'located', number>> {
  const conditions = getGroupConditions(company, now);
  const rows = await db
    .select({
      all: count(),
      active: countWhere(conditions.active),
      on_trip: countWhere(conditions.on_trip),
      offline: countWhere(conditions.offline),
      expiring: countWhere(conditions.expiring),
      inactive: countWhere(conditions.inactive),
      located: countWhere(and(conditions.active, isNotNull(livePositions.at))),
    })
    .from(vehicles)
    .leftJoin(users, eq(users.id, vehicles.driverId))
    .leftJoin(livePositions, eq(livePositions.vehicleId, vehicles.id))
    .leftJoin(trips, and(eq(trips.vehicleId, vehicles.id), IS_OPEN_TRIP))
    .where(and(eq(vehicles.companyId, company.id), where));
  return getSingleRow(rows);
}

export async function listVehicles(
  { db, getNow }: ServerContext,
  company: Company,
  { search, group, limit, cursor }: VehicleQuery,
): Promise<VehiclePage> {
  const now = getNow();
  const isMatch = matchText(search, [vehicles.plate, vehicles.trackerId, users.name]);
  const isInGroup = getGroupConditions(company, now)[group];
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const where = and(isMatch, isInGroup, sortKey && gt(vehicles.plate, sortKey[0]));

  const [rows, counts] = await Promise.all([
    findVehicles(db, company, now, { where, limit: limit + 1 }),
    countVehicles(db, company, now, isMatch),
  ]);
  return { ...buildPage(rows, limit, ({ plate }) => [plate]), counts };
}
