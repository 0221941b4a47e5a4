import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { Vehicle } from '../../types/api';
import { formatAge } from '../../utils/dateFormat';
import { formatNumber } from '../../utils/numberFormat';
import {
  getCurrentStatus,
  getServiceStyle,
  vehicleStatusStyles,
} from '../../utils/vehicles/vehicleStatus';
import { createVehicleMarker } from '../map/mapFeatures';
import { MapPreview } from '../map/MapPreview';
import { Card, Figure, IconCircle, TitleBlock } from '../ui';

export function VehicleSummaryCard({
  vehicle,
  now,
}: {
  vehicle: Vehicle;
  now: Date;
}): ReactElement {
  const { lastPosition, serviceDaysLeft } = vehicle;
  const { label, tone } = vehicleStatusStyles[getCurrentStatus(vehicle, now)];
  const daysLeft = Math.max(0, serviceDaysLeft);
  const serviceStyle = getServiceStyle(vehicle);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon="mixer-truck" tone={tone} size={48} />
        <TitleBlock
          title={label}
          subtitle={
            lastPosition ? `Last fix ${formatAge(lastPosition.at, now)}` : 'No location yet'
          }
        />
      </View>
      <View style={styles.row}>
        <Figure
          value={formatNumber(vehicle.capacityM3)}
          unit="m³"
          label="Capacity"
          style={styles.figure}
        />
        <Figure
          value={formatNumber(daysLeft)}
          unit={daysLeft === 1 ? 'day' : 'days'}
          label={daysLeft > 0 ? 'Service left' : serviceStyle.label}
          tone={vehicle.isServiceExpiring ? serviceStyle.tone : undefined}
          style={styles.figure}
        />
      </View>
      {lastPosition && (
        <MapPreview
          label={`Last location of ${vehicle.plate}`}
          focus={[lastPosition]}
          followPoint={lastPosition}
          markers={createVehicleMarker(vehicle, now)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  figure: { flex: 1 },
});
