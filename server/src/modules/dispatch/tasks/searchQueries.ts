import { and, eq, inArray, not, or, sql, type SQL } from 'drizzle-orm';
import { queryBuilder, type Queryable } from '../../../db/client.ts';
import { findFirstIds, SCANNED_ROW_COUNT, scanFirstRows } from '../../../db/firstMatches.ts';
import { tasks } from '../../../db/schema/dispatch.ts';
import { projects } from '../../../db/schema/sites.ts';
import { matchSearchColumns } from '../../../lib/search.ts';

/** A second scan's rows, enough for 0.5%. For a rarer term, reading every match is faster. */
export const MAX_SCANNED_ROW_COUNT = 10_000;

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

export async function findFirstTaskIds(
  db: Queryable,
  taskSearch: TaskSearch,
  orderBy: SQL[],
  limit: number,
): Promise<string[]> {
  const search = {
    table: tasks,
    isListed: taskSearch.isListed,
    orderBy,
    isMatch: or(matchSearchColumns(taskSearch.search, tasks), matchProject(taskSearch)),
    limit,
  };
  const scan = await scanFirstRows(db, search);
  if (scan.isComplete) return scan.ids;

  const projectedCount = (scan.ids.length * MAX_SCANNED_ROW_COUNT) / SCANNED_ROW_COUNT;
  if (projectedCount >= limit) {
    const longerScan = await scanFirstRows(db, search, MAX_SCANNED_ROW_COUNT);
    if (longerScan.isComplete) return longerScan.ids;
  }
  // OFFSET keeps the order and the limit out of the subquery's plan.
  return findFirstIds(
    db,
    search,
    sql`select * from (${selectMatches(taskSearch)}) as matches offset 0`,
  );
}
