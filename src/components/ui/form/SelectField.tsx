import { useState, type ReactElement } from 'react';

import type { OptionValue } from '../controls/option';
import { OptionSheet, type OptionListProps } from '../overlay/OptionSheet';
import { useFormField, type FieldProps } from './useFormField';
import { ValueBox, type ChoiceProps } from './ValueBox';

interface SelectBoxProps<Value extends OptionValue> extends ChoiceProps, OptionListProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectBox<Value extends OptionValue>({
  value,
  onChange,
  options,
  isSearchable,
  emptyText,
  footerAction,
  ...choiceProps
}: SelectBoxProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueBox
        {...choiceProps}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={choiceProps.label}
        options={options}
        value={value}
        isSearchable={isSearchable}
        emptyText={emptyText}
        footerAction={footerAction}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function SelectField<Value extends OptionValue>({
  name,
  onChange,
  ...boxProps
}: FieldProps<SelectBoxProps<Value>, Value>): ReactElement {
  return <SelectBox {...boxProps} {...useFormField(name, onChange)} />;
}
