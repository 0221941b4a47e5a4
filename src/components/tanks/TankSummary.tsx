import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasPermission } from '../../context/session';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import type { Tank } from '../../types/api';
import { formatAge } from '../../utils/dateFormat';
import { AppText, Card, Notice } from '../ui';
import { SiloGauge } from './SiloGauge';
import { TankLevel } from './TankLevel';
import { TankStatusPills } from './TankStatusPills';

const AGE_REFRESH_MS = 15_000;

function SensorNotice({ tank }: { tank: Tank }): ReactElement | null {
  const navigation = useNavigation();
  const canEdit = useHasPermission('dispatch');
  if (tank.sensorStatus === 'reporting') return null;
  if (tank.sensorStatus === 'silent') {
    return (
      <Notice
        tone="amber"
        message="The level may have changed since. Check the sensor’s power and signal."
      />
    );
  }
  if (tank.sensorId) {
    return (
      <Notice message={`The level appears once sensor ${tank.sensorId} sends its first reading.`} />
    );
  }
  const openEditor = (): void => navigation.navigate('TankEdit', { tankId: tank.id });
  return (
    <Notice
      message="The level appears once this tank has a sensor ID."
      action={canEdit ? { label: 'Add ID', onPress: openEditor } : undefined}
    />
  );
}

export function TankSummary({ tank }: { tank: Tank }): ReactElement {
  const now = useNow(AGE_REFRESH_MS);
  const isNarrow = useIsNarrowScreen();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <SiloGauge tank={tank} height={isNarrow ? 76 : 114} />
        <View style={styles.content}>
          <TankStatusPills tank={tank} />
          <TankLevel size="large" tank={tank} />
          {tank.lastReadingAt && (
            <AppText variant="caption" color="muted">
              Last reading {formatAge(tank.lastReadingAt, now)}
            </AppText>
          )}
        </View>
      </View>
      <SensorNotice tank={tank} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  content: { flex: 1, gap: spacing.xs },
});
