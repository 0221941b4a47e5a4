import type { ReactElement } from 'react';

import { useTripAlerts } from '../../hooks/driver/useTripAlerts';
import type { Trip } from '../../types/api';
import { Notice } from '../ui';

export function TripAlerts({ trips }: { trips: Trip[] }): ReactElement {
  const { alerts, dismissAlert, retryAlert } = useTripAlerts(trips);
  return (
    <>
      {alerts.map((alert) => (
        <Notice
          key={alert.id}
          tone="red"
          title={alert.title}
          message={alert.message}
          action={{ label: 'Dismiss', onPress: () => dismissAlert(alert) }}
          secondaryAction={
            alert.canRetry ? { label: 'Retry', onPress: () => void retryAlert(alert) } : undefined
          }
        />
      ))}
    </>
  );
}
