import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { Tank } from '../../types/api';
import { getTankStatusStyles } from '../../utils/tanks/tankFormat';
import { StatusPill } from '../ui';

export function TankStatusPills({ tank }: { tank: Tank }): ReactElement {
  return (
    <View style={styles.row}>
      {getTankStatusStyles(tank).map((status) => (
        <StatusPill key={status.label} {...status} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
});
