import DataLoader from 'dataloader';
import { and, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { ingestKeys } from '../../db/schema/companies.ts';

export interface IngestClient {
  ingestKeyId: string;
  companyId: string;
}

/** Looks keys up by hash, with one query for concurrent requests. Uncached, so revocation is immediate. */
export function createIngestKeyLoader(db: Database): DataLoader<string, IngestClient | undefined> {
  const ingestKeyQuery = db
    .select({
      keyHash: ingestKeys.keyHash,
      ingestKeyId: ingestKeys.id,
      companyId: ingestKeys.companyId,
    })
    .from(ingestKeys)
    .where(
      and(
        sql`${ingestKeys.keyHash} = any(${sql.placeholder('keyHashes')})`,
        isNull(ingestKeys.revokedAt),
      ),
    )
    .prepare('find_ingest_keys');

  async function findIngestClients(
    keyHashes: readonly string[],
  ): Promise<(IngestClient | undefined)[]> {
    const rows = await ingestKeyQuery.execute({ keyHashes: [...new Set(keyHashes)] });
    const clientsByKeyHash = new Map(rows.map((row) => [row.keyHash, row]));
    return keyHashes.map((keyHash) => clientsByKeyHash.get(keyHash));
  }
  return new DataLoader(findIngestClients, { cache: false, batchScheduleFn: setImmediate });
}
