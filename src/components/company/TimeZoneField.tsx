import { useMemo, type ReactElement } from 'react';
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

function compareLabels(first: Option<string>, second: Option<string>): number {
  return first.label < second.label ? -1 : 1;
}

/** `usage` is a sentence that says what the time zone affects. */
export function TimeZoneField({ name, usage }: { name: string; usage: string }): ReactElement {
  const query = useTimeZones();
  const { value: timeZone } = useFormField<string>(name);
  const now = useNow(15_000);
  const selected = query.data?.find(({ id }) => id === timeZone) ?? { id: timeZone, name: '' };
  const options = useMemo(() => query.data?.map(toOption).sort(compareLabels) ?? [], [query.data]);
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
      options={options.filter(({ value }) => value !== timeZone)}
      extraOption={toOption(selected)}
    />
  );
}
