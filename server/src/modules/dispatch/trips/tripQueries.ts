import { and, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../../context.ts';
import type { Queryable } from '../../../db/client.ts';
import {
  IS_OPEN_TRIP,
  TASK_COLUMNS,
  tasks,
  TRIP_STATUSES,
  trips,
  type TripRow,
} from '../../../db/schema/dispatch.ts';
import { plants, projects } from '../../../db/schema/sites.ts';
import { users } from '../../../db/schema/users.ts';
import { vehicles } from '../../../db/schema/vehicles.ts';
import { buildPage, decodeCursor, type Page } from '../../../lib/pagination.ts';
import { refuseUnknown, requireFound } from '../../../lib/refusal.ts';
import { idSchema, instantSchema } from '../../../lib/schemas.ts';
import type { CompanyActor } from '../../auth/sessionService.ts';
import { selectTravelMs } from '../travelTimeQueries.ts';
import type { Trip, TripListQuery } from './schemas.ts';
import {
  getConcreteAge,
  getEstimatedArrival,
  getNextStage,
  isTripCancellable,
} from './stageRules.ts';

export const SITE_COLUMNS = {
  lat: projects.siteLat,
  lng: projects.siteLng,
  radiusM: projects.siteRadiusM,
};

export const STAGE_COLUMNS = {
  status: trips.status,
  assignedAt: trips.assignedAt,
  loadedAt: trips.loadedAt,
  departedAt: trips.departedAt,
  arrivedAt: trips.arrivedAt,
  unloadingAt: trips.unloadingAt,
  unloadedAt: trips.unloadedAt,
  returnedAt: trips.returnedAt,
};

export const EN_ROUTE_TRAVEL_MS = selectTravelMs(eq(trips.status, 'departed'));

const CONDITION_BY_STATE = { open: IS_OPEN_TRIP, finished: not(IS_OPEN_TRIP) };
const sortKeySchema = z.tuple([instantSchema, idSchema]);

export function isTripVisibleTo({ company, user, permissions }: CompanyActor): SQL | undefined {
  return and(
    eq(trips.companyId, company.id),
    permissions.includes('dispatch') ? undefined : eq(trips.driverId, user.id),
  );
}

function collectStageTimes(trip: TripRow): Trip['stageTimes'] {
  return Object.fromEntries(
    TRIP_STATUSES.map((status) => [status, trip[`${status}At`] ?? undefined]),
  );
}

/** The photo's id makes the address change when the photo is replaced, which bypasses caches. */
function getSignaturePhotoUrl({ id, signaturePhotoId }: TripRow): string | null {
  return signaturePhotoId && `/trips/${id}/signature/${signaturePhotoId}`;
}

/** Reads the trips that the actor may see, newest first. */
export async function findTrips(
  db: Queryable,
  actor: CompanyActor,
  now: Date,
  { where, limit }: { where: SQL | undefined; limit: number },
): Promise<Trip[]> {
  const rows = await db
    .select({
      trip: trips,
      task: TASK_COLUMNS,
      site: { ...SITE_COLUMNS, id: projects.id, name: projects.name, customer: projects.customer },
      plant: plants,
      vehicle: { plate: vehicles.plate, capacityM3: vehicles.capacityM3 },
      driver: { name: users.name, phone: users.phone },
      travelMs: EN_ROUTE_TRAVEL_MS,
    })
    .from(trips)
    .innerJoin(tasks, eq(tasks.id, trips.taskId))
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .innerJoin(plants, eq(plants.id, tasks.plantId))
    .innerJoin(vehicles, eq(vehicles.id, trips.vehicleId))
    .innerJoin(users, eq(users.id, trips.driverId))
    .where(and(isTripVisibleTo(actor), where))
    .orderBy(desc(trips.assignedAt), desc(trips.id))
    .limit(limit);

  return rows.map(({ trip, travelMs, ...joined }) => ({
    ...trip,
    ...joined,
    stageTimes: collectStageTimes(trip),
    nextStage: getNextStage(trip.status),
    concreteAge: getConcreteAge(trip, actor.company.concreteAgeLimitMinutes, now),
    estimatedArrivalAt: getEstimatedArrival(trip, travelMs),
    signaturePhotoUrl: getSignaturePhotoUrl(trip),
    canChangeLoad: trip.status === 'assigned',
    canCancel: isTripCancellable(trip.status),
  }));
}

export async function getTrip(
  db: Queryable,
  actor: CompanyActor,
  now: Date,
  tripId: string,
): Promise<Trip> {
  const selection = { where: eq(trips.id, tripId), limit: 1 };
  return requireFound(await findTrips(db, actor, now, selection), 'trip');
}

export async function listTrips(
  { db, getNow }: ServerContext,
  actor: CompanyActor,
  { taskId, state, cursor, limit }: TripListQuery,
): Promise<Page<Trip>> {
  if (taskId !== undefined) {
    const isCompanyTask = and(eq(tasks.id, taskId), eq(tasks.companyId, actor.company.id));
    if ((await db.$count(tasks, isCompanyTask)) === 0) throw refuseUnknown('task');
  }
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await findTrips(db, actor, getNow(), {
    where: and(
      taskId ? eq(trips.taskId, taskId) : undefined,
      state && CONDITION_BY_STATE[state],
      sortKey && sql`(${trips.assignedAt}, ${trips.id}) < ${sortKey}`,
    ),
    limit: limit + 1,
  });
  return buildPage(rows, limit, (trip) => [trip.stageTimes.assigned, trip.id]);
}
