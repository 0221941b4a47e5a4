import { and, eq, isNotNull } from 'drizzle-orm';
import type { ServerContext } from '../../../context.ts';
import { getSingleRow, type Queryable } from '../../../db/client.ts';
import { IS_OPEN_TRIP, tasks, trips } from '../../../db/schema/dispatch.ts';
import { plants, projects } from '../../../db/schema/sites.ts';
import { vehicles } from '../../../db/schema/vehicles.ts';
import type { Company } from '../../auth/schemas.ts';
import type { CompanyActor } from '../../auth/sessionService.ts';
import { findVehicles } from '../../vehicles/vehicleQueries.ts';
import { isBackWithoutUnloaded, type Site } from '../geofenceRules.ts';
import { findTasksNeedingVehicle } from '../tasks/taskListService.ts';
import { getTask } from '../tasks/taskQueries.ts';
import { findTravelTimes } from '../travelTimeQueries.ts';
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
  projectName: string;
  site: Site;
  travelMs: number | null;
}

async function findOpenTrips(db: Queryable, companyId: string): Promise<Map<string, OpenTrip>> {
  const rows = await db
    .select({
      ...STAGE_COLUMNS,
      id: trips.id,
      loadM3: trips.loadM3,
      seenAt: trips.seenAt,
      plantId: tasks.plantId,
      projectId: tasks.projectId,
      projectName: projects.name,
      site: SITE_COLUMNS,
    })
    .from(trips)
    .innerJoin(tasks, eq(tasks.id, trips.taskId))
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .where(and(eq(trips.companyId, companyId), IS_OPEN_TRIP));
  const getTravelMs = await findTravelTimes(
    db,
    rows.filter((trip) => trip.status === 'departed'),
  );
  return new Map(rows.map((trip) => [trip.id, { ...trip, travelMs: getTravelMs(trip) }]));
}

function getStatusStartMs({ trip, waitingSince }: BoardVehicle): number {
  return (trip?.statusSince ?? waitingSince).getTime();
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

  const boardVehicles = fleet.map((vehicle): BoardVehicle => {
    const trip = vehicle.openTrip && openTrips.get(vehicle.openTrip.id);
    if (!trip) return { ...vehicle, trip: null };
    const geofences = { site: trip.site, plants: companyPlants };
    return {
      ...vehicle,
      trip: {
        id: trip.id,
        loadM3: trip.loadM3,
        status: trip.status,
        projectName: trip.projectName,
        statusSince: getLatestStageTime(trip),
        concreteAge: getConcreteAge(trip, company.concreteAgeLimitMinutes, now),
        estimatedArrivalAt: getEstimatedArrival(trip, trip.travelMs),
        isAwaitingDriver: trip.seenAt === null && !hasReachedStage(trip.status, 'departed'),
        isBackWithoutUnloaded: isBackWithoutUnloaded(trip, geofences, vehicle.lastPosition),
      },
    };
  });
  boardVehicles.sort((first, second) => getStatusStartMs(first) - getStatusStartMs(second));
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
