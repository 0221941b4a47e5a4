import { useState, type ReactElement } from 'react';

import { OptionSheet } from '../overlay/OptionSheet';
import { FilterChip } from './FilterChip';
import type { Option, OptionValue } from './option';

interface DropdownChipProps<Value extends OptionValue> {
  /** The sheet's title, such as "Status". */
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Replaces the selected option's label on the chip. */
  label?: string;
  /** Defaults to true for every option but the first, which is taken to mean "any". */
  isSelected?: boolean;
  /** Defaults to true for a long list. */
  isSearchable?: boolean;
}

export function DropdownChip<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  label,
  isSelected,
  isSearchable,
}: DropdownChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chipLabel = label ?? options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <FilterChip
        hasMenu
        label={chipLabel}
        aria-label={`${title}: ${chipLabel}`}
        isSelected={isSelected ?? value !== options[0]?.value}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        isSearchable={isSearchable}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
