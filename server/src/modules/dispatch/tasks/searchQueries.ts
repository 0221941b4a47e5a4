import { and, asc, desc, eq, gte, inArray, lt, not, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../../db/client.ts';
import { listSearchKeys } from '../../../db/columns.ts';
import {
  findFirstIds,
  scanFirstRows,
  selectListedRows,
  type ListPage,
} from '../../../db/firstMatches.ts';
import { getTaskSegment, TASK_SEGMENT_SECONDS, tasks } from '../../../db/schema/dispatch.ts';
import { projects } from '../../../db/schema/sites.ts';
import { findFirstIdsBySegment } from '../../../db/searchSegments.ts';
import { foldSearchTerms, matchSearchColumns } from '../../../lib/search.ts';

/** Scanned before an index is used. They fill a page of 50 for a term that 5% of them match. */
export const SCANNED_TASK_COUNT = 1_000;

export interface TaskSearch {
  companyId: string;
  search: string;
  /** The list's other conditions, its company included and its cursor not. */
  isListed: SQL | undefined;
}

export interface TaskOrder {
  type: 'status' | 'earliest' | 'latest';
  orderBy: SQL[];
  afterCursor: SQL | undefined;
}

function selectProjectIds({ companyId, search }: TaskSearch): SQL {
  const isMatch = and(eq(projects.companyId, companyId), matchSearchColumns(search, projects));
  return sql`(select ${projects.id} from ${projects} where ${isMatch})`;
}

function matchProject(taskSearch: TaskSearch): SQL {
  return inArray(tasks.projectId, selectProjectIds(taskSearch));
}

/** The tasks whose own text or project's text has the term. No index would serve an OR of the two. */
export function selectMatches(taskSearch: TaskSearch): SQL {
  const { search, isListed } = taskSearch;
  const matchesOwnText = matchSearchColumns(search, tasks);
  return sql`
    select * from ${tasks} where ${and(isListed, matchesOwnText)}
    union all
    select * from ${tasks} where ${and(isListed, matchProject(taskSearch), not(matchesOwnText))}`;
}

function selectFirstTasksOfEach(page: ListPage, projectIds: SQL, taskCount: number): SQL {
  const isListed = and(page.isListed, eq(tasks.projectId, sql`project.id`));
  return sql`
    select ${tasks}.* from ${projectIds} as project (id)
    cross join lateral (${selectListedRows({ ...page, isListed })} limit ${taskCount}) as ${tasks}`;
}

/** A project can have a task on the page only if its first task is among the first of all projects. */
function findProjectMatchIds(
  db: Queryable,
  page: ListPage,
  taskSearch: TaskSearch,
): Promise<string[]> {
  const firstTasks = selectFirstTasksOfEach(page, selectProjectIds(taskSearch), 1);
  const firstProjectIds = sql`(
    select project_id from (${firstTasks}) as ${tasks}
    order by ${sql.join(page.orderBy, sql`, `)} limit ${page.limit})`;
  return findFirstIds(db, page, selectFirstTasksOfEach(page, firstProjectIds, page.limit));
}

/** Steps from each segment to the next that has a listed task, since a mistyped year leaves thousands empty. */
function listSegments({ isListed }: TaskSearch, { type, afterCursor }: TaskOrder): SQL {
  const { requiredAt } = tasks;
  const isAscending = type === 'earliest';
  const selectNextSegment = (isAfterStart: SQL | undefined): SQL => sql`(
    select ${getTaskSegment(tasks)} from ${tasks} where ${and(isListed, isAfterStart)}
    order by ${isAscending ? asc(requiredAt) : desc(requiredAt)} limit 1)`;
  const isAfterSegment = isAscending
    ? gte(requiredAt, sql`to_timestamp((segment + 1) * ${TASK_SEGMENT_SECONDS})`)
    : lt(requiredAt, sql`to_timestamp(segment * ${TASK_SEGMENT_SECONDS})`);
  // Only the first step has the cursor, from which PostgreSQL would start every index scan.
  return sql`unnest(array(
    with recursive listed (segment) as (
      select ${selectNextSegment(afterCursor)}
      union all
      select ${selectNextSegment(isAfterSegment)} from listed where segment is not null
    )
    select segment from listed where segment is not null))`;
}

async function findOwnTextMatchIds(
  db: Queryable,
  page: ListPage,
  taskSearch: TaskSearch,
  order: TaskOrder,
): Promise<string[]> {
  return findFirstIdsBySegment(db, page, {
    searchKeys: listSearchKeys(getTaskSegment(tasks), tasks),
    segments: listSegments(taskSearch, order),
    terms: await foldSearchTerms(db, taskSearch.search),
    companyId: taskSearch.companyId,
  });
}

/** Returns, in no order, the first `limit` matches and possibly some later ones. */
export async function findFirstTaskIds(
  db: Queryable,
  taskSearch: TaskSearch,
  order: TaskOrder,
  limit: number,
): Promise<string[]> {
  const isListed = and(taskSearch.isListed, order.afterCursor);
  const page = { table: tasks, isListed, orderBy: order.orderBy, limit };
  const isMatch = or(matchSearchColumns(taskSearch.search, tasks), matchProject(taskSearch));
  // Sorting by status reads every listed task anyway. OFFSET keeps the search indexes out of the plan.
  if (order.type === 'status') {
    return findFirstIds(db, page, sql`select * from ${tasks} where ${isListed} offset 0`, isMatch);
  }

  const scan = await scanFirstRows(db, page, isMatch, SCANNED_TASK_COUNT);
  if (scan.isComplete) return scan.ids;

  const idLists = await Promise.all([
    findOwnTextMatchIds(db, page, taskSearch, order),
    findProjectMatchIds(db, page, taskSearch),
  ]);
  return idLists.flat();
}
