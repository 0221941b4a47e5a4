import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { Tank } from '../../types/api';
import { formatAge } from '../../utils/dateFormat';
import { AppText, Card } from '../ui';
import { SiloGauge } from './SiloGauge';
import { TankLevel } from './TankLevel';
import { TankStatusPills } from './TankStatusPills';

interface TankCardProps {
  tank: Tank;
  now: Date;
  onPress: () => void;
}

export function TankCard({ tank, now, onPress }: TankCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <SiloGauge tank={tank} height={76} />
      <View style={styles.content}>
        <View style={styles.row}>
          <AppText variant="cardTitle">{tank.code}</AppText>
          <TankStatusPills tank={tank} />
        </View>
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {tank.projectName} · {tank.material}
        </AppText>
        <View style={[styles.row, styles.levelRow]}>
          <TankLevel size="small" tank={tank} tone={tank.alarm ? 'red' : undefined} />
          {tank.lastReadingAt && (
            <AppText
              variant="small"
              color="muted"
              tone={tank.sensorStatus === 'silent' ? 'amber' : undefined}
            >
              {formatAge(tank.lastReadingAt, now)}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  content: { flex: 1, gap: spacing.xs },
  levelRow: { alignItems: 'baseline' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
