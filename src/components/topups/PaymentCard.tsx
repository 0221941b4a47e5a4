import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '../../hooks/useCopyText';
import { spacing, type TextVariant } from '../../theme';
import type { TopUpOrder } from '../../types/api';
import { AppText, IconButton, RowGroup } from '../ui';

interface CopyableRowProps {
  label: string;
  text: string;
  variant: TextVariant;
}

function CopyableRow({ label, text, variant }: CopyableRowProps): ReactElement {
  const copyText = useCopyText();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <AppText variant={variant} selectable>
          {text}
        </AppText>
      </View>
      <IconButton
        icon="copy-outline"
        label={`Copy ${label.toLowerCase()}`}
        onPress={() => void copyText(label, text)}
      />
    </View>
  );
}

export function PaymentCard({ order }: { order: TopUpOrder }): ReactElement {
  return (
    <RowGroup>
      <CopyableRow label="Payment reference" text={order.reference} variant="title" />
      {order.paymentInstructions ? (
        <CopyableRow label="Instructions" text={order.paymentInstructions} variant="bodySmall" />
      ) : (
        <AppText variant="bodySmall" color="muted" style={styles.row}>
          Ask the service desk how to pay, and quote this reference.
        </AppText>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
