import { addDays, subDays } from 'date-fns';
import { and, between, count, desc, eq, gte, lt, sql, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { queryBuilder, type Queryable } from '../../db/client.ts';
import { tasks, trips } from '../../db/schema/dispatch.ts';
import { projects } from '../../db/schema/sites.ts';
import { selectRows } from '../../db/selectRows.ts';
import type { GradeReport, ProjectReport } from './schemas.ts';

interface Interval {
  start: Date;
  end: Date;
}

/** Affects only speed: most tasks are delivered this close to their required time. */
const TASK_MARGIN_DAYS = 2;

const periodTasks = alias(tasks, 'period_tasks');

/**
 * Groups deliveries by a field of their task. A join to all tasks would read the company's whole
 * history, so it joins those required around `interval`, and looks the others up one by one.
 */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
function selectTotals(companyId: string, { start, end }: Interval, field: 'projectId' | 'grade') {
  const lookup = sql`select ${tasks[field]} from ${tasks} where ${tasks.id} = ${trips.taskId}`;
  return queryBuilder
    .select({
      groupKey: sql<string>`coalesce(${periodTasks[field]}, (${lookup}))`.as('group_key'),
      deliveredM3: sum(trips.loadM3).mapWith(Number).as('delivered_m3'),
      tripCount: count().as('trip_count'),
    })
    .from(trips)
    .leftJoin(
      periodTasks,
      and(
        eq(periodTasks.id, trips.taskId),
        eq(periodTasks.companyId, companyId),
        between(
          periodTasks.requiredAt,
          subDays(start, TASK_MARGIN_DAYS),
          addDays(end, TASK_MARGIN_DAYS),
        ),
      ),
    )
    .where(
      and(
        eq(trips.companyId, companyId),
        gte(trips.deliveredAt, start),
        lt(trips.deliveredAt, end),
      ),
    )
    .groupBy(({ groupKey }) => groupKey)
    .as('totals');
}

export function findProjectTotals(
  db: Queryable,
  companyId: string,
  interval: Interval,
): Promise<ProjectReport['items']> {
  // Grouped before the join, so that a project is looked up once and not for each of its trips.
  const totals = selectTotals(companyId, interval, 'projectId');
  const { groupKey, deliveredM3, tripCount } = totals;
  const { id: projectId, name, customer } = projects;
  return selectRows(db, { projectId, name, customer, deliveredM3, tripCount }, (selection) =>
    db
      .select(selection)
      .from(totals)
      .innerJoin(projects, eq(projectId, groupKey))
      .orderBy(desc(deliveredM3), name),
  );
}

export function findGradeTotals(
  db: Queryable,
  companyId: string,
  interval: Interval,
): Promise<GradeReport['items']> {
  const totals = selectTotals(companyId, interval, 'grade');
  const { groupKey: grade, deliveredM3, tripCount } = totals;
  return db
    .select({ grade, deliveredM3, tripCount })
    .from(totals)
    .orderBy(desc(deliveredM3), grade);
}
