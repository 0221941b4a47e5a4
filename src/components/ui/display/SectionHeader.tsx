import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { Button, type ButtonAction } from '../controls/Button';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the end of the row. */
  detail?: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      ) : null}
      {action && <Button {...action} variant="text" size="small" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
