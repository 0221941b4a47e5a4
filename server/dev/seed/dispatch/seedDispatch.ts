import { and, eq, inArray, lt, max, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../../../src/context.ts';
import { getSingleRow, runTransaction, type Transaction } from '../../../src/db/client.ts';
import { companies } from '../../../src/db/schema/companies.ts';
import { IS_OPEN_TRIP, tasks, trips } from '../../../src/db/schema/dispatch.ts';
import { plants, projects } from '../../../src/db/schema/sites.ts';
import { users } from '../../../src/db/schema/users.ts';
import { vehicles } from '../../../src/db/schema/vehicles.ts';
import { addCalendarDays, getLocalDate, getStartOfDate } from '../../../src/lib/calendar.ts';
import { OPEN_TASK_STATUSES } from '../../../src/modules/dispatch/tasks/taskRules.ts';
import { SAMPLE_COMPANY_ID } from '../sampleCompany.ts';
import { seedPastDay } from './history.ts';
import type { SeedScope } from './pours.ts';
import { seedToday } from './today.ts';

const HISTORY_DAY_COUNT = 31;
const IS_SAMPLE_TASK = eq(tasks.companyId, SAMPLE_COMPANY_ID);

async function loadScope(tx: Transaction): Promise<SeedScope> {
  const companyId = SAMPLE_COMPANY_ID;
  const crews = await tx
    .select({ vehicle: vehicles, driverId: users.id, driverName: users.name })
    .from(vehicles)
    .innerJoin(users, eq(users.id, vehicles.driverId))
    .where(and(eq(vehicles.companyId, companyId), eq(vehicles.active, true)))
    .orderBy(vehicles.plate);
  return {
    tx,
    company: getSingleRow(await tx.select().from(companies).where(eq(companies.id, companyId))),
    plants: await tx
      .select()
      .from(plants)
      .where(eq(plants.companyId, companyId))
      .orderBy(plants.name),
    projects: await tx
      .select()
      .from(projects)
      .where(eq(projects.companyId, companyId))
      .orderBy(projects.name),
    fleet: crews.map(({ vehicle, ...driver }) => ({ ...vehicle, ...driver })),
  };
}

/** Ends the work that an earlier run left open, which frees the vehicles for today's trips. */
async function closeEarlierDays(tx: Transaction, todayStart: Date): Promise<void> {
  const lastStageTime = sql`greatest(${trips.assignedAt}, ${trips.loadedAt}, ${trips.departedAt}, ${trips.arrivedAt}, ${trips.unloadingAt}, ${trips.unloadedAt})`;
  await tx
    .update(trips)
    .set({ status: 'returned', returnedAt: lastStageTime })
    .where(and(eq(trips.companyId, SAMPLE_COMPANY_ID), IS_OPEN_TRIP));

  const returnedTaskIds = tx
    .select({ id: trips.taskId })
    .from(trips)
    .where(eq(trips.status, 'returned'));
  const isStarted = inArray(tasks.id, returnedTaskIds);
  await tx
    .update(tasks)
    .set({ status: sql`case when ${isStarted} then 'completed' else 'cancelled' end` })
    .where(
      and(
        IS_SAMPLE_TASK,
        inArray(tasks.status, OPEN_TASK_STATUSES),
        or(isStarted, lt(tasks.requiredAt, todayStart)),
      ),
    );
}

/** Adds the days since the last run, up to a month of them, and a working day in progress. */
export function seedDispatch({ db, getNow }: ServerContext): Promise<void> {
  return runTransaction(db, async (tx) => {
    const now = getNow();
    const scope = await loadScope(tx);
    const { timeZone } = scope.company;
    const { lastCreatedAt } = getSingleRow(
      await tx
        .select({ lastCreatedAt: max(tasks.createdAt) })
        .from(tasks)
        .where(IS_SAMPLE_TASK),
    );
    const today = getLocalDate(now, timeZone);
    const lastSeededDate = getLocalDate(lastCreatedAt ?? new Date(0), timeZone);
    if (lastSeededDate >= today) return;

    await closeEarlierDays(tx, getStartOfDate(today, timeZone));
    for (let daysAgo = HISTORY_DAY_COUNT; daysAgo > 0; daysAgo--) {
      const date = addCalendarDays(today, -daysAgo);
      if (date > lastSeededDate) await seedPastDay(scope, date);
    }
    await seedToday(scope, now);
  });
}
