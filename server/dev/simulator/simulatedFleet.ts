import { subHours } from 'date-fns';
import { and, eq, gte, like, ne, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../../src/context.ts';
import { IS_OPEN_TRIP, tasks, trips, type TripRow } from '../../src/db/schema/dispatch.ts';
import { positions } from '../../src/db/schema/positions.ts';
import { plants, projects } from '../../src/db/schema/sites.ts';
import { livePositions, vehicles, type VehicleRow } from '../../src/db/schema/vehicles.ts';
import type { Coordinates } from '../../src/lib/geometry.ts';
import { SAMPLE_COMPANY_ID, SAMPLE_TRACKER_PREFIX } from '../seed/sampleCompany.ts';
import type { SimulatedTrip } from './vehicleMotion.ts';

export const HISTORY_HOURS = 12;

export interface SimulatedVehicle extends VehicleRow {
  plant: Coordinates;
  slotIndex: number;
  lastStoredAt: Date | null;
  livePositionAt: Date | null;
  trips: SimulatedTrip[];
}

/** The seeded vehicles with a tracker. A vehicle that is given a real tracker is left to it. */
export async function loadFleet(
  { db, getNow }: ServerContext,
  getPace: (trip: TripRow) => number,
): Promise<SimulatedVehicle[]> {
  const lastStoredAt =
    sql`(select max(${positions.at}) from ${positions} where ${positions.vehicleId} = ${vehicles.id})`.mapWith(
      positions.at,
    );
  const vehicleRows = await db
    .select({ vehicle: vehicles, plant: plants, lastStoredAt, livePositionAt: livePositions.at })
    .from(vehicles)
    .innerJoin(plants, eq(plants.id, vehicles.plantId))
    .leftJoin(livePositions, eq(livePositions.vehicleId, vehicles.id))
    .where(
      and(
        eq(vehicles.companyId, SAMPLE_COMPANY_ID),
        like(vehicles.trackerId, `${SAMPLE_TRACKER_PREFIX}%`),
      ),
    )
    .orderBy(vehicles.plate);

  const tripRows = await db
    .select({ row: trips, plant: plants, site: { lat: projects.siteLat, lng: projects.siteLng } })
    .from(trips)
    .innerJoin(tasks, eq(tasks.id, trips.taskId))
    .innerJoin(plants, eq(plants.id, tasks.plantId))
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .where(
      and(
        eq(trips.companyId, SAMPLE_COMPANY_ID),
        ne(trips.status, 'cancelled'),
        or(IS_OPEN_TRIP, gte(trips.assignedAt, subHours(getNow(), HISTORY_HOURS))),
      ),
    )
    .orderBy(trips.assignedAt);

  return vehicleRows.map(({ vehicle, ...joined }, slotIndex) => ({
    ...vehicle,
    ...joined,
    slotIndex,
    trips: tripRows
      .filter(({ row }) => row.vehicleId === vehicle.id)
      .map((trip) => ({ ...trip, pace: getPace(trip.row) })),
  }));
}
