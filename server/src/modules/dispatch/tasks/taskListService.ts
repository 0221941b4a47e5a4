import { and, asc, count, desc, eq, gte, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../../context.ts';
import { getSingleRow, type Queryable } from '../../../db/client.ts';
import { tasks, type TaskStatus } from '../../../db/schema/dispatch.ts';
import { addCalendarDays, getStartOfDate } from '../../../lib/calendar.ts';
import { buildPage, decodeCursor, type Page } from '../../../lib/pagination.ts';
import { idSchema, instantSchema } from '../../../lib/schemas.ts';
import type { Company } from '../../auth/schemas.ts';
import { requireProject } from '../../sites/projectService.ts';
import type { Task, TaskFilter, TaskListQuery, TaskTotals, TaskTotalsQuery } from './schemas.ts';
import { findFirstTaskIds, selectMatches, type TaskOrder } from './searchQueries.ts';
import { findTasks } from './taskQueries.ts';
import { mergeGrades } from './taskRules.ts';
import { matchToday } from './workloadService.ts';

const TODAY_STATUS_ORDER: TaskStatus[] = ['active', 'planned', 'completed', 'cancelled'];
const STATUS_RANK = sql`array_position(${sql.param(TODAY_STATUS_ORDER)}::text[], ${tasks.status})`;
const sortKeySchema = z.tuple([z.int32(), instantSchema, idSchema]);

async function matchFilter(
  { db, getNow }: ServerContext,
  company: Company,
  { today, from, to, status, projectId }: Omit<TaskFilter, 'search'>,
): Promise<SQL | undefined> {
  if (projectId !== undefined) await requireProject(db, company.id, projectId);
  const { timeZone } = company;
  return and(
    eq(tasks.companyId, company.id),
    today ? matchToday(company, getNow()) : undefined,
    from ? gte(tasks.requiredAt, getStartOfDate(from, timeZone)) : undefined,
    to ? lt(tasks.requiredAt, getStartOfDate(addCalendarDays(to, 1), timeZone)) : undefined,
    status && eq(tasks.status, status),
    projectId ? eq(tasks.projectId, projectId) : undefined,
  );
}

/** Today's tasks come active first; upcoming ones (`from` alone) earliest first; others latest first. */
function getOrderType({ today, from, to }: TaskListQuery): TaskOrder['type'] {
  if (today) return 'status';
  return from !== undefined && to === undefined ? 'earliest' : 'latest';
}

function getListOrder(query: TaskListQuery): TaskOrder {
  const type = getOrderType(query);
  const isAscending = type !== 'latest';
  const firstKeyIndex = type === 'status' ? 0 : 1;
  const columns = [STATUS_RANK, tasks.requiredAt, tasks.id].slice(firstKeyIndex);
  const sortKey = decodeCursor(query.cursor, sortKeySchema)?.slice(firstKeyIndex);
  return {
    type,
    orderBy: columns.map((column) => (isAscending ? asc(column) : desc(column))),
    afterCursor: sortKey && sql`${columns} ${sql.raw(isAscending ? '>' : '<')} ${sortKey}`,
  };
}

export async function listTasks(
  context: ServerContext,
  company: Company,
  query: TaskListQuery,
): Promise<Page<Task>> {
  const { db } = context;
  const { search, limit } = query;
  const order = getListOrder(query);
  const { orderBy, afterCursor } = order;
  const isListed = await matchFilter(context, company, query);
  // The page is chosen first: with the joins in the same query, PostgreSQL scans every task.
  const pageIds = search
    ? await findFirstTaskIds(db, { companyId: company.id, search, isListed }, order, limit + 1)
    : db
        .select({ id: tasks.id })
        .from(tasks)
        .where(and(isListed, afterCursor))
        .orderBy(...orderBy)
        .limit(limit + 1);
  const rows = await findTasks(db, company.id, { where: inArray(tasks.id, pageIds), orderBy });
  return buildPage(rows, limit, (task) => [
    TODAY_STATUS_ORDER.indexOf(task.status) + 1,
    task.requiredAt,
    task.id,
  ]);
}

export async function getTaskTotals(
  context: ServerContext,
  company: Company,
  { search, maxCount, ...filter }: TaskTotalsQuery,
): Promise<TaskTotals> {
  const isListed = await matchFilter(context, company, filter);
  const matches = search
    ? selectMatches({ companyId: company.id, search, isListed })
    : sql`select * from ${tasks} where ${isListed}`;
  const isSummed = filter.status === undefined ? ne(tasks.status, 'cancelled') : sql`true`;
  const rowLimit = maxCount === undefined ? sql`all` : maxCount + 1;
  const rows = await context.db
    .select({
      taskCount: count(),
      orderedM3: sql`coalesce(sum(${tasks.orderedM3}) filter (where ${isSummed}), 0)`.mapWith(
        Number,
      ),
    })
    .from(sql`(select * from (${matches}) as matches limit ${rowLimit}) as ${tasks}`);
  const totals = getSingleRow(rows);
  return maxCount !== undefined && totals.taskCount > maxCount
    ? { taskCount: maxCount, orderedM3: null }
    : totals;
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
