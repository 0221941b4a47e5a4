import { and, count, eq, gt, ne, sql, sum, type SQL } from 'drizzle-orm';
import { getSingleRow, queryBuilder, type Queryable } from '../../../db/client.ts';
import { isOneOf } from '../../../db/columns.ts';
import { IS_OPEN_TRIP, TASK_COLUMNS, tasks, trips } from '../../../db/schema/dispatch.ts';
import { plants, projects } from '../../../db/schema/sites.ts';
import { prepareRowQuery } from '../../../db/selectRows.ts';
import { countWhere } from '../../../db/statements.ts';
import { requireFound } from '../../../lib/refusal.ts';
import { selectTravelMs } from '../travelTimeQueries.ts';
import { listStagesFrom } from '../trips/stageRules.ts';
import type { Task } from './schemas.ts';
import { deriveTaskFields, OPEN_TASK_STATUSES, type TripTotals } from './taskRules.ts';

const IS_PRODUCED = isOneOf(trips.status, listStagesFrom('loaded'));
const HAS_ARRIVED = isOneOf(trips.status, listStagesFrom('arrived'));
const IS_DELIVERED = isOneOf(trips.status, listStagesFrom('unloaded'));

function sumLoads(condition: SQL): SQL<number> {
  return sql`coalesce(sum(${trips.loadM3}) filter (where ${condition}), 0)`.mapWith(Number);
}

const tripTotals = queryBuilder
  .select({
    sentM3: sumLoads(sql`true`).as('sent_m3'),
    producedM3: sumLoads(IS_PRODUCED).as('produced_m3'),
    deliveredM3: sumLoads(IS_DELIVERED).as('delivered_m3'),
    notLoadedTripCount: countWhere(eq(trips.status, 'assigned')).as('not_loaded_trip_count'),
    openTripCount: countWhere(IS_OPEN_TRIP).as('open_trip_count'),
    arrivedTripCount: countWhere(HAS_ARRIVED).as('arrived_trip_count'),
    lastLoadedAt:
      sql`max(coalesce(${trips.loadedAt}, ${trips.assignedAt})) filter (where ${IS_PRODUCED})`
        .mapWith(trips.loadedAt)
        .as('last_loaded_at'),
  })
  .from(trips)
  .where(and(eq(trips.taskId, tasks.id), ne(trips.status, 'cancelled')))
  .as('trip_totals');

const TRIP_TOTAL_COLUMNS = {
  sentM3: tripTotals.sentM3,
  producedM3: tripTotals.producedM3,
  deliveredM3: tripTotals.deliveredM3,
  notLoadedTripCount: tripTotals.notLoadedTripCount,
  openTripCount: tripTotals.openTripCount,
  arrivedTripCount: tripTotals.arrivedTripCount,
  lastLoadedAt: tripTotals.lastLoadedAt,
};

const IS_UNSTARTED = and(isOneOf(tasks.status, OPEN_TASK_STATUSES), eq(tripTotals.producedM3, 0));

/** A condition for `findTasks` and `sumTaskVolumes`. */
export const HAS_UNSENT_VOLUME = gt(tasks.orderedM3, tripTotals.sentM3);

export interface TaskVolumes extends Pick<
  Task,
  'status' | 'orderedM3' | 'producedM3' | 'deliveredM3'
> {
  taskCount: number;
}

interface TaskSelection {
  where: SQL | undefined;
  orderBy?: SQL[];
}

type TaskQuery = (
  db: Queryable,
  placeholderValues: { companyId: string; [name: string]: unknown },
) => Promise<Task[]>;

export async function getTripTotals(db: Queryable, taskId: string): Promise<TripTotals> {
  return getSingleRow(
    await db
      .select(TRIP_TOTAL_COLUMNS)
      .from(tasks)
      .crossJoinLateral(tripTotals)
      .where(eq(tasks.id, taskId)),
  );
}

/** Returns one row for each status. */
export function sumTaskVolumes(
  db: Queryable,
  companyId: string,
  where: SQL | undefined,
): Promise<TaskVolumes[]> {
  return db
    .select({
      status: tasks.status,
      taskCount: count(),
      orderedM3: sum(tasks.orderedM3).mapWith(Number),
      producedM3: sum(tripTotals.producedM3).mapWith(Number),
      deliveredM3: sum(tripTotals.deliveredM3).mapWith(Number),
    })
    .from(tasks)
    .crossJoinLateral(tripTotals)
    .where(and(eq(tasks.companyId, companyId), where))
    .groupBy(tasks.status);
}

/** The query reads a company's tasks with everything derived from them. */
export function prepareTaskQuery({ where, orderBy = [] }: TaskSelection, name?: string): TaskQuery {
  const fields = {
    task: TASK_COLUMNS,
    names: { projectName: projects.name, customer: projects.customer, plantName: plants.name },
    totals: TRIP_TOTAL_COLUMNS,
    travelMs: selectTravelMs(IS_UNSTARTED),
  };
  const findRows = prepareRowQuery(
    fields,
    (selection) =>
      queryBuilder
        .select(selection)
        .from(tasks)
        .innerJoin(projects, eq(projects.id, tasks.projectId))
        .innerJoin(plants, eq(plants.id, tasks.plantId))
        .crossJoinLateral(tripTotals)
        .where(and(eq(tasks.companyId, sql.placeholder('companyId')), where))
        .orderBy(...orderBy),
    name,
  );

  return async (db, placeholderValues) =>
    (await findRows(db, placeholderValues)).map(({ task, names, totals, travelMs }) =>
      Object.assign(task, names, totals, deriveTaskFields(task, totals, travelMs)),
    );
}

export function findTasks(
  db: Queryable,
  companyId: string,
  selection: TaskSelection,
): Promise<Task[]> {
  return prepareTaskQuery(selection)(db, { companyId });
}

export async function getTask(db: Queryable, companyId: string, taskId: string): Promise<Task> {
  return requireFound(await findTasks(db, companyId, { where: eq(tasks.id, taskId) }), 'task');
}
