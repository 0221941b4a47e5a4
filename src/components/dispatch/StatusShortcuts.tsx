import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { radii, sizes, spacing, tones } from '../../theme';
import type { WorkStatus } from '../../types/api';
import { WORK_STATUSES, type BoardColumn } from '../../utils/dispatch/boardColumns';
import { vehicleStatusStyles } from '../../utils/vehicles/vehicleStatus';
import { AppText, Touchable } from '../ui';

interface StatusShortcutsProps {
  columns: BoardColumn[];
  onPress: (workStatus: WorkStatus) => void;
}

/** The vehicle count of every status at once, since only two columns fit on a phone. */
export function StatusShortcuts({ columns, onPress }: StatusShortcutsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {WORK_STATUSES.map((workStatus) => {
        const { label, tone } = vehicleStatusStyles[workStatus];
        const vehicleCount = columns
          .filter((column) => column.workStatus === workStatus)
          .reduce((sum, { vehicles }) => sum + vehicles.length, 0);
        return (
          <Touchable
            key={workStatus}
            aria-label={`${label} ${vehicleCount}`}
            onPress={() => onPress(workStatus)}
            style={[styles.shortcut, { backgroundColor: tones[tone].tint }]}
          >
            <AppText variant="label" weight="bold" tone={tone}>
              {vehicleCount}
            </AppText>
            <AppText variant="small" weight="semibold" tone={tone}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
  },
});
