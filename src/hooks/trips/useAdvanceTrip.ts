import type { TripStage } from '../../types/api';
import { tripStatusStyles } from '../../utils/trips/tripStatus';
import { useConfirmedAction } from '../useConfirmedAction';
import { useRecordStage } from './useTrips';

interface TripAdvance {
  /** Asks first, because a stage cannot be taken back. */
  advanceTrip: (stage: TripStage, message: string) => Promise<void>;
  isAdvancing: boolean;
}

export function useAdvanceTrip(tripId: string, plate: string): TripAdvance {
  const runAction = useConfirmedAction();
  const { mutateAsync: recordStage, isPending } = useRecordStage(tripId);

  function advanceTrip(stage: TripStage, message: string): Promise<void> {
    const stageName = tripStatusStyles[stage].label.toLowerCase();
    return runAction({
      confirmation: {
        title: `Mark ${plate} as ${stageName}?`,
        message,
        confirmLabel: `Mark ${stageName}`,
      },
      sendRequest: () => recordStage({ status: stage }),
      successMessage: `${plate} marked as ${stageName}`,
    });
  }

  return { advanceTrip, isAdvancing: isPending };
}
