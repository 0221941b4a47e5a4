import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { Vehicle } from '../../types/api';
import { formatAge } from '../../utils/dateFormat';
import { formatVolume } from '../../utils/numberFormat';
import {
  getCurrentStatus,
  getServiceStyle,
  unavailableReasonStyles,
  vehicleStatusStyles,
} from '../../utils/vehicles/vehicleStatus';
import { Card, IconCircle, StatusPill, TitleBlock } from '../ui';

interface VehicleCardProps {
  vehicle: Vehicle;
  now: Date;
  onPress: () => void;
}

export function VehicleCard({ vehicle, now, onPress }: VehicleCardProps): ReactElement {
  const { driver, lastPosition } = vehicle;
  const status = getCurrentStatus(vehicle, now);
  const statusStyle = vehicleStatusStyles[status];
  const isOffline = status === 'offline';
  const hasWarnings = vehicle.active && (isOffline || vehicle.isServiceExpiring || !driver?.active);
  const details = [driver?.name, formatVolume(vehicle.capacityM3)].filter(Boolean).join(' · ');
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon="mixer-truck" tone={statusStyle.tone} />
        <TitleBlock title={vehicle.plate} subtitle={details} />
        <StatusPill {...statusStyle} />
      </View>
      {hasWarnings && (
        <View style={styles.warnings}>
          {vehicle.isServiceExpiring && <StatusPill icon="time" {...getServiceStyle(vehicle)} />}
          {!driver?.active && (
            <StatusPill
              icon="person"
              {...unavailableReasonStyles.no_driver}
              {...(driver && { label: 'Driver deactivated' })}
            />
          )}
          {isOffline && lastPosition && (
            <StatusPill
              icon="cloud-offline"
              label={`Last fix ${formatAge(lastPosition.at, now)}`}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  warnings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
