import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { spacing } from '../../../theme';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';

interface FormSectionProps {
  title?: string;
  description?: string;
  children: ReactNode;
}

export function FormSection({ title, description, children }: FormSectionProps): ReactElement {
  return (
    <Card style={styles.section}>
      {title ? (
        <AppText role="heading" variant="cardTitle" weight="bold">
          {title}
        </AppText>
      ) : null}
      {description ? (
        <AppText variant="caption" color="muted" style={title ? styles.description : undefined}>
          {description}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}

/** Two fields side by side, stacked on a narrow phone or with large text. */
export function FormRow({ children }: { children: ReactNode }): ReactElement {
  const isRow = !useIsNarrowScreen();
  return (
    <View style={[styles.section, isRow && styles.row]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={isRow && styles.cell}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  description: { marginTop: -spacing.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
