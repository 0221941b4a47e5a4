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
import { AppText, Card, IconCircle, StatusPill } from '../ui';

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
  const details = [formatVolume(vehicle.capacityM3), driver?.name].filter(Boolean).join(' · ');
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon="mixer-truck" tone={statusStyle.tone} />
        <View style={styles.content}>
          <View style={styles.heading}>
            <AppText variant="cardTitle" style={styles.plate}>
              {vehicle.plate}
            </AppText>
            <StatusPill {...statusStyle} />
          </View>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {details}
          </AppText>
        </View>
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
  content: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  plate: { flexGrow: 1, flexShrink: 1 },
  warnings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
