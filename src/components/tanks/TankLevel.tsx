import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme';
import type { Tank } from '../../types/api';
import { formatNumber, formatTonnes } from '../../utils/numberFormat';
import { AppText } from '../ui';

const textVariants = {
  small: { level: 'section', capacity: 'small', withoutLevel: 'label' },
  large: { level: 'display', capacity: 'input', withoutLevel: 'title' },
} as const;

interface TankLevelProps {
  tank: Tank;
  size: keyof typeof textVariants;
  tone?: Tone;
}

/** "4.0 t of 30 · 13%", or the capacity alone until the sensor has reported. */
export function TankLevel({ tank, size, tone }: TankLevelProps): ReactElement {
  const { remainingT, remainingPct, capacityT } = tank;
  const variants = textVariants[size];
  if (remainingT === null) {
    return (
      <AppText variant={variants.withoutLevel} color="muted">
        Capacity {formatTonnes(capacityT)}
      </AppText>
    );
  }
  // Unlike `Figure`, the capacity wraps under the level on a narrow screen and is never cut off.
  return (
    <View accessible style={styles.row}>
      <View style={styles.level}>
        <AppText variant={variants.level} tone={tone}>
          {remainingT.toFixed(1)}
        </AppText>
        <AppText variant={variants.capacity} color="muted">
          {'\u00a0t\u00a0'}
        </AppText>
      </View>
      <AppText
        variant={variants.capacity}
        color="muted"
      >{`of ${formatNumber(capacityT)} · ${remainingPct}%`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  level: { flexDirection: 'row', alignItems: 'baseline' },
});
