import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { Queryable } from '../../db/client.ts';
import { ingestKeys } from '../../db/schema/companies.ts';
import { createOnce, type Creation } from '../../lib/idempotency.ts';
import { buildNamePage, getNameOrder, isAfterNameCursor } from '../../lib/nameOrder.ts';
import type { Page, PageQuery } from '../../lib/pagination.ts';
import { requireFound } from '../../lib/refusal.ts';
import { generateSecret, hashSecret } from '../../lib/secrets.ts';
import type { CreatedIngestKey, IngestKey, NewIngestKey } from './schemas.ts';

function matchIngestKey(companyId: string, id: string): SQL | undefined {
  return and(eq(ingestKeys.companyId, companyId), eq(ingestKeys.id, id));
}

export async function listIngestKeys(
  db: Queryable,
  companyId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<IngestKey>> {
  const rows = await db
    .select()
    .from(ingestKeys)
    .where(
      and(
        eq(ingestKeys.companyId, companyId),
        isNull(ingestKeys.revokedAt),
        isAfterNameCursor(ingestKeys, cursor),
      ),
    )
    .orderBy(getNameOrder(ingestKeys))
    .limit(limit + 1);
  return buildNamePage(rows, limit);
}

export async function createIngestKey(
  { db, getNow }: ServerContext,
  companyId: string,
  { id: clientId, name }: NewIngestKey,
): Promise<Creation<CreatedIngestKey>> {
  const secret = generateSecret();
  const { statusCode, entity } = await createOnce(db, clientId, {
    find: async (tx, id) =>
      (await tx.select().from(ingestKeys).where(matchIngestKey(companyId, id)))[0],
    insert: (tx, id) =>
      tx
        .insert(ingestKeys)
        .values({ id, companyId, name, keyHash: hashSecret(secret), createdAt: getNow() }),
  });
  return { statusCode, entity: { ...entity, ingestKey: statusCode === 201 ? secret : null } };
}

export async function revokeIngestKey(
  { db, getNow }: ServerContext,
  companyId: string,
  id: string,
): Promise<void> {
  const rows = await db
    .update(ingestKeys)
    .set({ revokedAt: sql`coalesce(${ingestKeys.revokedAt}, ${getNow()})` })
    .where(matchIngestKey(companyId, id))
    .returning();
  requireFound(rows, 'key');
}
