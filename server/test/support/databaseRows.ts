import { sql } from 'drizzle-orm';
import type { TestServer } from './testServer.ts';

/** Returns every row of every table as text, in sorted order. */
export async function readAllRows(server: TestServer): Promise<string[]> {
  const tables = await server.db.execute(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const selections = tables.rows.map(
    ({ name }) => sql`select record::text as content from ${sql.identifier(name)} as record`,
  );
  const { rows } = await server.db.execute(sql.join(selections, sql` union all `));
  return rows.map(({ content }) => content).sort();
}
