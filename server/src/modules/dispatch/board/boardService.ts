import { and, eq, isNotNull } from 'drizzle-orm';
import type { ServerContext } from '../../../context.ts';
import { getSingleRow, type Queryable } from '../../../db/client.ts';
import { IS_OPEN_TRIP, tasks, trips } from '../../../db/schema/dispatch.ts';
import { plants, projects } from '../../../db/schema/sites.ts';
import { vehicles } from '../../../db/schema/vehicles.ts';
import { selectRows } from '../../../db/selectRows.ts';
import type { Company } from '../../auth/schemas.ts';
import type { CompanyActor } from '../../auth/sessionService.ts';
import type { Vehicle } from '../../vehicles/schemas.ts';
import { findVehicles } from '../../vehicles/vehicleQueries.ts';
import { isBackWithoutUnloaded, type PlantLocation, type Site } from '../geofenceRules.ts';
import { findTasksNeedingVehicle } from '../tasks/taskListService.ts';
import { getTask } from '../tasks/taskQueries.ts';
import { findTravelTimes, type TravelTimeLookup } from '../travelTimeQueries.ts';
import {
  getConcreteAge,
  getEstimatedArrival,
  getLatestStageTime,
  hasReachedStage,
  type StageState,
} from '../trips/stageRules.ts';
import { findTrips, SITE_COLUMNS, STAGE_COLUMNS } from '../trips/tripQueries.ts';
import type { Board, BoardVehicle, Suggestions } from './schemas.ts';
import { rankVehicles } from './suggestionRules.ts';

const MAX_TRIPS_TO_REVIEW = 20;
const ACTIVE_VEHICLES = { where: eq(vehicles.active, true) };

interface OpenTrip extends StageState {
  id: string;
  loadM3: number;
  seenAt: Date | null;
  plantId: string;
  projectId: string;
  projectName: string;
  site: Site;
}

interface BoardFacts {
  company: Company;
  companyPlants: PlantLocation[];
  getTravelMs: TravelTimeLookup;
  now: Date;
}

async function findOpenTrips(
  db: Queryable,
  companyId: string,
): Promise<{ tripById: Map<string, OpenTrip>; getTravelMs: TravelTimeLookup }> {
  const fields = {
    ...STAGE_COLUMNS,
    id: trips.id,
    loadM3: trips.loadM3,
    seenAt: trips.seenAt,
    plantId: tasks.plantId,
    projectId: tasks.projectId,
    projectName: projects.name,
    site: SITE_COLUMNS,
  };
  const rows = await selectRows(db, fields, (selection) =>
    db
      .select(selection)
      .from(trips)
      .innerJoin(tasks, eq(tasks.id, trips.taskId))
      .innerJoin(projects, eq(projects.id, tasks.projectId))
      .where(and(eq(trips.companyId, companyId), IS_OPEN_TRIP)),
  );
  const departedTrips = rows.filter((trip) => trip.status === 'departed');
  return {
    tripById: new Map(rows.map((trip) => [trip.id, trip])),
    getTravelMs: await findTravelTimes(db, departedTrips),
  };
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
    estimatedArrivalAt: getEstimatedArrival(trip, facts.getTravelMs(trip)),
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
  const [fleet, openTrips, companyPlants, openTasks, tripsToReview] = await Promise.all([
    findVehicles(db, company, now, ACTIVE_VEHICLES),
    findOpenTrips(db, company.id),
    db.select().from(plants).where(eq(plants.companyId, company.id)).orderBy(plants.name),
    findTasksNeedingVehicle(db, company, now),
    findTrips(db, actor, now, {
      where: isNotNull(trips.refusedUnloadedAt),
      limit: MAX_TRIPS_TO_REVIEW,
    }),
  ]);

  const facts = { company, companyPlants, getTravelMs: openTrips.getTravelMs, now };
  const boardVehicles = fleet
    .map((vehicle) =>
      toBoardVehicle(vehicle, openTrips.tripById.get(vehicle.openTrip?.id ?? ''), facts),
    )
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
    findVehicles(db, company, getNow(), ACTIVE_VEHICLES),
    db.select().from(plants).where(eq(plants.id, plantId)),
  ]);
  return rankVehicles(fleet, { plant: getSingleRow(taskPlants), toSendM3, loadM3 });
}
