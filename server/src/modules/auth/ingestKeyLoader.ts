import DataLoader from 'dataloader';
import { and, inArray, isNull } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { ingestKeys } from '../../db/schema/companies.ts';

export interface IngestClient {
  ingestKeyId: string;
  companyId: string;
}

/** Looks keys up by hash, with one query for concurrent requests. Uncached, so revocation is immediate. */
export function createIngestKeyLoader(db: Database): DataLoader<string, IngestClient | undefined> {
  async function findIngestClients(
    keyHashes: readonly string[],
  ): Promise<(IngestClient | undefined)[]> {
    const rows = await db
      .select({
        keyHash: ingestKeys.keyHash,
        ingestKeyId: ingestKeys.id,
        companyId: ingestKeys.companyId,
      })
      .from(ingestKeys)
      .where(
        and(inArray(ingestKeys.keyHash, [...new Set(keyHashes)]), isNull(ingestKeys.revokedAt)),
      );
    const clientsByKeyHash = new Map(rows.map((row) => [row.keyHash, row]));
    return keyHashes.map((keyHash) => clientsByKeyHash.get(keyHash));
  }
  return new DataLoader(findIngestClients, { cache: false, batchScheduleFn: setImmediate });
}
