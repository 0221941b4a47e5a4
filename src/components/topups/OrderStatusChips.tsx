import type { ReactElement } from 'react';

import type { TopUpCounts } from '../../types/api';
import { topUpStatusStyles } from '../../utils/topups/topUpStatus';
import { FilterChip } from '../ui';

export type ListedStatus = keyof TopUpCounts;

const LISTED_STATUSES: ListedStatus[] = ['submitted', 'applied', 'rejected'];

interface OrderStatusChipsProps {
  counts: TopUpCounts | undefined;
  status: ListedStatus | undefined;
  onChange: (status: ListedStatus) => void;
}

export function OrderStatusChips({
  counts,
  status: selectedStatus,
  onChange,
}: OrderStatusChipsProps): ReactElement[] {
  return LISTED_STATUSES.map((status) => (
    <FilterChip
      key={status}
      {...topUpStatusStyles[status]}
      count={counts?.[status]}
      isSelected={status === selectedStatus}
      onPress={() => onChange(status)}
    />
  ));
}
