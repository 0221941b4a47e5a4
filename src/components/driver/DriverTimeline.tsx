import type { ReactElement } from 'react';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { TripStage } from '../../types/api';
import { formatTime } from '../../utils/dateFormat';
import { hasPassedStage, type TripProgress } from '../../utils/driver/tripProgress';
import { isDelivered, TRIP_STAGES, tripStatusStyles } from '../../utils/trips/tripStatus';
import { StageTimeline, type TimelineStep } from '../trips/StageTimeline';
import { useConfirm } from '../ui';

interface DriverTimelineProps {
  progress: TripProgress;
  onSkip: (stage: TripStage) => void;
}

export function DriverTimeline({ progress, onSkip }: DriverTimelineProps): ReactElement {
  const timeZone = useTimeZone();
  const confirm = useConfirm();
  const isNarrowScreen = useIsNarrowScreen();
  const { trip, stageTimes, queuedStages, nextStage } = progress;

  async function confirmSkip(stage: TripStage): Promise<void> {
    const { label } = tripStatusStyles[stage];
    const skippedLabels = TRIP_STAGES.slice(0, TRIP_STAGES.indexOf(stage))
      .filter((earlierStage) => !hasPassedStage(progress, earlierStage))
      .map((skippedStage) => tripStatusStyles[skippedStage].label);
    const skippedText = skippedLabels.join(', ').replace(/, (?=\w+$)/, ' or ');
    const deliveryText =
      isDelivered(stage) && !isDelivered(progress.status)
        ? ' The load will count as delivered.'
        : '';
    const isConfirmed = await confirm({
      title: `Skip to ${label}?`,
      message: `No time will be recorded for ${skippedText}.${deliveryText}`,
      confirmLabel: `Mark ${label.toLowerCase()}`,
    });
    if (isConfirmed) onSkip(stage);
  }

  function buildStep(stage: TripStage): TimelineStep {
    const time = stageTimes[stage] && formatTime(stageTimes[stage], timeZone);
    if (queuedStages.includes(stage)) {
      return isNarrowScreen
        ? { status: stage, state: 'queued', value: time, detail: 'Waiting to send' }
        : { status: stage, state: 'queued', value: `${time} · waiting to send` };
    }
    if (time) {
      const source = trip.stageAuthors[stage]?.source;
      const note = { driver: '', office: ' · by dispatch', geofence: ' · automatic' };
      return { status: stage, state: 'done', value: time + note[source ?? 'driver'] };
    }
    if (hasPassedStage(progress, stage))
      return { status: stage, state: 'skipped', value: 'Skipped' };
    if (stage === nextStage) return { status: stage, state: 'next' };
    return { status: stage, state: 'upcoming', onPress: () => void confirmSkip(stage) };
  }

  return <StageTimeline steps={TRIP_STAGES.map(buildStep)} />;
}
