import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card, Touchable } from '../ui';
import { OrderSummary } from './OrderSummary';

interface OrderCardProps extends ComponentProps<typeof OrderSummary> {
  actions?: ReactNode;
}

export function OrderCard({ actions, ...summaryProps }: OrderCardProps): ReactElement {
  const navigation = useNavigation();
  const orderId = summaryProps.order.id;
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('TopUpDetail', { orderId })}
        style={styles.body}
      >
        <OrderSummary {...summaryProps} />
      </Touchable>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { padding: spacing.lg },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
