import { useSession } from '../../context/session';
import type { Trip } from '../../types/api';
import { listTripAlerts, type TripAlert } from '../../utils/driver/tripAlerts';
import { useDraft } from '../useDraft';
import { useNow } from '../useNow';
import { useSignatureEntries } from './useSignature';
import { useStageEntries } from './useStageQueue';

interface TripAlerts {
  alerts: TripAlert[];
  dismissAlert: (alert: TripAlert) => void;
  retryAlert: (alert: TripAlert) => Promise<void>;
}

export function useTripAlerts(trips: Trip[]): TripAlerts {
  const { outbox } = useSession();
  const { draft: dismissedTripIds, setDraft } = useDraft<string[]>('dismissedCancellations', []);
  const alerts = listTripAlerts({
    trips,
    stageEntries: useStageEntries(),
    signatureEntries: useSignatureEntries(),
    dismissedTripIds,
    now: useNow(60_000),
  });

  function dismissAlert(alert: TripAlert): void {
    const cancelledIds = trips.filter(({ status }) => status === 'cancelled').map(({ id }) => id);
    setDraft(cancelledIds.filter((id) => id === alert.id || dismissedTripIds.includes(id)));
    alert.entryIds.forEach((entryId) => void outbox.remove(entryId));
  }

  async function retryAlert({ entryIds }: TripAlert): Promise<void> {
    for (const entryId of entryIds) await outbox.retry(entryId);
  }

  return { alerts, dismissAlert, retryAlert };
}
