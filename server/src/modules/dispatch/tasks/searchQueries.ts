import { and, eq, inArray, not, or, sql, type SQL } from 'drizzle-orm';
import { queryBuilder, type Queryable } from '../../../db/client.ts';
import { findFirstMatchIds } from '../../../db/firstMatches.ts';
import { tasks } from '../../../db/schema/dispatch.ts';
import { projects } from '../../../db/schema/sites.ts';
import { matchSearchColumns } from '../../../lib/search.ts';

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

export function findFirstTaskIds(
  db: Queryable,
  taskSearch: TaskSearch,
  orderBy: SQL[],
  limit: number,
): Promise<string[]> {
  return findFirstMatchIds(db, {
    table: tasks,
    isListed: taskSearch.isListed,
    orderBy,
    isMatch: or(matchSearchColumns(taskSearch.search, tasks), matchProject(taskSearch)),
    allMatches: selectMatches(taskSearch),
    limit,
  });
}
