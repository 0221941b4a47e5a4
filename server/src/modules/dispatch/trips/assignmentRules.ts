import type { TaskRow } from '../../../db/schema/dispatch.ts';
import { refuseByRule } from '../../../lib/refusal.ts';
import type { Vehicle } from '../../vehicles/schemas.ts';
import type { UnavailableReason } from '../../vehicles/vehicleRules.ts';
import { addVolumes, exceedsOverrunAllowance } from '../volumeRules.ts';

const UNAVAILABLE_MESSAGES: Record<UnavailableReason, string> = {
  inactive: 'is out of service',
  on_trip: 'is already on a trip',
  service_expired: 'can’t be sent until its service is topped up',
  offline: 'is offline',
  no_driver: 'has no driver',
};

export function requireCapacity(capacityM3: number, loadM3: number): void {
  if (loadM3 <= capacityM3) return;
  const userMessage = `This truck holds ${capacityM3} m³. Reduce the load or pick a larger truck.`;
  throw refuseByRule('capacity_exceeded', userMessage, 'loadM3');
}

/** Returns the id of the vehicle's driver. */
export function requireAvailability({ plate, driverId, unavailableReason }: Vehicle): string {
  if (unavailableReason === null && driverId !== null) return driverId;
  const userMessage = `${plate} ${UNAVAILABLE_MESSAGES[unavailableReason ?? 'no_driver']}. Pick another truck.`;
  throw refuseByRule('vehicle_unavailable', userMessage);
}

/** `sentM3` includes the load that is being checked. */
export function requireOverrunAllowance({ orderedM3 }: TaskRow, sentM3: number): void {
  if (!exceedsOverrunAllowance(orderedM3, sentM3)) return;
  const overrunM3 = addVolumes(sentM3, -orderedM3);
  throw refuseByRule(
    'overrun_confirmation_required',
    `This load brings the task to ${sentM3} m³, which is ${overrunM3} m³ more than the ${orderedM3} m³ ordered.`,
  );
}
