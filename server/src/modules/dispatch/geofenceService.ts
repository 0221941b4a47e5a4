import { startOfSecond } from 'date-fns';
import { and, eq, gte, isNotNull, isNull, or, sql, type Column, type SQL } from 'drizzle-orm';
import { getSingleRow, queryBuilder, type Transaction } from '../../db/client.ts';
import {
  IS_OPEN_TRIP,
  tasks,
  trips,
  type StageAuthor,
  type TripRow,
} from '../../db/schema/dispatch.ts';
import { positions } from '../../db/schema/positions.ts';
import { plants, projects } from '../../db/schema/sites.ts';
import { prepareRowQuery } from '../../db/selectRows.ts';
import { MIN_METRES_PER_LATITUDE_DEGREE, PLANT_RADIUS_M } from '../../lib/geometry.ts';
import { groupBy } from '../../lib/groupBy.ts';
import { publishTripEvents } from './events.ts';
import { findGeofenceTransitions, type Fix, type PlantLocation } from './geofenceRules.ts';
import { SITE_COLUMNS, STAGE_COLUMNS } from './trips/tripQueries.ts';
import { releaseVehicle, saveStage } from './trips/tripWrites.ts';

const GEOFENCE_AUTHOR: StageAuthor = { source: 'geofence', userName: null };

/** The latitudes between which each vehicle's fixes lie. */
const FIX_SPANS = sql`unnest(
  ${sql.placeholder('vehicleIds')}::uuid[],
  ${sql.placeholder('minLats')}::float8[],
  ${sql.placeholder('maxLats')}::float8[]
) as span (vehicle_id, min_lat, max_lat)`;

/** A coarse test, which spares the rules the many trips whose fixes are far from the geofence. */
function isWithinSpan(lat: Column, radiusM: Column | number): SQL {
  const distanceDeg = sql`greatest(span.min_lat - ${lat}, ${lat} - span.max_lat)`;
  return sql`${distanceDeg} * ${MIN_METRES_PER_LATITUDE_DEGREE} <= ${radiusM}`;
}

const MAY_ARRIVE = and(
  isNotNull(trips.departedAt),
  isNull(trips.arrivedAt),
  isWithinSpan(projects.siteLat, projects.siteRadiusM),
);
const MAY_RETURN = sql`${trips.status} = 'unloaded' and exists (
  select from ${plants}
  where ${plants.companyId} = ${trips.companyId} and ${isWithinSpan(plants.lat, PLANT_RADIUS_M)})`;

const RETURN_PLANTS = sql<PlantLocation[]>`coalesce((
  select json_agg(json_build_object('id', ${plants.id}, 'lat', ${plants.lat}, 'lng', ${plants.lng}))
  from ${plants} where ${plants.companyId} = ${trips.companyId} and ${trips.status} = 'unloaded'
), '[]')`;

const findCandidates = prepareRowQuery(
  {
    trip: { id: trips.id, vehicleId: trips.vehicleId, ...STAGE_COLUMNS },
    site: SITE_COLUMNS,
    plants: RETURN_PLANTS,
  },
  (selection) =>
    queryBuilder
      .select(selection)
      .from(trips)
      .innerJoin(tasks, eq(tasks.id, trips.taskId))
      .innerJoin(projects, eq(projects.id, tasks.projectId))
      .innerJoin(FIX_SPANS, sql`span.vehicle_id = ${trips.vehicleId}`)
      .where(and(IS_OPEN_TRIP, or(MAY_ARRIVE, MAY_RETURN))),
  'find_geofence_candidates',
);

export interface VehicleFix extends Fix {
  vehicleId: string;
}

/**
 * Sets Arrived and Returned from fixes of any companies, in one query when no stage changes.
 * The caller holds the vehicles' locks. Neither stage changes a task's volumes, so no task is locked.
 */
export async function applyGeofences(
  tx: Transaction,
  fixes: VehicleFix[],
  now: Date,
): Promise<void> {
  if (fixes.length === 0) return;
  const fixesByVehicle = groupBy(fixes, (fix) => fix.vehicleId);
  const fixGroups = [...fixesByVehicle.values()];
  const candidates = await findCandidates(tx, {
    vehicleIds: [...fixesByVehicle.keys()],
    minLats: fixGroups.map((group) => group.reduce((min, { lat }) => Math.min(min, lat), Infinity)),
    maxLats: fixGroups.map((group) =>
      group.reduce((max, { lat }) => Math.max(max, lat), -Infinity),
    ),
  });

  const changedTrips: TripRow[] = [];
  for (const { trip, ...geofences } of candidates) {
    const vehicleFixes = fixesByVehicle.get(trip.vehicleId) ?? [];
    const transitions = findGeofenceTransitions(trip, geofences, vehicleFixes);
    if (transitions.length === 0) continue;

    let savedTrip = getSingleRow(await tx.select().from(trips).where(eq(trips.id, trip.id)));
    for (const transition of transitions) {
      savedTrip = await saveStage(tx, savedTrip, { ...transition, author: GEOFENCE_AUTHOR }, now);
      if (transition.stage === 'returned') await releaseVehicle(tx, savedTrip, transition.plantId);
    }
    changedTrips.push(savedTrip);
  }
  await publishTripEvents(tx, changedTrips);
}

/** A queued Departed or Unloaded can reach the server after the fixes that followed it. */
export async function reapplyGeofences(
  tx: Transaction,
  vehicleId: string,
  since: Date,
  now: Date,
): Promise<void> {
  const storedFixes = await tx
    .select()
    .from(positions)
    .where(and(eq(positions.vehicleId, vehicleId), gte(positions.at, startOfSecond(since))));
  await applyGeofences(tx, storedFixes, now);
}
