import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { useAdvanceTrip } from '../../hooks/trips/useAdvanceTrip';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { BoardTrip, BoardVehicle } from '../../types/api';
import { formatShortDuration, formatTime, getElapsedMinutes } from '../../utils/dateFormat';
import { concreteAgeTones, getAgeOnBoard, tripStatusStyles } from '../../utils/trips/tripStatus';
import { AppText, StatusPill } from '../ui';
import { VehicleCardFrame } from './VehicleCardFrame';

interface TripVehicleCardProps {
  vehicle: BoardVehicle;
  trip: BoardTrip;
  now: Date;
  isSelected: boolean;
}

function getArrivalPill(
  arrivalAt: string,
  now: Date,
  timeZone: string,
): ComponentProps<typeof StatusPill> {
  const time = formatTime(arrivalAt, timeZone);
  return getElapsedMinutes(arrivalAt, now) > 0
    ? { label: `Was due ${time}`, tone: 'amber' }
    : { label: `Arrives ${time}`, tone: 'blue' };
}

export function TripVehicleCard({
  vehicle,
  trip,
  now,
  isSelected,
}: TripVehicleCardProps): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const callPhone = useCallPhone();
  const { advanceTrip } = useAdvanceTrip(trip.id, vehicle.plate);
  const { label, tone } = tripStatusStyles[trip.status];
  const timeInStatus = `${label} · ${formatShortDuration(getElapsedMinutes(vehicle.statusSince, now))}`;
  const isOffline = vehicle.status === 'offline';
  const age = getAgeOnBoard(trip);
  const ageTone = age ? concreteAgeTones[age.level] : undefined;
  const phone = vehicle.driver?.phone;

  return (
    <VehicleCardFrame
      plate={vehicle.plate}
      volumeM3={trip.loadM3}
      caption={trip.projectName}
      isSelected={isSelected}
      isMuted={isOffline}
      pressProps={{ onPress: () => navigation.navigate('TripDetail', { tripId: trip.id }) }}
      actions={[
        trip.isAwaitingDriver && phone
          ? { label: 'Call driver', onPress: () => callPhone(phone) }
          : null,
        trip.isBackWithoutUnloaded && {
          label: 'Confirm delivery',
          onPress: () =>
            void advanceTrip(
              'returned',
              `It is back at a plant, but nobody marked it unloaded. Its load will count as delivered to ${trip.projectName}.`,
            ),
        },
      ]}
    >
      {trip.estimatedArrivalAt && !trip.isBackWithoutUnloaded ? (
        <>
          <StatusPill {...getArrivalPill(trip.estimatedArrivalAt, now, timeZone)} />
          <AppText variant="small" color="muted">
            {timeInStatus}
          </AppText>
        </>
      ) : (
        <StatusPill label={timeInStatus} tone={tone} />
      )}
      {age && (
        <AppText
          variant="small"
          color="muted"
          tone={ageTone}
          weight={ageTone && 'bold'}
        >{`Concrete ${age.minutes} min old`}</AppText>
      )}
      {trip.isAwaitingDriver && (
        <AppText variant="small" weight="semibold" tone="amber">
          Not seen by driver
        </AppText>
      )}
      {trip.isBackWithoutUnloaded && (
        <AppText variant="small" weight="semibold" tone="red">
          Back, not marked unloaded
        </AppText>
      )}
      {isOffline && (
        <AppText variant="small" weight="semibold" color="muted">
          Offline
        </AppText>
      )}
    </VehicleCardFrame>
  );
}
