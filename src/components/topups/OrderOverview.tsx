import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { TopUpOrder } from '../../types/api';
import { formatCalendarDate } from '../../utils/dateFormat';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { topUpStatusStyles } from '../../utils/topups/topUpStatus';
import { DetailRow, Figure, RowGroup, StatusPill } from '../ui';

interface OrderOverviewProps {
  order: TopUpOrder;
  hasCompanyName: boolean;
}

export function OrderOverview({ order, hasCompanyName }: OrderOverviewProps): ReactElement {
  return (
    <RowGroup>
      <View style={styles.heading}>
        <Figure value={formatMoney(order.amount, order.currency)} style={styles.amount} />
        <StatusPill {...topUpStatusStyles[order.status]} />
      </View>
      {hasCompanyName && <DetailRow label="Customer" value={order.companyName} />}
      <DetailRow label="Truck" value={order.plate} />
      <DetailRow label="Package" value={formatCount(order.months, 'month')} />
      {order.newExpiry !== null && (
        <DetailRow
          label={order.status === 'submitted' ? 'Expiry if paid today' : 'Extended to'}
          value={formatCalendarDate(order.newExpiry)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  amount: { maxWidth: '100%' },
});
