import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTopUpOrders } from '../../hooks/topups/useTopUps';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useAllVehicles } from '../../hooks/vehicles/useVehicles';
import { spacing } from '../../theme';
import type { Vehicle } from '../../types/api';
import { getServiceStyle } from '../../utils/vehicles/vehicleStatus';
import { AppText, Button, IconCircle, RowGroup, SectionHeader, StatusPill } from '../ui';

const COLLAPSED_ROW_COUNT = 4;

function VehicleRow({
  vehicle,
  isOrdered,
}: {
  vehicle: Vehicle;
  isOrdered: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const { label, tone } = getServiceStyle(vehicle);
  return (
    <View style={styles.row}>
      {!isNarrow && <IconCircle icon="mixer-truck" tone={tone} />}
      <View style={styles.text}>
        <AppText variant="cardTitle">{vehicle.plate}</AppText>
        <AppText variant="caption" tone={tone}>
          {label}
        </AppText>
      </View>
      {isOrdered ? (
        <StatusPill label="Ordered" icon="time-outline" />
      ) : (
        <Button
          label="Top up"
          aria-label={`Top up ${vehicle.plate}`}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('TopUpCreate', { vehicleId: vehicle.id })}
        />
      )}
    </View>
  );
}

export function ExpiringVehicles(): ReactElement | null {
  const vehicles = useAllVehicles('expiring').data ?? [];
  const submittedOrders = useTopUpOrders({ status: 'submitted', limit: 200 }).data ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  if (vehicles.length === 0) return null;

  const visibleVehicles = [...vehicles]
    .sort((first, second) => first.serviceDaysLeft - second.serviceDaysLeft)
    .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT);
  const showAllAction = {
    label: `Show all ${vehicles.length}`,
    onPress: () => setIsExpanded(true),
  };
  return (
    <>
      <SectionHeader
        title="Service running out"
        action={visibleVehicles.length < vehicles.length ? showAllAction : undefined}
      />
      <RowGroup>
        {visibleVehicles.map((vehicle) => (
          <VehicleRow
            key={vehicle.id}
            vehicle={vehicle}
            isOrdered={submittedOrders.some((order) => order.vehicleId === vehicle.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
