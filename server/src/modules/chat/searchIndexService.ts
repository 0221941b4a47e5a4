import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';

export const SEARCH_INDEX_MERGE_INTERVAL_MS = 5_000;

/**
 * A message has about a hundred index keys, which its insert only appends to pending lists. Searches
 * read those lists too, and a send that finds one full would have to merge it.
 */
export async function mergeSearchIndexes({ db }: Pick<ServerContext, 'db'>): Promise<void> {
  await db.execute(sql`
    select gin_clean_pending_list('service_messages_search_index'),
      gin_clean_pending_list('service_messages_short_search_index'),
      gin_clean_pending_list('service_messages_phrase_search_index')`);
}
