import type { VehicleRow } from '../../db/schema/vehicles.ts';
import type { DiscardReason } from './fixRules.ts';

/** A phone reports only for its driver's vehicle, and only while that has no tracker. */
export function getPhoneDiscardReason(
  vehicle: Pick<VehicleRow, 'driverId' | 'trackerId'>,
  driverId: string,
): DiscardReason | null {
  if (vehicle.driverId !== driverId) return 'not_assigned';
  return vehicle.trackerId === null ? null : 'has_tracker';
}
