import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimeInputProps } from '../../src/types/dependencies';

/** The date input for Jest: changing the text of "Picker value" to an ISO time confirms it. */
export function FakeDateTimeInput({
  isVisible,
  value,
  onConfirm,
}: DateTimeInputProps): ReactElement | null {
  if (!isVisible) return null;
  return (
    <TextInput
      aria-label="Picker value"
      value={value.toISOString()}
      onChangeText={(text) => onConfirm(new Date(text))}
    />
  );
}
