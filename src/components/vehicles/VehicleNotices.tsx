import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Vehicle } from '../../types/api';
import { getOfflineAdvice, getCurrentStatus } from '../../utils/vehicles/vehicleStatus';
import { MissingIngestKeyNotice } from '../company/MissingIngestKeyNotice';
import { ExpiredServiceNotice } from '../topups/ExpiredServiceNotice';
import { Notice } from '../ui';

/** Everything that keeps an active truck from taking a trip or reporting, each with its remedy. */
export function VehicleNotices({ vehicle, now }: { vehicle: Vehicle; now: Date }): ReactElement {
  const navigation = useNavigation();
  const { id: vehicleId, driver, trackerId } = vehicle;
  const openEditor = (): void => navigation.navigate('VehicleEdit', { vehicleId });
  return (
    <>
      {vehicle.serviceDaysLeft < 0 && <ExpiredServiceNotice vehicleId={vehicleId} />}
      {trackerId !== null && !vehicle.lastPosition && <MissingIngestKeyNotice device="tracker" />}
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
