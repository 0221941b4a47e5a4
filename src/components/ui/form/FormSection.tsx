import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../../theme';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';

const MIN_ROW_WINDOW_WIDTH = 350;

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
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_WINDOW_WIDTH;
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
