import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { listSearchKeys } from '../../src/db/columns.ts';
import { getMessageSegment, serviceMessages } from '../../src/db/schema/chat.ts';
import { getTaskSegment, tasks } from '../../src/db/schema/dispatch.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

// With a different expression, searches would give the same results by reading every row.
describe('the expression of a segment search', () => {
  it.each([
    ['service_messages_search_index', serviceMessages, getMessageSegment(serviceMessages)],
    ['tasks_list_search_index', tasks, getTaskSegment(tasks)],
  ])('matches the migrated %s', async (indexName, table, segment) => {
    const plan = await server.db.transaction(async (tx) => {
      await tx.execute('set local enable_seqscan = off');
      return tx.execute(
        sql`explain select from ${table} where ${listSearchKeys(segment, table)} @@ 'key'::tsquery`,
      );
    });

    expect(JSON.stringify(plan.rows)).toContain(`Bitmap Index Scan on ${indexName}`);
  });
});
