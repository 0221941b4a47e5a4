import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useHasPermission } from '../../context/session';
import type { Vehicle } from '../../types/api';
import { getOfflineAdvice, getCurrentStatus } from '../../utils/vehicles/vehicleStatus';
import { Notice } from '../ui';

/** Everything that keeps an active truck from taking a trip, each with its remedy. */
export function VehicleNotices({ vehicle, now }: { vehicle: Vehicle; now: Date }): ReactElement {
  const navigation = useNavigation();
  const canTopUp = useHasPermission('top_up');
  const { id: vehicleId, driver, trackerId } = vehicle;
  const openEditor = (): void => navigation.navigate('VehicleEdit', { vehicleId });
  return (
    <>
      {vehicle.serviceDaysLeft < 0 && (
        <Notice
          tone="red"
          icon="time"
          title="Service expired"
          message={`This truck can’t take new trips.${canTopUp ? '' : ' Ask a manager to top it up.'}`}
          action={
            canTopUp
              ? {
                  label: 'Top up',
                  onPress: () => navigation.navigate('TopUpCreate', { vehicleId }),
                }
              : undefined
          }
        />
      )}
      {getCurrentStatus(vehicle, now) === 'offline' && (
        <Notice
          tone="amber"
          icon="cloud-offline"
          title={`The ${trackerId ? 'tracker' : 'driver’s phone'} has stopped reporting`}
          message={getOfflineAdvice(trackerId !== null)}
          action={trackerId ? { label: 'Edit tracker', onPress: openEditor } : undefined}
        />
      )}
      {!driver?.active && (
        <Notice
          tone="amber"
          icon="person"
          title={driver ? `${driver.name} is deactivated` : 'No driver'}
          message="This truck needs a driver to take trips."
          action={{ label: 'Pick a driver', onPress: openEditor }}
        />
      )}
    </>
  );
}
