import { and, eq, gte, inArray, lt, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../../db/client.ts';
import { tasks, type TaskStatus } from '../../../db/schema/dispatch.ts';
import {
  addCalendarDays,
  getLocalDate,
  getPeriodBounds,
  getStartOfDate,
} from '../../../lib/calendar.ts';
import type { Company } from '../../auth/schemas.ts';
import { addVolumes } from '../volumeRules.ts';
import type { DayVolumes, Task } from './schemas.ts';
import {
  HAS_UNSENT_VOLUME,
  prepareTaskQuery,
  sumTaskVolumes,
  type TaskVolumes,
} from './taskQueries.ts';
import { OPEN_TASK_STATUSES, sortByUrgency } from './taskRules.ts';

export function matchToday({ timeZone }: Company, now: Date): SQL | undefined {
  const today = getLocalDate(now, timeZone);
  const { start, end } = getPeriodBounds(today, today, timeZone);
  return or(
    and(gte(tasks.requiredAt, start), lt(tasks.requiredAt, end)),
    eq(tasks.status, 'active'),
  );
}

function countTasks(rows: TaskVolumes[]): number {
  return rows.reduce((sum, { taskCount }) => sum + taskCount, 0);
}

export async function getTodayVolumes(
  db: Queryable,
  company: Company,
  now: Date,
): Promise<DayVolumes> {
  const rows = await sumTaskVolumes(db, company.id, matchToday(company, now));
  const sumVolumes = (field: keyof TaskVolumes & `${string}M3`, statuses: TaskStatus[]): number =>
    addVolumes(...rows.filter((row) => statuses.includes(row.status)).map((row) => row[field]));
  const countedStatuses: TaskStatus[] = [...OPEN_TASK_STATUSES, 'completed'];
  return {
    taskCount: countTasks(rows),
    plannedM3: sumVolumes('orderedM3', ['planned']),
    activeM3: sumVolumes('orderedM3', ['active']),
    doneM3: sumVolumes('deliveredM3', ['completed']),
    orderedM3: sumVolumes('orderedM3', countedStatuses),
    producedM3: sumVolumes('producedM3', countedStatuses),
    deliveredM3: sumVolumes('deliveredM3', countedStatuses),
  };
}

function getEndOfTomorrow({ timeZone }: Company, now: Date): Date {
  return getStartOfDate(addCalendarDays(getLocalDate(now, timeZone), 2), timeZone);
}

/** Tasks with volume to send that are active, or required before `horizon`. */
function matchNeedingVehicle(horizon: Date | Placeholder): SQL | undefined {
  return and(
    inArray(tasks.status, OPEN_TASK_STATUSES),
    or(eq(tasks.status, 'active'), lt(tasks.requiredAt, horizon)),
    HAS_UNSENT_VOLUME,
  );
}

export async function countTasksNeedingVehicle(
  db: Queryable,
  company: Company,
  now: Date,
): Promise<number> {
  const where = matchNeedingVehicle(getEndOfTomorrow(company, now));
  return countTasks(await sumTaskVolumes(db, company.id, where));
}

// Unordered, so that PostgreSQL sends the first rows while it computes the others' travel times.
const findBoardTasks = prepareTaskQuery(
  { where: matchNeedingVehicle(sql.placeholder('horizon')) },
  'find_board_tasks',
);

/** Most urgent first. */
export async function findTasksNeedingVehicle(
  db: Queryable,
  company: Company,
  now: Date,
): Promise<Task[]> {
  const horizon = getEndOfTomorrow(company, now);
  return sortByUrgency(await findBoardTasks(db, { companyId: company.id, horizon }), now);
}
