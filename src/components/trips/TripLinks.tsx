import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCallPhone } from '../../hooks/useCallPhone';
import type { Trip } from '../../types/api';
import { MenuRow, RowGroup } from '../ui';

export function TripLinks({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const callPhone = useCallPhone();
  const { task, driver, vehicleId } = trip;
  return (
    <RowGroup>
      <MenuRow
        icon="call"
        label={`Call ${driver.name}`}
        description={driver.phone ?? undefined}
        disabledReason={driver.phone ? undefined : 'No phone number on file'}
        onPress={() => driver.phone && callPhone(driver.phone)}
      />
      <MenuRow
        icon="clipboard"
        label={`Task ${task.code}`}
        description={[trip.site.customer, task.pourPart].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('TaskDetail', { taskId: trip.taskId }, { pop: true })}
      />
      <MenuRow
        icon="map"
        label={`Find ${trip.vehicle.plate} on the map`}
        onPress={() => navigation.navigate('LiveMap', { vehicleId })}
      />
    </RowGroup>
  );
}
