import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/requestError';
import { Notice } from '../display/Notice';
import { LoadingIndicator } from './LoadingIndicator';
import type { QueryState } from './queryState';
import { useRetryLoad } from './useRetryLoad';

interface SectionPlaceholderProps {
  query: Pick<QueryState<unknown>, 'error' | 'isFetching' | 'refetch'>;
}

/** The loading and error states of a query that fills one section of a screen. */
export function SectionPlaceholder({ query }: SectionPlaceholderProps): ReactElement {
  const retryLoad = useRetryLoad(query);
  if (!query.error || query.isFetching) {
    return (
      <View style={styles.loading}>
        <LoadingIndicator onRetry={retryLoad} />
      </View>
    );
  }
  return (
    <Notice
      tone="red"
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: retryLoad }}
    />
  );
}

const styles = StyleSheet.create({ loading: { gap: spacing.md, paddingVertical: spacing.xl } });
