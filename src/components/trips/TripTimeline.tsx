import type { ReactElement } from 'react';

import { useTimeZone } from '../../hooks/useTimeZone';
import type { StageAuthor, Trip, TripStage, TripStatus } from '../../types/api';
import { formatTime } from '../../utils/dateFormat';
import { countReachedStages, TRIP_STAGES } from '../../utils/trips/tripStatus';
import { StageTimeline, type TimelineStep } from './StageTimeline';

interface TripTimelineProps {
  trip: Trip;
  /** Makes the stages that are still to come pressable. */
  onStagePress?: (stage: TripStage) => void;
}

function describeAuthor({ source, userName }: StageAuthor): string {
  return source === 'geofence' ? 'Automatic, from the truck’s position' : `${userName}, ${source}`;
}

/** The recorded stages, with who or what set each. */
export function TripTimeline({ trip, onStagePress }: TripTimelineProps): ReactElement {
  const timeZone = useTimeZone();

  const buildRecordedStep = (status: TripStatus): TimelineStep | undefined => {
    const time = trip.stageTimes[status];
    const author = trip.stageAuthors[status];
    if (time === undefined) return undefined;
    const state = status === 'cancelled' ? 'cancelled' : 'done';
    return {
      status,
      state,
      value: formatTime(time, timeZone),
      detail: author && describeAuthor(author),
    };
  };

  const buildUnrecordedStep = (stage: TripStage): TimelineStep | undefined => {
    if (trip.status === 'cancelled') return undefined;
    if (countReachedStages(stage) <= countReachedStages(trip.status))
      return { status: stage, state: 'skipped', value: 'Not recorded' };
    return {
      status: stage,
      state: stage === trip.nextStage ? 'next' : 'upcoming',
      onPress: onStagePress && (() => onStagePress(stage)),
    };
  };

  const steps = [
    buildRecordedStep('assigned'),
    ...TRIP_STAGES.map((stage) => buildRecordedStep(stage) ?? buildUnrecordedStep(stage)),
    buildRecordedStep('cancelled'),
  ];
  return <StageTimeline steps={steps.filter((step) => step !== undefined)} />;
}
