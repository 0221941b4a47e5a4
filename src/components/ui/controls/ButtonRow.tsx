import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { AppText } from '../display/AppText';

interface ButtonRowProps {
  /** Says, under the row, why its buttons are disabled. */
  disabledReason?: string | null;
  children: ReactNode;
}

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ disabledReason, children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((button) => (
            <View key={button.key} style={styles.cell}>
              {button}
            </View>
          ))}
      </View>
      {disabledReason ? (
        <AppText variant="caption" color="muted" align="center">
          {disabledReason}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
