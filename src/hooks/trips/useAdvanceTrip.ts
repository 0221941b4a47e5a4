import { useConfirm, useSnackbar } from '../../components/ui';
import type { TripStage } from '../../types/api';
import { getErrorMessage } from '../../utils/requestError';
import { tripStatusStyles } from '../../utils/tripStatus';
import { useRecordStage } from './useTrips';

interface TripAdvance {
  /** Asks first, because a stage cannot be taken back. */
  advanceTrip: (stage: TripStage, message: string) => Promise<void>;
  isAdvancing: boolean;
}

export function useAdvanceTrip(tripId: string, plate: string): TripAdvance {
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const { mutateAsync: recordStage, isPending } = useRecordStage(tripId);

  async function advanceTrip(stage: TripStage, message: string): Promise<void> {
    const stageName = tripStatusStyles[stage].label.toLowerCase();
    if (
      !(await confirm({
        title: `Mark ${plate} as ${stageName}?`,
        message,
        confirmLabel: `Mark ${stageName}`,
      }))
    )
      return;
    try {
      await recordStage({ status: stage });
      snackbar.showSuccess(`${plate} marked as ${stageName}`);
    } catch (error) {
      snackbar.showError(getErrorMessage(error));
    }
  }

  return { advanceTrip, isAdvancing: isPending };
}
