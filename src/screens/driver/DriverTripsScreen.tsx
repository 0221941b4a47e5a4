import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DriverTripCard } from '../../components/driver/DriverTripCard';
import { ListScaffold, SectionHeader } from '../../components/ui';
import { useAccount } from '../../context/session';
import { useTrips } from '../../hooks/trips/useTrips';
import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { Trip } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { formatTripDay } from '../../utils/trips/tripStatus';

export function DriverTripsScreen({ navigation }: ScreenProps<'DriverTrips'>): ReactElement {
  const { user } = useAccount();
  const timeZone = useTimeZone();
  const query = useTrips({});

  function openTrip({ id, nextStage }: Trip): void {
    if (nextStage) navigation.popTo('CurrentTrip');
    else navigation.navigate('TripDetail', { tripId: id });
  }

  function renderTrip(trip: Trip, index: number): ReactElement {
    const day = formatTripDay(trip, timeZone);
    const newerTrip = query.data?.[index - 1];
    const isFirstOfDay = !newerTrip || formatTripDay(newerTrip, timeZone) !== day;
    return (
      <View style={styles.item}>
        {isFirstOfDay && <SectionHeader title={day} />}
        <DriverTripCard trip={trip} onPress={() => openTrip(trip)} />
      </View>
    );
  }

  return (
    <ListScaffold
      title="My trips"
      subtitle={user.name}
      query={query}
      getItemKey={(trip: Trip) => trip.id}
      renderItem={renderTrip}
      empty={{
        icon: 'mixer-truck',
        title: 'No trips yet',
        hint: 'Every trip that dispatch assigns to you is listed here.',
      }}
    />
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.sm } });
