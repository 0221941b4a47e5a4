import { eq } from 'drizzle-orm';
import type { Transaction } from './client.ts';
import { livePositions, vehicles } from './schema/vehicles.ts';

/** The vehicle then reads "No location yet" instead of going offline, and stays assignable. */
export async function clearLivePosition(
  tx: Transaction,
  vehicleId: string,
  now: Date,
): Promise<void> {
  await tx.update(vehicles).set({ livePositionClearedAt: now }).where(eq(vehicles.id, vehicleId));
  await tx.delete(livePositions).where(eq(livePositions.vehicleId, vehicleId));
}
