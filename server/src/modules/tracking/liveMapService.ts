import { and, eq, inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context.ts';
import type { Queryable } from '../../db/client.ts';
import { IS_OPEN_TRIP, tasks, trips } from '../../db/schema/dispatch.ts';
import { plants, projects } from '../../db/schema/sites.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import type { Company } from '../auth/schemas.ts';
import { findTravelTimes } from '../dispatch/travelTimeQueries.ts';
import { getEstimatedArrival } from '../dispatch/trips/stageRules.ts';
import { findVehicles } from '../vehicles/vehicleQueries.ts';
import type { LiveMap, LiveTrip } from './schemas.ts';

async function findLiveTrips(db: Queryable, companyId: string): Promise<Map<string, LiveTrip>> {
  const rows = await db
    .select({
      id: trips.id,
      vehicleId: trips.vehicleId,
      status: trips.status,
      loadM3: trips.loadM3,
      assignedAt: trips.assignedAt,
      departedAt: trips.departedAt,
      plantId: tasks.plantId,
      projectId: tasks.projectId,
      grade: tasks.grade,
      projectName: projects.name,
    })
    .from(vehicles)
    .innerJoin(trips, and(eq(trips.vehicleId, vehicles.id), IS_OPEN_TRIP))
    .innerJoin(tasks, eq(tasks.id, trips.taskId))
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .where(eq(vehicles.companyId, companyId));
  const getTravelMs = await findTravelTimes(
    db,
    rows.filter((trip) => trip.status === 'departed'),
  );
  return new Map(
    rows.map((trip) => [
      trip.vehicleId,
      { ...trip, estimatedArrivalAt: getEstimatedArrival(trip, getTravelMs(trip)) },
    ]),
  );
}

/** The sites of open tasks, and of trips that are still out for a closed one. */
function findActiveSites(db: Queryable, companyId: string): Promise<LiveMap['sites']> {
  const projectIds = union(
    db
      .select({ id: tasks.projectId })
      .from(tasks)
      .where(and(eq(tasks.companyId, companyId), inArray(tasks.status, ['planned', 'active']))),
    db
      .select({ id: tasks.projectId })
      .from(vehicles)
      .innerJoin(trips, and(eq(trips.vehicleId, vehicles.id), IS_OPEN_TRIP))
      .innerJoin(tasks, eq(tasks.id, trips.taskId))
      .where(eq(vehicles.companyId, companyId)),
  );
  return db.select().from(projects).where(inArray(projects.id, projectIds)).orderBy(projects.name);
}

export async function getLiveMap(
  { db, getNow }: ServerContext,
  company: Company,
): Promise<LiveMap> {
  const [activeVehicles, tripsByVehicle, companyPlants, sites] = await Promise.all([
    findVehicles(db, company, getNow(), { where: eq(vehicles.active, true) }),
    findLiveTrips(db, company.id),
    db.select().from(plants).where(eq(plants.companyId, company.id)).orderBy(plants.name),
    findActiveSites(db, company.id),
  ]);
  return {
    vehicles: activeVehicles.map((vehicle) => ({
      ...vehicle,
      trip: tripsByVehicle.get(vehicle.id) ?? null,
    })),
    plants: companyPlants,
    sites,
  };
}
