import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useTimeZone } from '../../hooks/useTimeZone';
import type { Task, Trip } from '../../types/api';
import { formatDateTimeUnlessToday } from '../../utils/dateFormat';
import { TripCard } from '../trips/TripCard';
import { EmptyState, NextPageButton, SectionHeader, SectionPlaceholder } from '../ui';

interface TaskTripsProps {
  task: Task;
  query: UseInfiniteQueryResult<Trip[]>;
}

function isFinished({ status }: Trip): boolean {
  return status === 'returned' || status === 'cancelled';
}

export function TaskTrips({ task, query }: TaskTripsProps): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const loadDue = task.nextLoadDueAt && formatDateTimeUnlessToday(task.nextLoadDueAt, timeZone);
  // A trip that waits at the site would otherwise sink under later ones that have returned.
  const trips = query.data && [
    ...query.data.filter((trip) => !isFinished(trip)),
    ...query.data.filter(isFinished),
  ];
  return (
    <>
      <SectionHeader title="Trips" detail={loadDue ? `Next load due ${loadDue}` : undefined} />
      {trips === undefined && <SectionPlaceholder query={query} />}
      {trips?.length === 0 && (
        <EmptyState
          isCompact
          icon="mixer-truck"
          title="No trips"
          hint={
            task.canAddTrip
              ? 'Add a trip to send the first truck.'
              : 'No truck was sent for this task.'
          }
        />
      )}
      {trips?.map((trip) => (
        <TripCard
          key={trip.id}
          trip={trip}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
      ))}
      <NextPageButton label="Show earlier trips" query={query} />
    </>
  );
}
