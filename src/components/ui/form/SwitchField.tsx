import type { ReactElement } from 'react';

import { SwitchRow, type SwitchRowProps } from '../controls/MenuRow';
import { useFormField, type FieldProps } from './useFormField';

export function SwitchField({
  name,
  onChange,
  ...rowProps
}: FieldProps<SwitchRowProps, boolean>): ReactElement {
  const field = useFormField(name, onChange);
  return (
    <SwitchRow
      {...rowProps}
      isFormField
      description={field.error ?? rowProps.description}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
