import { useState, type ReactElement } from 'react';

import { Button, Sheet } from '../../src/components/ui';
import { colors, radii, sizes, spacing, typography } from '../../src/theme';
import type { DateTimeInputProps } from '../../src/types/dependencies';
import { fromLocalDateTime, toLocalDateTime } from '../../src/utils/timeZone';

/** For each mode, the HTML input type and the part of `YYYY-MM-DDTHH:mm` that it edits. */
const modes = {
  date: { type: 'date', start: 0, end: 10 },
  time: { type: 'time', start: 11, end: 16 },
  datetime: { type: 'datetime-local', start: 0, end: 16 },
};

function InputForm({ mode, value, timeZone, onConfirm }: DateTimeInputProps): ReactElement {
  const { type, start, end } = modes[mode];
  const toText = (date: Date): string => toLocalDateTime(date, timeZone).slice(start, end);
  const [text, setText] = useState(toText(value));
  const [isValid, setIsValid] = useState(true);

  function confirmValue(): void {
    const original = toLocalDateTime(value, timeZone);
    onConfirm(fromLocalDateTime(original.slice(0, start) + text + original.slice(end), timeZone));
  }

  return (
    <>
      <input
        aria-label="Picker value"
        required
        type={type}
        value={text}
        onChange={({ target }) => {
          setText(target.value);
          setIsValid(target.validity.valid);
        }}
        style={inputStyle}
      />
      <Button label="Confirm" isDisabled={!isValid} onPress={confirmValue} />
    </>
  );
}

export function BrowserDateTimeInput(props: DateTimeInputProps): ReactElement {
  const title = props.mode === 'time' ? 'Pick a time' : 'Pick a date';
  return (
    <Sheet isVisible={props.isVisible} title={title} onClose={props.onCancel}>
      <InputForm {...props} />
    </Sheet>
  );
}

const inputStyle = {
  height: sizes.control,
  paddingInline: spacing.lg,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.field,
  fontFamily: typography.input.fontFamily,
  fontSize: typography.input.fontSize,
};
