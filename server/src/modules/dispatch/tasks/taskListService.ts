import {
  and,
  asc,
  count,
  desc,
  eq,
  gte,
  inArray,
  like,
  lt,
  ne,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../../context.ts';
import { getSingleRow, type Queryable } from '../../../db/client.ts';
import { tasks, type TaskStatus } from '../../../db/schema/dispatch.ts';
import { projects } from '../../../db/schema/sites.ts';
import {
  addCalendarDays,
  getLocalDate,
  getPeriodBounds,
  getStartOfDate,
} from '../../../lib/calendar.ts';
import { buildPage, decodeCursor, type Page } from '../../../lib/pagination.ts';
import { idSchema, instantSchema } from '../../../lib/schemas.ts';
import {
  createContainsPattern,
  listWidthVariants,
  matchReferences,
  matchText,
} from '../../../lib/search.ts';
import type { Company } from '../../auth/schemas.ts';
import { requireProject } from '../../sites/projectService.ts';
import { addVolumes } from '../volumeRules.ts';
import type { DayVolumes, Task, TaskFilter, TaskListQuery, TaskTotals } from './schemas.ts';
import {
  findTasks,
  HAS_UNSENT_VOLUME,
  prepareTaskQuery,
  sumTaskVolumes,
  type TaskVolumes,
} from './taskQueries.ts';
import { mergeGrades, OPEN_TASK_STATUSES, sortByUrgency } from './taskRules.ts';

const TODAY_STATUS_ORDER: TaskStatus[] = ['active', 'planned', 'completed', 'cancelled'];
const STATUS_RANK = sql`array_position(${sql.param(TODAY_STATUS_ORDER)}::text[], ${tasks.status})`;
const sortKeySchema = z.tuple([z.int32(), instantSchema, idSchema]);

function matchToday({ timeZone }: Company, now: Date): SQL | undefined {
  const today = getLocalDate(now, timeZone);
  const { start, end } = getPeriodBounds(today, today, timeZone);
  return or(
    and(gte(tasks.requiredAt, start), lt(tasks.requiredAt, end)),
    eq(tasks.status, 'active'),
  );
}

async function matchSearch(
  db: Queryable,
  companyId: string,
  search: string,
): Promise<SQL | undefined> {
  const matchingProjects = await db
    .select({ id: projects.id })
    .from(projects)
    .where(
      and(eq(projects.companyId, companyId), matchText(search, [projects.name, projects.customer])),
    );
  return or(
    ...listWidthVariants(search).map((text) =>
      like(tasks.searchText, sql`lower(${createContainsPattern(text)})`),
    ),
    matchReferences(tasks.projectId, matchingProjects),
  );
}

async function matchFilter(
  { db, getNow }: ServerContext,
  company: Company,
  { today, from, to, status, projectId, search }: TaskFilter,
): Promise<SQL | undefined> {
  if (projectId !== undefined) await requireProject(db, company.id, projectId);
  const { timeZone } = company;
  return and(
    today ? matchToday(company, getNow()) : undefined,
    from ? gte(tasks.requiredAt, getStartOfDate(from, timeZone)) : undefined,
    to ? lt(tasks.requiredAt, getStartOfDate(addCalendarDays(to, 1), timeZone)) : undefined,
    status && eq(tasks.status, status),
    projectId ? eq(tasks.projectId, projectId) : undefined,
    search ? await matchSearch(db, company.id, search) : undefined,
  );
}

/** Today's tasks come active first; upcoming ones (`from` alone) earliest first; others latest first. */
function getListOrder({ today, from, to, cursor }: TaskListQuery): {
  orderBy: SQL[];
  afterCursor: SQL | undefined;
} {
  const isAscending = today || (from !== undefined && to === undefined);
  const firstKeyIndex = today ? 0 : 1;
  const columns = [STATUS_RANK, tasks.requiredAt, tasks.id].slice(firstKeyIndex);
  const sortKey = decodeCursor(cursor, sortKeySchema)?.slice(firstKeyIndex);
  return {
    orderBy: columns.map((column) => (isAscending ? asc(column) : desc(column))),
    afterCursor: sortKey && sql`${columns} ${sql.raw(isAscending ? '>' : '<')} ${sortKey}`,
  };
}

export async function listTasks(
  context: ServerContext,
  company: Company,
  query: TaskListQuery,
): Promise<Page<Task>> {
  const { orderBy, afterCursor } = getListOrder(query);
  const isListed = await matchFilter(context, company, query);
  // The page is chosen first: with the joins in the same query, PostgreSQL scans every task.
  const pageIds = context.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.companyId, company.id), isListed, afterCursor))
    .orderBy(...orderBy)
    .limit(query.limit + 1);
  const rows = await findTasks(context.db, company.id, {
    where: inArray(tasks.id, pageIds),
    orderBy,
  });
  return buildPage(rows, query.limit, (task) => [
    TODAY_STATUS_ORDER.indexOf(task.status) + 1,
    task.requiredAt,
    task.id,
  ]);
}

export async function getTaskTotals(
  context: ServerContext,
  company: Company,
  filter: TaskFilter,
): Promise<TaskTotals> {
  const isListed = await matchFilter(context, company, filter);
  const isSummed = filter.status === undefined ? ne(tasks.status, 'cancelled') : sql`true`;
  const rows = await context.db
    .select({
      taskCount: count(),
      orderedM3: sql`coalesce(sum(${tasks.orderedM3}) filter (where ${isSummed}), 0)`.mapWith(
        Number,
      ),
    })
    .from(tasks)
    .where(and(eq(tasks.companyId, company.id), isListed));
  return getSingleRow(rows);
}

/** Steps through the grade index, one probe per distinct grade. */
export async function listGrades(db: Queryable, companyId: string): Promise<string[]> {
  const selectMinimum = sql`select min(${tasks.grade}) from ${tasks} where ${tasks.companyId} = ${companyId}`;
  const { rows } = await db.execute<{ name: string }>(sql`
    with recursive used_grade (name) as (
      ${selectMinimum}
      union all
      select (${selectMinimum} and ${tasks.grade} > name) from used_grade where name is not null
    )
    select name from used_grade where name is not null`);
  return mergeGrades(rows.map((row) => row.name));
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

const findBoardTasks = prepareTaskQuery(
  {
    where: matchNeedingVehicle(sql.placeholder('horizon')),
    orderBy: [asc(tasks.requiredAt), asc(tasks.code)],
  },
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
