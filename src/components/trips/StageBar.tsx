import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import type { TripStatus } from '../../types/api';
import { countReachedStages, TRIP_STAGES } from '../../utils/trips/tripStatus';

/** One segment for each stage. Decorative: the status is always written beside it. */
export function StageBar({ status }: { status: TripStatus }): ReactElement {
  const reachedCount = countReachedStages(status);
  return (
    <View aria-hidden style={styles.bar}>
      {TRIP_STAGES.map((stage, index) => (
        <View key={stage} style={[styles.segment, index < reachedCount && styles.reached]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.fill },
  reached: { backgroundColor: colors.primary },
});
