import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCallPhone } from '../../hooks/useCallPhone';
import { useTimeZone } from '../../hooks/useTimeZone';
import { colors, spacing } from '../../theme';
import type { LiveTrip, LiveVehicle } from '../../types/api';
import { formatTime } from '../../utils/dateFormat';
import { formatVolume } from '../../utils/numberFormat';
import { preventLineBreaks } from '../../utils/textFormat';
import { describeLastFix } from '../../utils/tracking/liveMap';
import { getOfflineAdvice, vehicleStatusStyles } from '../../utils/vehicles/vehicleStatus';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  Icon,
  IconButton,
  IconCircle,
  Notice,
  StatusPill,
  TitleBlock,
} from '../ui';
import { MapPanel } from './MapPanel';

function describeLoad(trip: LiveTrip, now: Date, timeZone: string): string {
  const load = `${formatVolume(trip.loadM3)} ${trip.grade}`;
  if (trip.estimatedArrivalAt === null) return load;
  const verb = new Date(trip.estimatedArrivalAt) < now ? 'was due' : 'arrives about';
  const arrival = `${verb} ${formatTime(trip.estimatedArrivalAt, timeZone)}`;
  return `${load} · ${preventLineBreaks(arrival)}`;
}

interface LiveVehiclePanelProps {
  vehicle: LiveVehicle;
  now: Date;
  onClose: () => void;
}

export function LiveVehiclePanel({ vehicle, now, onClose }: LiveVehiclePanelProps): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const callPhone = useCallPhone();
  const { id: vehicleId, plate, driver, trip } = vehicle;
  const { label, tone } = vehicleStatusStyles[vehicle.status];
  const phone = driver?.phone;
  const openVehicle = (): void => navigation.navigate('VehicleDetail', { vehicleId });

  return (
    <MapPanel label={`Truck ${plate}`}>
      <View style={styles.row}>
        <IconCircle icon="mixer-truck" tone={tone} size={48} />
        <View style={styles.summary}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="section" numberOfLines={1} style={styles.plate}>
              {plate}
            </AppText>
            <StatusPill label={label} tone={tone} />
          </View>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {driver?.name ?? 'No driver'}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {describeLastFix(vehicle, now)}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label="Close"
          variant="muted"
          onPress={onClose}
          style={styles.close}
        />
      </View>

      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.details}>
        {vehicle.status === 'offline' && (
          <Notice
            tone="amber"
            icon="cloud-offline"
            message={getOfflineAdvice(vehicle.lastPosition?.source === 'tracker')}
            action={trip ? { label: 'Open truck', onPress: openVehicle } : undefined}
          />
        )}

        <Card
          isFlat
          style={[styles.row, styles.link]}
          onPress={() =>
            trip ? navigation.navigate('TripDetail', { tripId: trip.id }) : openVehicle()
          }
        >
          {trip ? (
            <TitleBlock title={trip.projectName} subtitle={describeLoad(trip, now, timeZone)} />
          ) : (
            <TitleBlock title="No current trip" subtitle={`Based at ${vehicle.plantName}`} />
          )}
          <Icon name="chevron-forward" size={18} color={colors.faint} />
        </Card>
      </ScrollView>

      <ButtonRow>
        {phone ? (
          <Button
            label="Call driver"
            icon="call"
            variant="secondary"
            onPress={() => callPhone(phone)}
          />
        ) : null}
        <Button
          label="Track"
          icon="play"
          onPress={() => navigation.navigate('VehicleTrack', { vehicleId })}
        />
      </ButtonRow>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  plate: { flexShrink: 1 },
  close: { alignSelf: 'flex-start', margin: -spacing.md, marginTop: -spacing.sm },
  details: { gap: spacing.md },
  link: { paddingVertical: spacing.md },
});
