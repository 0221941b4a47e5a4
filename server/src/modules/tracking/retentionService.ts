import { subHours } from 'date-fns';
import { and, eq, inArray, lt } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { positions } from '../../db/schema/positions.ts';
import { vehicles } from '../../db/schema/vehicles.ts';

const DELETE_BATCH_SIZE = 10_000;

/**
 * Deletes by vehicle, which the primary key serves, and in short statements. Processes that run it
 * at the same time skip each other's rows.
 */
export async function deleteExpiredPositions({ db, config, getNow }: ServerContext): Promise<void> {
  const cutoff = subHours(getNow(), 24 * config.POSITION_RETENTION_DAYS);
  for (const vehicle of await db.select({ id: vehicles.id }).from(vehicles)) {
    const isExpired = and(eq(positions.vehicleId, vehicle.id), lt(positions.at, cutoff));
    const expiredTimes = db
      .select({ at: positions.at })
      .from(positions)
      .where(isExpired)
      .limit(DELETE_BATCH_SIZE)
      .for('update', { skipLocked: true });

    let deletedCount: number | null = DELETE_BATCH_SIZE;
    while (deletedCount === DELETE_BATCH_SIZE) {
      const result = await db
        .delete(positions)
        .where(and(isExpired, inArray(positions.at, expiredTimes)));
      deletedCount = result.rowCount;
    }
  }
}
