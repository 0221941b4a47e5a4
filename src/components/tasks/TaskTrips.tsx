import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { Task, Trip } from '../../types/api';
import { describeLoadDue } from '../../utils/loadDue';
import { TripCard } from '../trips/TripCard';
import { Button, EmptyState, SectionHeader, SectionPlaceholder } from '../ui';

interface TaskTripsProps {
  task: Task;
  query: UseInfiniteQueryResult<Trip[]>;
}

export function TaskTrips({ task, query }: TaskTripsProps): ReactElement {
  const navigation = useNavigation();
  const loadDue = describeLoadDue(task, useNow(15_000), useTimeZone());
  const trips = query.data;
  return (
    <>
      <SectionHeader
        title="Trips"
        detail={task.nextLoadDueAt ? `Next truck: ${loadDue.label}` : undefined}
      />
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
      {query.hasNextPage && (
        <Button
          label="Show earlier trips"
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
