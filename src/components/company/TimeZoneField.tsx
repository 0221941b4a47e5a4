import type { ReactElement } from 'react';
import { string } from 'yup';

import { useTimeZones } from '../../hooks/company/useCompany';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../utils/dateFormat';
import { getTimeZoneCity, isKnownTimeZone } from '../../utils/timeZone';
import { QuerySelectField, useFormField, type Option } from '../ui';

export const timeZoneSchema = string()
  .required('Choose a time zone')
  .test('known', 'This phone doesn’t know that time zone. Choose a nearby city', isKnownTimeZone);

function toOption(timeZone: string): Option<string> {
  return {
    value: timeZone,
    label: getTimeZoneCity(timeZone),
    description: timeZone.split('/').slice(0, -1).join(' · ').replaceAll('_', ' '),
  };
}

/** `usage` is a sentence that says what the time zone affects. */
export function TimeZoneField({ name, usage }: { name: string; usage: string }): ReactElement {
  const query = useTimeZones();
  const { value: timeZone } = useFormField<string>(name);
  const now = useNow(15_000);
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
      options={query.data?.map(toOption) ?? []}
      extraOption={toOption(timeZone)}
    />
  );
}
