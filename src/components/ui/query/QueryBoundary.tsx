import type { ReactElement, ReactNode } from 'react';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../utils/requestError';
import { EmptyState } from '../display/EmptyState';
import { ScreenScroll } from '../layout/ScreenScroll';
import { LoadingState, type PlaceholderShape } from './LoadingState';
import type { QueryState } from './queryState';
import { StaleDataNotice } from './StaleDataNotice';
import { useRetryLoad } from './useRetryLoad';

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  placeholder?: PlaceholderShape;
  /** False when the screen positions its own `StaleDataNotice`. */
  hasStaleNotice?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and offline states of `query`, and `children` once it has data. */
export function QueryBoundary<Data>({
  query,
  placeholder,
  hasStaleNotice = true,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  const isOnline = useIsOnline();
  const retryLoad = useRetryLoad(query);

  if (query.data !== undefined) {
    return (
      <>
        {hasStaleNotice && <StaleDataNotice query={query} />}
        {children(query.data)}
      </>
    );
  }

  const retryAction = { label: 'Retry', icon: 'refresh', onPress: retryLoad } as const;

  if (!isOnline) {
    return (
      <ScreenScroll>
        <EmptyState
          icon="cloud-offline-outline"
          tone="amber"
          title="You’re offline"
          hint="This will load when your connection is back."
          action={retryAction}
        />
      </ScreenScroll>
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <ScreenScroll>
        <EmptyState
          icon="alert-circle-outline"
          tone="red"
          title="Couldn’t load this"
          hint={getErrorMessage(query.error)}
          action={retryAction}
        />
      </ScreenScroll>
    );
  }
  return <LoadingState shape={placeholder} onRetry={retryLoad} />;
}
