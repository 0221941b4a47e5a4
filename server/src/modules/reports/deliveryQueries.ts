import { and, count, desc, eq, gte, lt, sum, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { tasks, trips } from '../../db/schema/dispatch.ts';
import { projects } from '../../db/schema/sites.ts';
import { selectRows } from '../../db/selectRows.ts';
import type { GradeReport, ProjectReport } from './schemas.ts';

interface Interval {
  start: Date;
  end: Date;
}

const TOTALS = { deliveredM3: sum(trips.loadM3).mapWith(Number), tripCount: count() };

function matchDeliveries(companyId: string, { start, end }: Interval): SQL | undefined {
  return and(
    eq(trips.companyId, companyId),
    gte(trips.deliveredAt, start),
    lt(trips.deliveredAt, end),
    // Implied by the trip's company, but it lets the join skip the tasks of other companies.
    eq(tasks.companyId, companyId),
  );
}

export function findProjectTotals(
  db: Queryable,
  companyId: string,
  interval: Interval,
): Promise<ProjectReport['items']> {
  // Grouped before the join, so that a project is looked up once and not for each of its trips.
  const totals = db
    .select({
      projectId: tasks.projectId,
      deliveredM3: TOTALS.deliveredM3.as('delivered_m3'),
      tripCount: TOTALS.tripCount.as('trip_count'),
    })
    .from(trips)
    .innerJoin(tasks, eq(tasks.id, trips.taskId))
    .where(matchDeliveries(companyId, interval))
    .groupBy(tasks.projectId)
    .as('totals');

  const { projectId, deliveredM3, tripCount } = totals;
  const fields = {
    projectId,
    name: projects.name,
    customer: projects.customer,
    deliveredM3,
    tripCount,
  };
  return selectRows(db, fields, (selection) =>
    db
      .select(selection)
      .from(totals)
      .innerJoin(projects, eq(projects.id, projectId))
      .orderBy(desc(deliveredM3), projects.name),
  );
}

export function findGradeTotals(
  db: Queryable,
  companyId: string,
  interval: Interval,
): Promise<GradeReport['items']> {
  return db
    .select({ grade: tasks.grade, ...TOTALS })
    .from(trips)
    .innerJoin(tasks, eq(tasks.id, trips.taskId))
    .where(matchDeliveries(companyId, interval))
    .groupBy(tasks.grade)
    .orderBy(desc(TOTALS.deliveredM3), tasks.grade);
}
