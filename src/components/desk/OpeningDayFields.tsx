import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { describeOpeningDay, WEEKDAY_NAMES, type OpeningDay } from '../../utils/openingHours';
import { DateTimeField, FormRow, SwitchField } from '../ui';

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
          <FormRow>
            <DateTimeField name={`days.${index}.opensAt`} label="Opens" mode="time" />
            <DateTimeField name={`days.${index}.closesAt`} label="Closes" mode="time" />
          </FormRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ times: { paddingBottom: spacing.lg } });
