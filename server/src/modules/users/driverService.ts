import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { IS_OPEN_TRIP, trips } from '../../db/schema/dispatch.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { clearLivePosition } from '../../db/livePositions.ts';

/** Locks the driver's vehicle first, so that no trip can be assigned before the transaction ends. */
export async function checkForOpenTrip(tx: Transaction, driverId: string): Promise<boolean> {
  await tx
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(eq(vehicles.driverId, driverId))
    .for('update');
  return (await tx.$count(trips, and(eq(trips.driverId, driverId), IS_OPEN_TRIP))) > 0;
}

/** The driver must have no open trip. */
export async function unassignDriver(tx: Transaction, driverId: string, now: Date): Promise<void> {
  const [vehicle] = await tx
    .update(vehicles)
    .set({ driverId: null })
    .where(eq(vehicles.driverId, driverId))
    .returning();
  if (vehicle?.trackerId === null) await clearLivePosition(tx, vehicle.id, now);
}
