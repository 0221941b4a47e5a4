import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { BoardVehicle } from '../../types/api';
import { formatShortDuration, getElapsedMinutes } from '../../utils/dateFormat';
import { getOfflineAdvice, unavailableReasonStyles } from '../../utils/vehicles/vehicleStatus';
import { AppText, StatusPill } from '../ui';
import { VehicleCardFrame } from './VehicleCardFrame';

interface WaitingVehicleCardProps {
  vehicle: BoardVehicle;
  now: Date;
  isFirstIn: boolean;
  isSelected: boolean;
  onPress: () => void;
  onChangeDriver: () => void;
}

export function WaitingVehicleCard({
  vehicle,
  now,
  isFirstIn,
  isSelected,
  onPress,
  onChangeDriver,
}: WaitingVehicleCardProps): ReactElement {
  const navigation = useNavigation();
  const { unavailableReason } = vehicle;
  const waitingTime = formatShortDuration(getElapsedMinutes(vehicle.statusSince, now));
  const isUnavailable = unavailableReason !== null;
  const isOffline = unavailableReason === 'offline';
  // A new driver also clears the last position of a vehicle without a tracker.
  const needsDriver = unavailableReason === 'no_driver' || (isOffline && !vehicle.trackerId);
  return (
    <VehicleCardFrame
      plate={vehicle.plate}
      volumeM3={vehicle.capacityM3}
      caption={vehicle.driver?.name ?? 'Nobody assigned'}
      isSelected={isSelected}
      isMuted={isUnavailable}
      pressProps={{
        role: 'radio',
        'aria-checked': isSelected && !isUnavailable,
        disabled: isUnavailable,
        onPress,
      }}
      actions={[
        (isSelected || needsDriver) && {
          label: vehicle.driver ? 'Change driver' : 'Choose driver',
          onPress: onChangeDriver,
        },
        isUnavailable &&
          !needsDriver && {
            label: 'Open truck',
            onPress: () => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id }),
          },
      ]}
    >
      {isUnavailable ? (
        <StatusPill
          {...unavailableReasonStyles[unavailableReason]}
          icon={isOffline ? 'cloud-offline' : undefined}
        />
      ) : (
        <StatusPill
          label={isFirstIn ? `First in · ${waitingTime}` : `Waiting ${waitingTime}`}
          tone={isFirstIn ? 'green' : 'grey'}
        />
      )}
      {!isUnavailable && !vehicle.lastPosition && (
        <AppText variant="small" color="muted">
          No location yet
        </AppText>
      )}
      {isOffline && (
        <AppText variant="small" color="muted">
          {getOfflineAdvice(vehicle.trackerId !== null)}
        </AppText>
      )}
    </VehicleCardFrame>
  );
}
