import { and, eq, inArray, not, or, sql, type SQL } from 'drizzle-orm';
import { queryBuilder, type Queryable } from '../../../db/client.ts';
import { tasks } from '../../../db/schema/dispatch.ts';
import { projects } from '../../../db/schema/sites.ts';
import { matchSearchColumns } from '../../../lib/search.ts';

/** The tasks scanned in list order. They fill a page of 50 for a term that 2% of tasks match. */
export const SCANNED_TASK_COUNT = 2_500;

export interface TaskSearch {
  companyId: string;
  search: string;
  /** The list's other conditions, its company included. */
  isListed: SQL | undefined;
}

function matchProject({ companyId, search }: TaskSearch): SQL {
  const projectIds = queryBuilder
    .select({ id: projects.id })
    .from(projects)
    .where(and(eq(projects.companyId, companyId), matchSearchColumns(search, projects)));
  return inArray(tasks.projectId, projectIds);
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

/**
 * Scans in list order, which serves a frequent term, and uses the search indexes if that leaves the
 * page short. The planner's own choice scans every task when it overestimates the newest matches.
 */
export async function findFirstMatchIds(
  db: Queryable,
  taskSearch: TaskSearch,
  orderBy: SQL[],
  limit: number,
): Promise<string[]> {
  const { search, isListed } = taskSearch;
  async function findFirstIds(source: SQL, where?: SQL): Promise<string[]> {
    const rows = await db
      .select({ id: sql<string>`id` })
      .from(sql`(${source}) as ${tasks}`)
      .where(where)
      .orderBy(...orderBy)
      .limit(limit);
    return rows.map(({ id }) => id);
  }

  const firstTasks = queryBuilder
    .select()
    .from(tasks)
    .where(isListed)
    .orderBy(...orderBy)
    .limit(SCANNED_TASK_COUNT);
  const scannedIds = await findFirstIds(
    firstTasks.getSQL(),
    or(matchSearchColumns(search, tasks), matchProject(taskSearch)),
  );
  if (scannedIds.length === limit) return scannedIds;
  // OFFSET keeps the order and the limit out of the subquery's plan.
  return findFirstIds(sql`select * from (${selectMatches(taskSearch)}) as matches offset 0`);
}
