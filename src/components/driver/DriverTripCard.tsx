import type { ReactElement } from 'react';

import { useStageEntries } from '../../hooks/driver/useStageQueue';
import type { Trip } from '../../types/api';
import { getTripProgress } from '../../utils/driver/tripProgress';
import { TripCard } from '../trips/TripCard';

interface DriverTripCardProps {
  trip: Trip;
  onPress: () => void;
}

/** Counts the stages that are still in the outbox. */
export function DriverTripCard({ trip, onPress }: DriverTripCardProps): ReactElement {
  const { status, stageTimes, queuedStages } = getTripProgress(trip, useStageEntries());
  const { grade, pourPart } = trip.task;
  const isQueued = queuedStages.length > 0;
  return (
    <TripCard
      trip={isQueued ? { ...trip, status, stageTimes, estimatedArrivalAt: null } : trip}
      siteDetail={[grade, isQueued ? 'Waiting to send' : pourPart].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
