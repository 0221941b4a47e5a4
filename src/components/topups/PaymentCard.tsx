import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import type { TopUpOrder } from '../../types/api';
import { CopyableRow } from '../clipboard/CopyableRow';
import { AppText, RowGroup } from '../ui';

export function PaymentCard({ order }: { order: TopUpOrder }): ReactElement {
  return (
    <RowGroup>
      <CopyableRow label="Payment reference" text={order.reference} variant="title" />
      {order.paymentInstructions ? (
        <CopyableRow label="Instructions" text={order.paymentInstructions} />
      ) : (
        <AppText variant="bodySmall" color="muted" style={styles.row}>
          Ask the service desk how to pay, and quote this reference.
        </AppText>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
