import type { ReactElement } from 'react';

import type { CustomerSummary } from '../../types/api';
import { formatCount } from '../../utils/numberFormat';
import { StatusPill } from '../ui';

/** The pills that sum up a company. The caller lays them out. */
export function CustomerStatusPills({ summary }: { summary: CustomerSummary }): ReactElement {
  const { vehicleCount, offlineVehicleCount, expiredVehicleCount, submittedTopUpCount } = summary;
  const offlineText = offlineVehicleCount > 0 ? ` · ${offlineVehicleCount} offline` : '';
  return (
    <>
      <StatusPill label={formatCount(vehicleCount, 'truck') + offlineText} />
      {expiredVehicleCount > 0 && (
        <StatusPill label={`${expiredVehicleCount} expired`} tone="red" />
      )}
      {submittedTopUpCount > 0 && (
        <StatusPill
          label={`${formatCount(submittedTopUpCount, 'top-up')} to confirm`}
          tone="amber"
        />
      )}
    </>
  );
}
