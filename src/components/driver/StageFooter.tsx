import { type ReactElement } from 'react';

import type { StageQueue } from '../../hooks/driver/useStageQueue';
import { useExpiringState } from '../../hooks/useExpiringState';
import type { TripStage } from '../../types/api';
import type { TripProgress } from '../../utils/driver/tripProgress';
import { tripStatusStyles } from '../../utils/trips/tripStatus';
import { Button, ScreenFooter, type IconName } from '../ui';
import { UndoBar } from './UndoBar';

const DOUBLE_PRESS_INTERVAL_MS = 1_000;

const stageIcons: Record<TripStage, IconName> = {
  loaded: 'mixer-truck',
  departed: 'navigate',
  arrived: 'location',
  unloading: 'arrow-down-circle',
  unloaded: 'checkmark-circle',
  returned: 'business',
};

interface StageFooterProps {
  progress: TripProgress;
  queue: StageQueue;
}

export function StageFooter({ progress, queue }: StageFooterProps): ReactElement {
  const { trip, nextStage } = progress;
  const { undoableEntry, queueStage, undoStage } = queue;
  const [isLocked, setIsLocked] = useExpiringState<true>(DOUBLE_PRESS_INTERVAL_MS);

  function handlePress(): void {
    if (!nextStage) return;
    setIsLocked(true);
    void queueStage(trip.id, nextStage);
  }

  return (
    <ScreenFooter>
      {undoableEntry && (
        <UndoBar
          key={undoableEntry.id}
          stage={undoableEntry.payload.stage}
          onUndo={() => void undoStage(undoableEntry)}
        />
      )}
      <Button
        size="large"
        label={nextStage ? tripStatusStyles[nextStage].label : 'Trip finished'}
        icon={nextStage ? stageIcons[nextStage] : 'checkmark-done'}
        isDisabled={isLocked || !nextStage}
        onPress={handlePress}
      />
    </ScreenFooter>
  );
}
