import { and, count, desc, eq, gte, lt, sum } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { tasks, trips } from '../../db/schema/dispatch.ts';
import { projects } from '../../db/schema/sites.ts';
import type { GradeReport, ProjectReport } from './schemas.ts';

interface Interval {
  start: Date;
  end: Date;
}

/** Summing per task first means that the joins see each task once, instead of each trip. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers subquery types.
function selectTaskTotals(db: Queryable, companyId: string, { start, end }: Interval) {
  const taskTotals = db
    .select({
      taskId: trips.taskId,
      deliveredM3: sum(trips.loadM3).as('task_delivered_m3'),
      tripCount: count().as('task_trip_count'),
    })
    .from(trips)
    .where(
      and(
        eq(trips.companyId, companyId),
        gte(trips.deliveredAt, start),
        lt(trips.deliveredAt, end),
      ),
    )
    .groupBy(trips.taskId)
    .as('task_totals');
  const sums = {
    deliveredM3: sum(taskTotals.deliveredM3).mapWith(Number),
    tripCount: sum(taskTotals.tripCount).mapWith(Number),
  };
  return { taskTotals, sums };
}

export function findProjectTotals(
  db: Queryable,
  companyId: string,
  interval: Interval,
): Promise<ProjectReport['items']> {
  const { taskTotals, sums } = selectTaskTotals(db, companyId, interval);
  return db
    .select({ projectId: projects.id, name: projects.name, customer: projects.customer, ...sums })
    .from(taskTotals)
    .innerJoin(tasks, eq(tasks.id, taskTotals.taskId))
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .groupBy(projects.id)
    .orderBy(desc(sums.deliveredM3), projects.name);
}

export function findGradeTotals(
  db: Queryable,
  companyId: string,
  interval: Interval,
): Promise<GradeReport['items']> {
  const { taskTotals, sums } = selectTaskTotals(db, companyId, interval);
  return db
    .select({ grade: tasks.grade, ...sums })
    .from(taskTotals)
    .innerJoin(tasks, eq(tasks.id, taskTotals.taskId))
    .groupBy(tasks.grade)
    .orderBy(desc(sums.deliveredM3), tasks.grade);
}
