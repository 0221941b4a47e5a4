import type { ReactElement } from 'react';

import { useStageEntries } from '../../hooks/driver/useStageQueue';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { Trip } from '../../types/api';
import { formatDay } from '../../utils/dateFormat';
import { getTripProgress } from '../../utils/tripProgress';
import { TripCard } from '../trips/TripCard';

interface DriverTripCardProps {
  trip: Trip;
  onPress: () => void;
}

/** Counts the stages that are still in the outbox. */
export function DriverTripCard({ trip, onPress }: DriverTripCardProps): ReactElement {
  const day = formatDay(trip.stageTimes.assigned ?? trip.task.requiredAt, useTimeZone());
  const { status, stageTimes, queuedStages } = getTripProgress(trip, useStageEntries());
  const isQueued = queuedStages.length > 0;
  return (
    <TripCard
      trip={isQueued ? { ...trip, status, stageTimes, estimatedArrivalAt: null } : trip}
      title={trip.site.name}
      detail={isQueued ? 'Waiting to send' : day}
      onPress={onPress}
    />
  );
}
