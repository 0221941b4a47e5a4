import { and, eq, sql } from 'drizzle-orm';
import { queryBuilder, type Queryable } from '../../../db/client.ts';
import { IS_OPEN_TRIP, tasks, trips } from '../../../db/schema/dispatch.ts';
import { projects } from '../../../db/schema/sites.ts';
import { prepareRowQuery } from '../../../db/selectRows.ts';
import type { Site } from '../geofenceRules.ts';
import type { StageState } from './stageRules.ts';
import { EN_ROUTE_TRAVEL_MS, SITE_COLUMNS, STAGE_COLUMNS } from './tripQueries.ts';

export interface OpenTrip extends StageState {
  id: string;
  loadM3: number;
  seenAt: Date | null;
  grade: string;
  projectId: string;
  projectName: string;
  site: Site;
  travelMs: number | null;
}

const findOpenTripRows = prepareRowQuery(
  {
    ...STAGE_COLUMNS,
    id: trips.id,
    loadM3: trips.loadM3,
    seenAt: trips.seenAt,
    grade: tasks.grade,
    projectId: tasks.projectId,
    projectName: projects.name,
    site: SITE_COLUMNS,
    travelMs: EN_ROUTE_TRAVEL_MS,
  },
  (selection) =>
    queryBuilder
      .select(selection)
      .from(trips)
      .innerJoin(tasks, eq(tasks.id, trips.taskId))
      .innerJoin(projects, eq(projects.id, tasks.projectId))
      .where(and(eq(trips.companyId, sql.placeholder('companyId')), IS_OPEN_TRIP)),
  'find_open_trips',
);

/** Reads the trips that the board and the live map show on a company's vehicles, by trip id. */
export async function findOpenTrips(
  db: Queryable,
  companyId: string,
): Promise<Map<string | undefined, OpenTrip>> {
  const rows = await findOpenTripRows(db, { companyId });
  return new Map(rows.map((trip) => [trip.id, trip]));
}
