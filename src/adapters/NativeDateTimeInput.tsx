import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimeInputProps } from '../types/dependencies';
import { fromLocalDateTime, toLocalDateTime } from '../utils/timeZone';

/**
 * On Android the picker joins the date and the time in the device's zone, whatever `timeZoneName`
 * says. So it is given device dates that show the same local time as `timeZone` does.
 */
export function NativeDateTimeInput({
  value,
  timeZone,
  onConfirm,
  ...modalProps
}: DateTimeInputProps): ReactElement {
  const toDeviceDate = (date: Date): Date => parseISO(toLocalDateTime(date, timeZone));
  return (
    <DateTimePickerModal
      {...modalProps}
      date={toDeviceDate(value)}
      onConfirm={(date) =>
        onConfirm(fromLocalDateTime(format(date, "yyyy-MM-dd'T'HH:mm"), timeZone))
      }
      is24Hour
      // iOS takes the 24-hour clock from the locale.
      locale="en_GB"
    />
  );
}
