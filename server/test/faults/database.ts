import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, inject } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { openDatabase } from '../../src/db/client.ts';

/** A migrated database for the test file. The factories accept the result as their `server`. */
export function setUpDatabase() {
  const url = getDatabaseUrl(`drumway_test_faults_${randomUUID().slice(0, 8)}`);
  const db = openDatabase({
    DATABASE_URL: url,
    DATABASE_POOL_SIZE: 2,
    DATABASE_TIMEOUT_MS: 60_000,
  });
  beforeAll(() => createDatabase(url, inject('templateUrl')));
  afterAll(async () => {
    await db.$client.end();
    await dropDatabase(url);
  });
  return { url, db, now: new Date(), createClient: (token: string) => ({ token }) };
}
