import type { ReactElement } from 'react';

import { FilterChip } from './FilterChip';
import type { Option } from './option';

interface GroupChipsProps<Group extends string> {
  options: Option<Group>[];
  counts: Record<Group, number> | undefined;
  value: Group;
  onChange: (group: Group) => void;
}

/** A filter chip for the selected group of a list, and for each other group that has or may have items. */
export function GroupChips<Group extends string>({
  options,
  counts,
  value,
  onChange,
}: GroupChipsProps<Group>): ReactElement[] {
  return options
    .filter((option) => option.value === value || counts?.[option.value] !== 0)
    .map((option) => (
      <FilterChip
        key={option.value}
        label={option.label}
        count={counts?.[option.value]}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ));
}
