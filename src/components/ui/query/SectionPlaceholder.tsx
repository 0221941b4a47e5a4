import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/requestError';
import { Notice } from '../display/Notice';

interface SectionPlaceholderProps {
  query: { error: unknown; isFetching: boolean; refetch: () => Promise<unknown> };
}

/** The loading and error states of a query that fills one section of a screen. */
export function SectionPlaceholder({ query }: SectionPlaceholderProps): ReactElement {
  if (!query.error || query.isFetching) {
    return (
      <ActivityIndicator
        accessibilityLabel="Loading"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <Notice
      tone="red"
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xl } });
