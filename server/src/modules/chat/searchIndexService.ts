import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';

export const SEARCH_INDEX_MERGE_INTERVAL_MS = 1_000;

/**
 * A message has an index key per character, which its insert only appends to a pending list. A search
 * reads that list once for each segment, and a send that finds it full would have to merge it.
 */
export async function mergeSearchIndex({ db }: Pick<ServerContext, 'db'>): Promise<void> {
  await db.execute(sql`select gin_clean_pending_list('service_messages_search_index')`);
}
