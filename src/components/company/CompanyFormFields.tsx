import type { ReactElement } from 'react';
import { object, string } from 'yup';

import { TextField } from '../ui';
import { TimeZoneField, timeZoneSchema } from './TimeZoneField';

export const companySchema = object({
  name: string().trim().required('Enter the company’s name'),
  timeZone: timeZoneSchema,
});

export function CompanyFormFields(): ReactElement {
  return (
    <>
      <TextField
        name="name"
        label="Company name"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <TimeZoneField name="timeZone" usage="Tasks and reports use this time." />
    </>
  );
}
