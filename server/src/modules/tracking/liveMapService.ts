import { and, eq, inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context.ts';
import type { Queryable } from '../../db/client.ts';
import { IS_OPEN_TRIP, tasks, trips } from '../../db/schema/dispatch.ts';
import { plants, projects } from '../../db/schema/sites.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { selectRows } from '../../db/selectRows.ts';
import type { Company } from '../auth/schemas.ts';
import { OPEN_TASK_STATUSES } from '../dispatch/tasks/taskRules.ts';
import { findOpenTrips, type OpenTrip } from '../dispatch/trips/openTripQueries.ts';
import { getEstimatedArrival } from '../dispatch/trips/stageRules.ts';
import { findActiveVehicles } from '../vehicles/vehicleQueries.ts';
import type { LiveMap, LiveTrip } from './schemas.ts';

function toLiveTrip(trip: OpenTrip): LiveTrip {
  return {
    id: trip.id,
    projectId: trip.projectId,
    projectName: trip.projectName,
    grade: trip.grade,
    loadM3: trip.loadM3,
    assignedAt: trip.assignedAt,
    estimatedArrivalAt: getEstimatedArrival(trip, trip.travelMs),
  };
}

/** The sites of open tasks, and of trips that are still out for a closed one. */
function findActiveSites(db: Queryable, companyId: string): Promise<LiveMap['sites']> {
  const projectIds = union(
    db
      .select({ id: tasks.projectId })
      .from(tasks)
      .where(and(eq(tasks.companyId, companyId), inArray(tasks.status, OPEN_TASK_STATUSES))),
    db
      .select({ id: tasks.projectId })
      .from(vehicles)
      .innerJoin(trips, and(eq(trips.vehicleId, vehicles.id), IS_OPEN_TRIP))
      .innerJoin(tasks, eq(tasks.id, trips.taskId))
      .where(eq(vehicles.companyId, companyId)),
  );
  const { id, name, siteLat, siteLng, siteRadiusM } = projects;
  return selectRows(db, { id, name, siteLat, siteLng, siteRadiusM }, (selection) =>
    db.select(selection).from(projects).where(inArray(id, projectIds)).orderBy(name),
  );
}

export async function getLiveMap(
  { db, getNow }: ServerContext,
  company: Company,
): Promise<LiveMap> {
  const [activeVehicles, openTrips, companyPlants, sites] = await Promise.all([
    findActiveVehicles(db, company, getNow()),
    findOpenTrips(db, company.id),
    db.select().from(plants).where(eq(plants.companyId, company.id)).orderBy(plants.name),
    findActiveSites(db, company.id),
  ]);
  return {
    vehicles: activeVehicles.map((vehicle) => {
      const trip = openTrips.get(vehicle.openTrip?.id);
      return Object.assign(vehicle, { trip: trip ? toLiveTrip(trip) : null });
    }),
    plants: companyPlants,
    sites,
  };
}
