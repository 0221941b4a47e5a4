import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useSnackbar } from '../../components/ui';
import { useSession } from '../../context/session';
import { stageOutboxKind } from '../../services/driver/tripOutbox';
import type { TripStage } from '../../types/api';
import type { StageEntry } from '../../types/driver';
import { useExpiringState } from '../useExpiringState';
import { useOutboxEntries } from '../useOutboxEntries';

export const UNDO_DELAY_MS = 5_000;

export interface StageQueue {
  /** The unsent stages of every trip, oldest first. */
  entries: StageEntry[];
  /** The latest stage, for as long as it is held back. */
  undoableEntry: StageEntry | undefined;
  queueStage: (tripId: string, stage: TripStage) => Promise<void>;
  undoStage: (entry: StageEntry) => Promise<void>;
}

export function useStageEntries(): StageEntry[] {
  return useOutboxEntries(stageOutboxKind);
}

export function useStageQueue(): StageQueue {
  const { outbox } = useSession();
  const snackbar = useSnackbar();
  const entries = useStageEntries();
  const [undoableId, setUndoableId] = useExpiringState<string>(UNDO_DELAY_MS);

  async function queueStage(tripId: string, stage: TripStage): Promise<void> {
    // The id is set first, so that the entry is undoable in the render that shows it.
    const id = randomUUID();
    setUndoableId(id);
    try {
      await outbox.enqueue(stageOutboxKind, {
        id,
        queueKey: `trip/${tripId}`,
        payload: { tripId, stage },
        notBefore: Date.now() + UNDO_DELAY_MS,
      });
      void impactAsync(ImpactFeedbackStyle.Heavy);
    } catch {
      snackbar.showError('Couldn’t save this step. Free some space on the phone and try again.');
    }
  }

  async function undoStage({ id }: StageEntry): Promise<void> {
    if (!(await outbox.remove(id))) snackbar.showError('Too late to undo. It has been sent.');
  }

  const undoableEntry = entries.find(({ id, notBefore }) => id === undoableId && notBefore);
  return { entries, undoableEntry, queueStage, undoStage };
}
