import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocationState } from '../../hooks/driver/useLocationSharing';
import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { LocationSharing, Trip } from '../../types/api';
import { formatTripDay } from '../../utils/trips/tripStatus';
import { Card, EmptyState, SectionHeader, StatusPill, type EmptyStateProps } from '../ui';
import { DriverTripCard } from './DriverTripCard';
import { LocationCard } from './LocationCard';
import { SignatureCard } from './SignatureCard';

/** `vehicle` is undefined until the server has been asked. */
function describeWaiting(
  vehicle: LocationSharing['vehicle'] | undefined,
): Omit<EmptyStateProps, 'icon'> {
  if (vehicle === null) {
    return {
      tone: 'grey',
      title: 'No truck yet',
      hint: 'Ask dispatch to give you a truck. Your trips will appear here.',
    };
  }
  if (vehicle?.active === false) {
    return {
      tone: 'amber',
      title: 'Truck out of service',
      hint: 'You get trips again once it is back in service, or you have another truck.',
    };
  }
  if (vehicle?.isServiceExpired) {
    return {
      tone: 'amber',
      title: 'Truck needs a top-up',
      hint: 'Its Drumway service has expired, so it can’t be given trips. Ask your manager to top it up.',
    };
  }
  return {
    tone: 'green',
    title: 'Waiting for a trip',
    hint: 'Your next trip appears here as soon as dispatch assigns it.',
  };
}

export function WaitingForTrip({ lastTrip }: { lastTrip: Trip | undefined }): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const vehicle = useLocationState().assignment?.vehicle;
  return (
    <>
      <Card style={styles.card}>
        <EmptyState isCompact icon="mixer-truck" {...describeWaiting(vehicle)} />
        {vehicle && (
          <View style={styles.vehicle}>
            <StatusPill label={`Your truck: ${vehicle.plate}`} tone="blue" />
          </View>
        )}
      </Card>
      <LocationCard />
      {lastTrip && (
        <>
          <SectionHeader
            title="Last trip"
            detail={formatTripDay(lastTrip, timeZone)}
            action={{ label: 'See all', onPress: () => navigation.navigate('DriverTrips') }}
          />
          <DriverTripCard
            trip={lastTrip}
            onPress={() => navigation.navigate('TripDetail', { tripId: lastTrip.id })}
          />
          {lastTrip.status !== 'cancelled' && <SignatureCard trip={lastTrip} />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  vehicle: { alignSelf: 'center', maxWidth: '100%', paddingBottom: spacing.lg },
});
