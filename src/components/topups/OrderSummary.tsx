import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { TopUpOrder } from '../../types/api';
import { formatDay } from '../../utils/dateFormat';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { preventLineBreaks } from '../../utils/textFormat';
import { topUpStatusStyles } from '../../utils/topups/topUpStatus';
import { AppText, StatusPill, TitleBlock } from '../ui';

interface OrderSummaryProps {
  order: TopUpOrder;
  /** The field that tells this order from the others in its list. */
  titleField: 'companyName' | 'plate' | 'months';
}

/** The content of an order's card. */
export function OrderSummary({ order, titleField }: OrderSummaryProps): ReactElement {
  const timeZone = useTimeZone();
  const duration = formatCount(order.months, 'month');
  const headings = {
    companyName: {
      title: order.companyName,
      subtitle: `${order.plate} · ${preventLineBreaks(duration)}`,
    },
    plate: { title: order.plate, subtitle: duration },
    months: { title: duration },
  };
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <TitleBlock {...headings[titleField]} />
        <AppText variant="cardTitle" weight="bold">
          {formatMoney(order.amount, order.currency)}
        </AppText>
      </View>
      <View style={styles.footer}>
        <StatusPill {...topUpStatusStyles[order.status]} />
        <AppText variant="small" color="muted">
          {order.reference} · {formatDay(order.createdAt, timeZone)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  heading: { flexDirection: 'row', gap: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
