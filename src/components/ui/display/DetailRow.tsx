import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../../theme';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value?: string | number;
  tone?: Tone;
  /** Shown after the value, for a pill or a button. */
  children?: ReactNode;
}

export function DetailRow({ label, value, tone, children }: DetailRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="bodySmall" color="muted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label" tone={tone} align="right" style={styles.value}>
        {value}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  label: { maxWidth: '55%' },
  value: { flex: 1, minWidth: 0 },
});
