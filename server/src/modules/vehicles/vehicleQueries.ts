import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { IS_OPEN_TRIP, trips } from '../../db/schema/dispatch.ts';
import { plants } from '../../db/schema/sites.ts';
import { users } from '../../db/schema/users.ts';
import { livePositions, vehicles } from '../../db/schema/vehicles.ts';
import { selectRows } from '../../db/selectRows.ts';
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

/** Reads a company's vehicles in plate order, with everything derived from them, in one query. */
export async function findVehicles(
  db: Queryable,
  company: Pick<Company, 'id' | 'timeZone'>,
  now: Date,
  filter: VehicleFilter = {},
): Promise<Vehicle[]> {
  const fields = {
    vehicle: VEHICLE_COLUMNS,
    plantName: plants.name,
    serviceDaysLeft: sql<number>`${vehicles.serviceExpiry} - ${getLocalDate(now, company.timeZone)}::date`,
    driver: { id: users.id, name: users.name, phone: users.phone, active: users.active },
    lastPosition: POSITION_COLUMNS,
    openTrip: { id: trips.id, taskId: trips.taskId, status: trips.status },
  };
  const rows = await selectRows(db, fields, (selection) => {
    const query = db
      .select(selection)
      .from(vehicles)
      .innerJoin(plants, eq(plants.id, vehicles.plantId))
      .leftJoin(users, eq(users.id, driverId))
      .leftJoin(livePositions, eq(positionVehicleId, vehicles.id))
      .leftJoin(trips, and(eq(trips.vehicleId, vehicles.id), IS_OPEN_TRIP))
      .where(and(eq(companyId, company.id), filter.where))
      .orderBy(vehicles.plate);
    return filter.limit === undefined ? query : query.limit(filter.limit);
  });

  return rows.map((joined) => {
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
      companyId: company.id,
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
  });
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
