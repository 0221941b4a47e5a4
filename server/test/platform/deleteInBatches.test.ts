import { like, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { signInFailures } from '../../src/db/schema/users.ts';
import { deleteInBatches } from '../../src/db/statements.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

it('deletes a backlog of several batches, and no other row', async () => {
  await server.db.execute(sql`
    insert into sign_in_failures (subject, last_attempt_at)
    select 'backlog-' || number, ${server.now}::timestamptz from generate_series(1, 12000) as number
  `);
  await server.db.insert(signInFailures).values({ subject: 'other', lastAttemptAt: server.now });

  await deleteInBatches(server.db, signInFailures, like(signInFailures.subject, 'backlog-%'));

  expect(await server.db.select().from(signInFailures)).toMatchObject([{ subject: 'other' }]);
});
