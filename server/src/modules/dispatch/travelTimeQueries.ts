import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { tasks, trips } from '../../db/schema/dispatch.ts';

const SAMPLED_TASK_COUNT = 5;
const SAMPLED_TRIP_COUNT = 10;

interface Route {
  plantId: string;
  projectId: string;
}

/** Returns null for a route without history. */
export type TravelTimeLookup = (route: Route) => number | null;

function getRouteKey({ plantId, projectId }: Route): string {
  return `${plantId}:${projectId}`;
}

/** Reads the median milliseconds from Departed to Arrived of each route's recent trips, in one query. */
export async function findTravelTimes(db: Queryable, routes: Route[]): Promise<TravelTimeLookup> {
  const distinctRoutes = [...new Map(routes.map((route) => [getRouteKey(route), route])).values()];
  if (distinctRoutes.length === 0) return () => null;

  const plantIds = sql.param(distinctRoutes.map((route) => route.plantId));
  const projectIds = sql.param(distinctRoutes.map((route) => route.projectId));
  const { rows } = await db.execute<{ plantId: string; projectId: string; travelMs: number }>(sql`
    select route.plant_id as "plantId", route.project_id as "projectId",
      percentile_cont(0.5) within group (order by sample.travel_ms) as "travelMs"
    from unnest(${plantIds}::uuid[], ${projectIds}::uuid[]) as route (plant_id, project_id)
    cross join lateral (
      select extract(epoch from ${trips.arrivedAt} - ${trips.departedAt}) * 1000 as travel_ms
      from (
        select ${tasks.id} from ${tasks}
        where ${tasks.projectId} = route.project_id and ${tasks.plantId} = route.plant_id
          and ${tasks.status} in ('active', 'completed')
        order by ${tasks.requiredAt} desc limit ${SAMPLED_TASK_COUNT}
      ) as recent_task
      join ${trips} on ${trips.taskId} = recent_task.id
      where ${trips.arrivedAt} > ${trips.departedAt}
      order by ${trips.arrivedAt} desc limit ${SAMPLED_TRIP_COUNT}
    ) as sample
    group by route.plant_id, route.project_id`);

  const travelMsByRoute = new Map(rows.map((row) => [getRouteKey(row), Math.round(row.travelMs)]));
  return (route) => travelMsByRoute.get(getRouteKey(route)) ?? null;
}
