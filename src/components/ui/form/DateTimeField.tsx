import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useDependencies } from '../../../context/dependencies';
import { useTimeZone } from '../../../hooks/useTimeZone';
import type { DateTimeInputProps } from '../../../types/dependencies';
import { formatCalendarDate, formatDateTime, formatTime } from '../../../utils/dateFormat';
import { fromLocalDateTime, toCalendarDate } from '../../../utils/timeZone';
import { useFormField, type FieldProps } from './useFormField';
import { ValueBox, type ChoiceProps } from './ValueBox';

type Mode = DateTimeInputProps['mode'];

interface ValueFormat {
  parse: (value: string, timeZone: string) => Date;
  serialize: (date: Date, timeZone: string) => string;
  display: (value: string, timeZone: string) => string;
}

const valueFormats: Record<Mode, ValueFormat> = {
  datetime: {
    parse: (value) => new Date(value),
    serialize: (date) => date.toISOString(),
    display: formatDateTime,
  },
  date: {
    parse: (value, timeZone) => fromLocalDateTime(`${value}T12:00`, timeZone),
    serialize: toCalendarDate,
    display: (value) => formatCalendarDate(value),
  },
  time: {
    parse: (value, timeZone) =>
      fromLocalDateTime(`${toCalendarDate(Date.now(), timeZone)}T${value}`, timeZone),
    serialize: formatTime,
    display: (value) => value,
  },
};

interface DateTimeBoxProps extends ChoiceProps {
  mode?: Mode;
  /** By mode: an ISO 8601 instant, `YYYY-MM-DD` or `HH:mm`. Empty when unset. */
  value: string | null;
  onChange: (value: string) => void;
  /** Defaults to the account's time zone. */
  timeZone?: string;
}

export function DateTimeBox({
  mode = 'datetime',
  value,
  onChange,
  timeZone: fixedTimeZone,
  ...choiceProps
}: DateTimeBoxProps): ReactElement {
  const { DateTimeInput } = useDependencies();
  const accountTimeZone = useTimeZone();
  const timeZone = fixedTimeZone ?? accountTimeZone;
  const [isOpen, setIsOpen] = useState(false);
  // Fixed on opening, because a new Date on each render would reset the picker's wheels.
  const [initialDate, setInitialDate] = useState(() => new Date());
  const { parse, serialize, display } = valueFormats[mode];

  const openPicker = (): void => {
    Keyboard.dismiss();
    setInitialDate(value ? parse(value, timeZone) : new Date());
    setIsOpen(true);
  };

  return (
    <View>
      <ValueBox
        {...choiceProps}
        text={value && display(value, timeZone)}
        icon={mode === 'time' ? 'time-outline' : 'calendar-outline'}
        onPress={openPicker}
      />
      <DateTimeInput
        isVisible={isOpen}
        mode={mode}
        value={initialDate}
        timeZone={timeZone}
        onCancel={() => setIsOpen(false)}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(serialize(date, timeZone));
        }}
      />
    </View>
  );
}

export function DateTimeField({
  name,
  onChange,
  ...boxProps
}: FieldProps<DateTimeBoxProps, string>): ReactElement {
  return <DateTimeBox {...boxProps} {...useFormField(name, onChange)} />;
}
