import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant } from '../../theme';
import type { TopUpOrder } from '../../types/api';
import { AppText, IconButton, RowGroup, useSnackbar } from '../ui';

interface CopyableRowProps {
  label: string;
  text: string;
  variant: TextVariant;
}

function CopyableRow({ label, text, variant }: CopyableRowProps): ReactElement {
  const snackbar = useSnackbar();
  const copyText = async (): Promise<void> => {
    await setStringAsync(text);
    snackbar.showSuccess(`${label} copied`);
  };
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
        onPress={() => void copyText()}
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
