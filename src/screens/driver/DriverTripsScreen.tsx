import type { ReactElement } from 'react';

import { DriverTripCard } from '../../components/driver/DriverTripCard';
import { ListScaffold } from '../../components/ui';
import { useTrips } from '../../hooks/trips/useTrips';
import type { Trip } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

export function DriverTripsScreen({ navigation }: ScreenProps<'DriverTrips'>): ReactElement {
  const query = useTrips({});

  function openTrip({ id, nextStage }: Trip): void {
    if (nextStage) navigation.popTo('CurrentTrip');
    else navigation.navigate('TripDetail', { tripId: id });
  }

  return (
    <ListScaffold
      title="My trips"
      subtitle="Newest first"
      query={query}
      getItemKey={(trip: Trip) => trip.id}
      renderItem={(trip) => <DriverTripCard trip={trip} onPress={() => openTrip(trip)} />}
      empty={{
        icon: 'mixer-truck',
        title: 'No trips yet',
        hint: 'Every trip that dispatch assigns to you is listed here.',
      }}
    />
  );
}
