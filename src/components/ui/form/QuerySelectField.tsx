import type { ReactElement } from 'react';

import type { ButtonAction } from '../controls/Button';
import type { Option } from '../controls/option';
import type { QueryState } from '../query/queryState';
import { SelectField } from './SelectField';
import type { ChoiceProps } from './ValueBox';

export interface RecordFieldProps extends Partial<Omit<ChoiceProps, 'error'>> {
  name: string;
  onChange?: (id: string) => void;
}

interface QuerySelectFieldProps extends RecordFieldProps {
  label: string;
  query: QueryState<unknown>;
  options: Option<string>[];
  /** Offered until `options` has it, such as a record that was created a moment ago. */
  extraOption?: Option<string>;
  emptyText?: string;
  addAction?: ButtonAction;
}

/** A select field whose options come from the server, with their loading and error states. */
export function QuerySelectField({
  query,
  options,
  extraOption,
  emptyText,
  addAction,
  ...fieldProps
}: QuerySelectFieldProps): ReactElement {
  const isExtraMissing = extraOption && !options.some(({ value }) => value === extraOption.value);
  const allOptions = isExtraMissing ? [extraOption, ...options] : options;
  if (query.data !== undefined) {
    return (
      <SelectField
        {...fieldProps}
        options={allOptions}
        emptyText={emptyText}
        footerAction={addAction}
      />
    );
  }

  const statusText = query.isFetching ? 'Loading…' : 'Couldn’t load the list';
  return (
    <SelectField
      {...fieldProps}
      options={allOptions}
      placeholder={statusText}
      emptyText={statusText}
      footerAction={
        query.isFetching
          ? undefined
          : { label: 'Retry', icon: 'refresh', onPress: () => void query.refetch() }
      }
    />
  );
}
