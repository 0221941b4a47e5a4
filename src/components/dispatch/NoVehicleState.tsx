import type { ReactElement } from 'react';

import type { VehicleCandidate } from '../../types/api';
import { unavailableReasonStyles } from '../../utils/vehicles/vehicleStatus';
import { DetailRow, EmptyState, RowGroup } from '../ui';

/** Counts the reasons why none of `vehicles` can be assigned. */
export function NoVehicleState({ vehicles }: { vehicles: VehicleCandidate[] }): ReactElement {
  const hasVehicles = vehicles.length > 0;
  return (
    <>
      <EmptyState
        isCompact
        icon="mixer-truck"
        title="No truck is free"
        hint={
          hasVehicles
            ? 'The next one to become free will appear here.'
            : 'Add a truck and its driver under Vehicles.'
        }
      />
      {hasVehicles && (
        <RowGroup>
          {Object.entries(unavailableReasonStyles).map(([reason, { label }]) => {
            const count = vehicles.filter((vehicle) => vehicle.unavailableReason === reason).length;
            return count > 0 && <DetailRow key={reason} label={label} value={count} />;
          })}
        </RowGroup>
      )}
    </>
  );
}
