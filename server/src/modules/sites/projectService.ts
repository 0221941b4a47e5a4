import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction, type Queryable } from '../../db/client.ts';
import { PROJECT_COLUMNS, projects, type ProjectRow } from '../../db/schema/sites.ts';
import { buildUpdate } from '../../db/statements.ts';
import { createOnce, type Creation } from '../../lib/idempotency.ts';
import { buildNamePage, getNameOrder, isAfterNameCursor } from '../../lib/nameOrder.ts';
import type { Page } from '../../lib/pagination.ts';
import { requireFound } from '../../lib/refusal.ts';
import { matchSearchColumns } from '../../lib/search.ts';
import type { NewProject, ProjectChanges, SiteQuery } from './schemas.ts';
import { publishSiteChange } from './siteEvents.ts';

function findProject(db: Queryable, companyId: string, id: string): Promise<ProjectRow[]> {
  return db
    .select(PROJECT_COLUMNS)
    .from(projects)
    .where(and(eq(projects.companyId, companyId), eq(projects.id, id)));
}

export async function requireProject(
  db: Queryable,
  companyId: string,
  id: string,
): Promise<ProjectRow> {
  return requireFound(await findProject(db, companyId, id), 'project');
}

export async function listProjects(
  db: Queryable,
  companyId: string,
  { search, limit, cursor }: SiteQuery,
): Promise<Page<ProjectRow>> {
  const rows = await db
    .select(PROJECT_COLUMNS)
    .from(projects)
    .where(
      and(
        eq(projects.companyId, companyId),
        search ? matchSearchColumns(search, projects) : undefined,
        isAfterNameCursor(projects, cursor),
      ),
    )
    .orderBy(getNameOrder(projects))
    .limit(limit + 1);
  return buildNamePage(rows, limit);
}

export function createProject(
  { db }: ServerContext,
  companyId: string,
  project: NewProject,
): Promise<Creation<ProjectRow>> {
  return createOnce(db, project.id, {
    find: async (tx, id) => (await findProject(tx, companyId, id))[0],
    insert: async (tx, id) => {
      await tx.insert(projects).values({ ...project, id, companyId });
      await publishSiteChange(tx, companyId, 'projects');
    },
  });
}

export function updateProject(
  { db }: ServerContext,
  companyId: string,
  id: string,
  changes: ProjectChanges,
): Promise<ProjectRow> {
  return runTransaction(db, async (tx) => {
    await requireProject(tx, companyId, id);
    await tx.update(projects).set(buildUpdate(id, changes)).where(eq(projects.id, id));
    await publishSiteChange(tx, companyId, 'projects');
    return requireProject(tx, companyId, id);
  });
}
