import type { ReactElement } from 'react';
import { string } from 'yup';

import { useTimeZones } from '../../hooks/company/useCompany';
import { useNow } from '../../hooks/useNow';
import type { TimeZone } from '../../types/api';
import { formatTime } from '../../utils/dateFormat';
import { getTimeZoneCity, isKnownTimeZone } from '../../utils/timeZone';
import { QuerySelectField, useFormField, type Option } from '../ui';

export const timeZoneSchema = string()
  .required('Choose a time zone')
  .test('known', 'This phone doesn’t know that time zone. Choose a nearby city', isKnownTimeZone);

function toOption({ id, name }: TimeZone): Option<string> {
  return { value: id, label: getTimeZoneCity(id), description: name };
}

/** `usage` is a sentence that says what the time zone affects. */
export function TimeZoneField({ name, usage }: { name: string; usage: string }): ReactElement {
  const query = useTimeZones();
  const { value: timeZone } = useFormField<string>(name);
  const now = useNow(15_000);
  const timeZones = query.data ?? [];
  const selected = timeZones.find(({ id }) => id === timeZone) ?? { id: timeZone, name: '' };
  return (
    <QuerySelectField
      name={name}
      label="Time zone"
      hint={
        isKnownTimeZone(timeZone)
          ? `It’s ${formatTime(now, timeZone)} there now. ${usage}`
          : undefined
      }
      query={query}
      options={timeZones.filter((zone) => zone !== selected).map(toOption)}
      extraOption={toOption(selected)}
    />
  );
}
