import type { ReactElement } from 'react';

import { CallButton } from '../../components/people/CallButton';
import { VehicleTopUps } from '../../components/topups/VehicleTopUps';
import {
  ActionMenu,
  Button,
  ButtonRow,
  DetailRow,
  DetailScaffold,
  MenuRow,
  Notice,
  RowGroup,
} from '../../components/ui';
import { VehicleNotices } from '../../components/vehicles/VehicleNotices';
import { VehicleSummaryCard } from '../../components/vehicles/VehicleSummaryCard';
import { VehicleTripSection } from '../../components/vehicles/VehicleTripSection';
import { useActivation } from '../../hooks/useActivation';
import { useNow } from '../../hooks/useNow';
import { useUpdateVehicle, useVehicle } from '../../hooks/vehicles/useVehicles';
import type { ScreenProps } from '../../types/navigation';
import { formatCalendarDate } from '../../utils/dateFormat';

export function VehicleDetailScreen({
  navigation,
  route,
}: ScreenProps<'VehicleDetail'>): ReactElement {
  const { vehicleId } = route.params;
  const query = useVehicle(vehicleId);
  const now = useNow(15_000);
  const { plate = 'Truck', active = true, openTrip } = query.data ?? {};
  const activation = useActivation({
    name: plate,
    isActive: active,
    hasOpenTrip: Boolean(openTrip),
    consequence:
      'It leaves the dispatch board and takes no trips. Its history is kept, and you can reactivate it.',
    update: useUpdateVehicle(vehicleId).mutateAsync,
  });

  return (
    <DetailScaffold
      title={plate}
      subtitle={query.data?.plantName}
      query={query}
      headerActions={query.data && <ActionMenu title={plate} actions={[activation]} />}
      renderFooter={(vehicle) => (
        <ButtonRow>
          {vehicle.active && vehicle.lastPosition && (
            <Button
              label="Show on map"
              variant="secondary"
              onPress={() => navigation.navigate('LiveMap', { vehicleId })}
            />
          )}
          <Button
            label="Edit truck"
            onPress={() => navigation.navigate('VehicleEdit', { vehicleId })}
          />
        </ButtonRow>
      )}
    >
      {(vehicle) => (
        <>
          {vehicle.active ? (
            <VehicleNotices vehicle={vehicle} now={now} />
          ) : (
            <Notice
              tone="amber"
              icon="pause-circle"
              message="This truck is out of service and takes no trips."
              action={activation}
            />
          )}
          <VehicleSummaryCard vehicle={vehicle} now={now} />
          {openTrip && <VehicleTripSection tripId={openTrip.id} />}
          <RowGroup>
            <DetailRow label="Driver" value={vehicle.driver?.name ?? 'None'}>
              {vehicle.driver && <CallButton person={vehicle.driver} />}
            </DetailRow>
            <DetailRow
              label="Tracker ID"
              value={vehicle.trackerId ?? 'None · uses the driver’s phone'}
            />
            <DetailRow label="Service until" value={formatCalendarDate(vehicle.serviceExpiry)} />
          </RowGroup>
          <RowGroup>
            <MenuRow
              icon="chatbubbles"
              tone="violet"
              label="Ask the service desk"
              description="Chat about this truck"
              onPress={() =>
                navigation.navigate('ServiceChat', {
                  reference: { type: 'vehicle', id: vehicleId },
                })
              }
            />
          </RowGroup>
          <VehicleTopUps vehicleId={vehicleId} />
        </>
      )}
    </DetailScaffold>
  );
}
