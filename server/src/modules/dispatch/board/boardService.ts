import { and, eq, isNotNull } from 'drizzle-orm';
import type { ServerContext } from '../../../context.ts';
import { getSingleRow, type Queryable } from '../../../db/client.ts';
import { trips } from '../../../db/schema/dispatch.ts';
import { plants } from '../../../db/schema/sites.ts';
import type { Company } from '../../auth/schemas.ts';
import type { CompanyActor } from '../../auth/sessionService.ts';
import type { Vehicle } from '../../vehicles/schemas.ts';
import { findActiveVehicles } from '../../vehicles/vehicleQueries.ts';
import { isBackWithoutUnloaded, type PlantLocation } from '../geofenceRules.ts';
import { findTasksNeedingVehicle } from '../tasks/workloadService.ts';
import { getTask } from '../tasks/taskQueries.ts';
import { findOpenTrips, type OpenTrip } from '../trips/openTripQueries.ts';
import {
  getConcreteAge,
  getEstimatedArrival,
  getLatestStageTime,
  hasReachedStage,
} from '../trips/stageRules.ts';
import { findTrips } from '../trips/tripQueries.ts';
import type { Board, BoardVehicle, Suggestions } from './schemas.ts';
import { rankVehicles } from './suggestionRules.ts';

const MAX_TRIPS_TO_REVIEW = 20;

interface BoardFacts {
  company: Company;
  companyPlants: PlantLocation[];
  now: Date;
}

/** There is rarely one, and counting costs a fraction of building and planning `findTrips`. */
async function findTripsToReview(
  db: Queryable,
  actor: CompanyActor,
  now: Date,
): Promise<Board['tripsToReview']> {
  const where = and(eq(trips.companyId, actor.company.id), isNotNull(trips.refusedUnloadedAt));
  if ((await db.$count(trips, where)) === 0) return [];
  return findTrips(db, actor, now, { where, limit: MAX_TRIPS_TO_REVIEW });
}

function toBoardTrip(
  trip: OpenTrip,
  { lastPosition }: Vehicle,
  facts: BoardFacts,
): BoardVehicle['trip'] {
  const geofences = { site: trip.site, plants: facts.companyPlants };
  return {
    id: trip.id,
    loadM3: trip.loadM3,
    status: trip.status,
    projectName: trip.projectName,
    concreteAge: getConcreteAge(trip, facts.company.concreteAgeLimitMinutes, facts.now),
    estimatedArrivalAt: getEstimatedArrival(trip, trip.travelMs),
    isAwaitingDriver: trip.seenAt === null && !hasReachedStage(trip.status, 'departed'),
    isBackWithoutUnloaded: isBackWithoutUnloaded(trip, geofences, lastPosition),
  };
}

function toBoardVehicle(
  vehicle: Vehicle,
  trip: OpenTrip | undefined,
  facts: BoardFacts,
): BoardVehicle {
  return {
    id: vehicle.id,
    plate: vehicle.plate,
    trackerId: vehicle.trackerId,
    capacityM3: vehicle.capacityM3,
    plantId: vehicle.plantId,
    driver: vehicle.driver,
    status: vehicle.status,
    workStatus: vehicle.workStatus,
    unavailableReason: vehicle.unavailableReason,
    lastPosition: vehicle.lastPosition,
    offlineAt: vehicle.offlineAt,
    statusSince: trip ? getLatestStageTime(trip) : vehicle.waitingSince,
    trip: trip ? toBoardTrip(trip, vehicle, facts) : null,
  };
}

export async function getBoard({ db, getNow }: ServerContext, actor: CompanyActor): Promise<Board> {
  const { company } = actor;
  const now = getNow();
  // The slowest query goes first, so that PostgreSQL runs it while the other rows are decoded.
  const [openTasks, fleet, openTrips, companyPlants, tripsToReview] = await Promise.all([
    findTasksNeedingVehicle(db, company, now),
    findActiveVehicles(db, company, now),
    findOpenTrips(db, company.id),
    db.select().from(plants).where(eq(plants.companyId, company.id)).orderBy(plants.name),
    findTripsToReview(db, actor, now),
  ]);

  const facts = { company, companyPlants, now };
  const boardVehicles = fleet
    .map((vehicle) => toBoardVehicle(vehicle, openTrips.get(vehicle.openTrip?.id), facts))
    .sort((first, second) => first.statusSince.getTime() - second.statusSince.getTime());
  return { plants: companyPlants, vehicles: boardVehicles, tasks: openTasks, tripsToReview };
}

export async function suggestVehicles(
  { db, getNow }: ServerContext,
  company: Company,
  taskId: string,
  loadM3: number | undefined,
): Promise<Suggestions> {
  const { plantId, toSendM3 } = await getTask(db, company.id, taskId);
  const [fleet, taskPlants] = await Promise.all([
    findActiveVehicles(db, company, getNow()),
    db.select().from(plants).where(eq(plants.id, plantId)),
  ]);
  return rankVehicles(fleet, { plant: getSingleRow(taskPlants), toSendM3, loadM3 });
}
