import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import {
  cachePreparedStatement,
  runTransaction,
  type Database,
  type Transaction,
} from '../db/client.ts';

export interface Creation<Entity> {
  statusCode: 200 | 201;
  entity: Entity;
}

interface CreationSteps<Entity> {
  /** Must be scoped to the caller's company. A foreign id then fails on the primary key. */
  find: (tx: Transaction, id: string) => Promise<Entity | undefined>;
  insert: (tx: Transaction, id: string) => Promise<unknown>;
}

const getLockStatement = cachePreparedStatement(
  'lock_client_id',
  sql`select pg_advisory_xact_lock(hashtextextended(${sql.placeholder('clientId')}, 0))`,
);

/** Creates an entity in a transaction, or returns the one that an earlier request with this id created. */
export function createOnce<Entity>(
  db: Database,
  clientId: string | undefined,
  steps: CreationSteps<Entity>,
): Promise<Creation<Entity>> {
  return runTransaction(db, async (tx) => {
    if (clientId !== undefined) {
      // A concurrent retry waits here, and then finds the committed entity.
      await getLockStatement(tx).execute({ clientId });
      const existingEntity = await steps.find(tx, clientId);
      if (existingEntity !== undefined) return { statusCode: 200, entity: existingEntity };
    }
    const id = clientId ?? randomUUID();
    await steps.insert(tx, id);
    const entity = await steps.find(tx, id);
    if (entity === undefined) throw new Error(`find returned nothing for the inserted id=${id}`);
    return { statusCode: 201, entity };
  });
}
