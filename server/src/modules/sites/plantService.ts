import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction, type Queryable } from '../../db/client.ts';
import { plants, type PlantRow } from '../../db/schema/sites.ts';
import { buildUpdate } from '../../db/statements.ts';
import { createOnce, type Creation } from '../../lib/idempotency.ts';
import { buildNamePage, getNameOrder, isAfterNameCursor } from '../../lib/nameOrder.ts';
import type { Page } from '../../lib/pagination.ts';
import { requireFound } from '../../lib/refusal.ts';
import { matchText } from '../../lib/search.ts';
import type { NewPlant, PlantChanges, SiteQuery } from './schemas.ts';
import { publishSiteChange } from './siteEvents.ts';

function findPlant(db: Queryable, companyId: string, id: string): Promise<PlantRow[]> {
  return db
    .select()
    .from(plants)
    .where(and(eq(plants.companyId, companyId), eq(plants.id, id)));
}

export async function requirePlant(
  db: Queryable,
  companyId: string,
  id: string,
): Promise<PlantRow> {
  return requireFound(await findPlant(db, companyId, id), 'plant');
}

export async function listPlants(
  db: Queryable,
  companyId: string,
  { search, limit, cursor }: SiteQuery,
): Promise<Page<PlantRow>> {
  const rows = await db
    .select()
    .from(plants)
    .where(
      and(
        eq(plants.companyId, companyId),
        matchText(search, [plants.name]),
        isAfterNameCursor(plants, cursor),
      ),
    )
    .orderBy(getNameOrder(plants))
    .limit(limit + 1);
  return buildNamePage(rows, limit);
}

export function createPlant(
  { db }: ServerContext,
  companyId: string,
  plant: NewPlant,
): Promise<Creation<PlantRow>> {
  return createOnce(db, plant.id, {
    find: async (tx, id) => (await findPlant(tx, companyId, id))[0],
    insert: async (tx, id) => {
      await tx.insert(plants).values({ ...plant, id, companyId });
      await publishSiteChange(tx, companyId, 'plants');
    },
  });
}

export function updatePlant(
  { db }: ServerContext,
  companyId: string,
  id: string,
  changes: PlantChanges,
): Promise<PlantRow> {
  return runTransaction(db, async (tx) => {
    await requirePlant(tx, companyId, id);
    await tx.update(plants).set(buildUpdate(id, changes)).where(eq(plants.id, id));
    await publishSiteChange(tx, companyId, 'plants');
    return requirePlant(tx, companyId, id);
  });
}
