import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTrip } from '../../hooks/trips/useTrips';
import { TripCard } from '../trips/TripCard';
import { MenuRow, RowGroup, SectionHeader } from '../ui';

export function VehicleTripSection({ tripId }: { tripId: string }): ReactElement {
  const navigation = useNavigation();
  const { data: trip } = useTrip(tripId);
  const openTrip = (): void => navigation.navigate('TripDetail', { tripId });
  return (
    <>
      <SectionHeader title="Current trip" detail={trip?.task.code} />
      {trip ? (
        <TripCard trip={trip} siteDetail={trip.task.grade} onPress={openTrip} />
      ) : (
        <RowGroup>
          <MenuRow icon="navigate" label="Open the trip" onPress={openTrip} />
        </RowGroup>
      )}
    </>
  );
}
