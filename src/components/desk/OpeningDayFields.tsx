import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { describeOpeningDay, WEEKDAY_NAMES, type OpeningDay } from '../../utils/desk/openingHours';
import { DateTimeField, SwitchField } from '../ui';

/** Edits `days[index]` of the enclosing form. */
export function OpeningDayFields({ day, index }: { day: OpeningDay; index: number }): ReactElement {
  const dayName = WEEKDAY_NAMES[index] ?? '';
  return (
    <View role="group" aria-label={dayName}>
      <SwitchField
        name={`days.${index}.isOpen`}
        label={dayName}
        description={describeOpeningDay(day)}
      />
      {day.isOpen && (
        <View style={styles.times}>
          <View style={styles.time}>
            <DateTimeField name={`days.${index}.opensAt`} label="Opens" mode="time" />
          </View>
          <View style={styles.time}>
            <DateTimeField name={`days.${index}.closesAt`} label="Closes" mode="time" />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.lg },
  time: { flex: 1 },
});
