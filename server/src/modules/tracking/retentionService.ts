import { subHours } from 'date-fns';
import { and, eq, lt } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { positions } from '../../db/schema/positions.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { deleteInBatches } from '../../db/statements.ts';

/** Deletes by vehicle, which the primary key serves. */
export async function deleteExpiredPositions({ db, config, getNow }: ServerContext): Promise<void> {
  const cutoff = subHours(getNow(), 24 * config.POSITION_RETENTION_DAYS);
  for (const vehicle of await db.select({ id: vehicles.id }).from(vehicles)) {
    const isExpired = and(eq(positions.vehicleId, vehicle.id), lt(positions.at, cutoff));
    await deleteInBatches(db, positions, isExpired);
  }
}
