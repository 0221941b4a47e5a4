import type { ReactElement } from 'react';

import { useTimeZone } from '../../hooks/useTimeZone';
import type { Trip } from '../../types/api';
import { formatDay } from '../../utils/dateFormat';
import { TripCard } from '../trips/TripCard';

interface DriverTripCardProps {
  trip: Trip;
  onPress: () => void;
}

export function DriverTripCard({ trip, onPress }: DriverTripCardProps): ReactElement {
  const day = formatDay(trip.stageTimes.assigned ?? trip.task.requiredAt, useTimeZone());
  return <TripCard trip={trip} title={trip.site.name} detail={day} onPress={onPress} />;
}
