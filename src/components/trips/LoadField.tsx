import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, typography } from '../../theme';
import { formatVolume } from '../../utils/numberFormat';
import { createNumberSchema, parseNumberInput } from '../../utils/numberInput';
import { AppText, AppTextInput, IconButton, useFormField } from '../ui';

const STEP_M3 = 0.5;
/** An input does not size itself to its text. */
const DIGIT_WIDTH = 27;
const SEPARATOR_WIDTH = 12;

export const loadSchema = createNumberSchema({
  requiredMessage: 'Enter the load',
  moreThan: 0,
  decimalPlaces: 1,
  unit: 'm³',
});

export function toLoadInput(loadM3: number): string {
  return loadM3.toFixed(1);
}

/** The form's `loadM3`, typed or stepped by half a cubic metre. */
export function LoadField({ capacityM3 }: { capacityM3: number }): ReactElement {
  const { value, error, onChange, onBlur } = useFormField<string>('loadM3');
  const loadM3 = parseNumberInput(value) ?? 0;
  const lowerLoadM3 = Math.min(capacityM3, (Math.ceil(loadM3 / STEP_M3) - 1) * STEP_M3);
  const higherLoadM3 = Math.min(capacityM3, (Math.floor(loadM3 / STEP_M3) + 1) * STEP_M3);
  const digitCount = value.replace(/[.,]/, '').length;
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText variant="label">Load</AppText>
        <AppText
          variant="caption"
          color="muted"
        >{`Truck holds ${formatVolume(capacityM3)}`}</AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label="Decrease load"
          size={sizes.control}
          isDisabled={lowerLoadM3 <= 0}
          onPress={() => onChange(toLoadInput(lowerLoadM3))}
        />
        <View style={styles.amount}>
          <AppTextInput
            aria-label="Load in cubic metres"
            aria-invalid={error !== undefined}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            maxLength={5}
            maxFontSizeMultiplier={1}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            style={[
              styles.input,
              { width: Math.max(digitCount, 1) * DIGIT_WIDTH + SEPARATOR_WIDTH },
            ]}
          />
          <AppText variant="input" color="muted">
            m³
          </AppText>
        </View>
        <IconButton
          icon="add"
          label="Increase load"
          size={sizes.control}
          isDisabled={higherLoadM3 <= loadM3}
          onPress={() => onChange(toLoadInput(higherLoadM3))}
        />
      </View>
      {error ? (
        <AppText role="alert" variant="caption" tone="red" align="center">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  amount: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  input: {
    minHeight: sizes.control,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    textAlign: 'center',
  },
});
