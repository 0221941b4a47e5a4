import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { queryBuilder, type Queryable } from '../../db/client.ts';
import { IS_OPEN_TRIP, trips, type TripRow } from '../../db/schema/dispatch.ts';
import { plants } from '../../db/schema/sites.ts';
import { users } from '../../db/schema/users.ts';
import { livePositions, vehicles, type VehicleRow } from '../../db/schema/vehicles.ts';
import { prepareRowQuery } from '../../db/selectRows.ts';
import { getLocalDate } from '../../lib/calendar.ts';
import { requireFound } from '../../lib/refusal.ts';
import type { Company } from '../auth/schemas.ts';
import type { Vehicle } from './schemas.ts';
import {
  EXPIRY_WARNING_DAYS,
  getOfflineAt,
  getUnavailableReason,
  getVehicleStatus,
  getWorkStatus,
  type VehicleFacts,
} from './vehicleRules.ts';

const { companyId, driverId, livePositionClearedAt, ...VEHICLE_COLUMNS } =
  getTableColumns(vehicles);
const { vehicleId: positionVehicleId, ...POSITION_COLUMNS } = getTableColumns(livePositions);

interface VehicleFilter {
  where?: SQL;
  limit?: number;
}

type VehicleQuery = (
  db: Queryable,
  company: Pick<Company, 'id' | 'timeZone'>,
  now: Date,
) => Promise<Vehicle[]>;

interface JoinedVehicle extends Pick<Vehicle, 'plantName' | 'serviceDaysLeft' | 'lastPosition'> {
  vehicle: Pick<VehicleRow, keyof typeof VEHICLE_COLUMNS>;
  driver: (NonNullable<Vehicle['driver']> & { active: boolean }) | null;
  openTrip: Pick<TripRow, 'id' | 'taskId' | 'status'> | null;
}

function toVehicle(joined: JoinedVehicle, ownerId: string, now: Date): Vehicle {
  const { vehicle } = joined;
  const openTrip = joined.openTrip as Vehicle['openTrip'];
  const facts: VehicleFacts = {
    active: vehicle.active,
    hasActiveDriver: joined.driver?.active ?? false,
    lastPositionAt: joined.lastPosition?.at ?? null,
    openTripStatus: openTrip?.status ?? null,
    serviceDaysLeft: joined.serviceDaysLeft,
  };
  // Listed field by field: spreading two rows into one object is several times slower.
  return {
    id: vehicle.id,
    companyId: ownerId,
    plate: vehicle.plate,
    trackerId: vehicle.trackerId,
    capacityM3: vehicle.capacityM3,
    active: vehicle.active,
    plantId: vehicle.plantId,
    plantName: joined.plantName,
    driverId: joined.driver?.id ?? null,
    driver: joined.driver,
    serviceExpiry: vehicle.serviceExpiry,
    serviceDaysLeft: joined.serviceDaysLeft,
    waitingSince: vehicle.waitingSince,
    lastPosition: joined.lastPosition,
    openTrip,
    isServiceExpiring: joined.serviceDaysLeft <= EXPIRY_WARNING_DAYS,
    status: getVehicleStatus(facts, now),
    offlineAt: getOfflineAt(facts),
    workStatus: getWorkStatus(facts),
    unavailableReason: getUnavailableReason(facts, now),
  };
}

/** The query reads a company's vehicles in plate order, with everything derived from them. */
function prepareVehicleQuery(filter: VehicleFilter, name?: string): VehicleQuery {
  const fields = {
    vehicle: VEHICLE_COLUMNS,
    plantName: plants.name,
    serviceDaysLeft: sql<number>`${vehicles.serviceExpiry} - ${sql.placeholder('today')}::date`,
    driver: { id: users.id, name: users.name, phone: users.phone, active: users.active },
    lastPosition: POSITION_COLUMNS,
    openTrip: { id: trips.id, taskId: trips.taskId, status: trips.status },
  };
  const findRows = prepareRowQuery(
    fields,
    (selection) => {
      const query = queryBuilder
        .select(selection)
        .from(vehicles)
        .innerJoin(plants, eq(plants.id, vehicles.plantId))
        .leftJoin(users, eq(users.id, driverId))
        .leftJoin(livePositions, eq(positionVehicleId, vehicles.id))
        .leftJoin(trips, and(eq(trips.vehicleId, vehicles.id), IS_OPEN_TRIP))
        .where(and(eq(companyId, sql.placeholder('companyId')), filter.where))
        .orderBy(vehicles.plate);
      return filter.limit === undefined ? query : query.limit(filter.limit);
    },
    name,
  );

  return async (db, company, now) => {
    const rows = await findRows(db, {
      companyId: company.id,
      today: getLocalDate(now, company.timeZone),
    });
    return rows.map((row) => toVehicle(row, company.id, now));
  };
}

export const findActiveVehicles = prepareVehicleQuery(
  { where: eq(vehicles.active, true) },
  'find_active_vehicles',
);

export function findVehicles(
  db: Queryable,
  company: Pick<Company, 'id' | 'timeZone'>,
  now: Date,
  filter: VehicleFilter,
): Promise<Vehicle[]> {
  return prepareVehicleQuery(filter)(db, company, now);
}

export async function requireVehicle(
  db: Queryable,
  company: Pick<Company, 'id' | 'timeZone'>,
  now: Date,
  vehicleId: string,
): Promise<Vehicle> {
  return requireFound(
    await findVehicles(db, company, now, { where: eq(vehicles.id, vehicleId) }),
    'truck',
  );
}
