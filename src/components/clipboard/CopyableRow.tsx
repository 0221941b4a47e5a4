import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '../../hooks/useCopyText';
import { spacing, type TextVariant } from '../../theme';
import { AppText, IconButton } from '../ui';

interface CopyableRowProps {
  label: string;
  text: string;
  variant?: TextVariant;
}

/** A `RowGroup` row whose text can be selected or copied. */
export function CopyableRow({
  label,
  text,
  variant = 'bodySmall',
}: CopyableRowProps): ReactElement {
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
        label={`Copy ${label.charAt(0).toLowerCase()}${label.slice(1)}`}
        onPress={() => void copyText(label, text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
