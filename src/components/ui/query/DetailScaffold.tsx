import { useState, type ReactElement, type ReactNode } from 'react';

import { Screen, ScreenFooter } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScreenScroll } from '../layout/ScreenScroll';
import { QueryBoundary } from './QueryBoundary';
import type { QueryState } from './queryState';

interface DetailScaffoldProps<Data> {
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  query: QueryState<Data>;
  /** Replaces `query.refetch` on a pull, for a screen with several queries. */
  onRefresh?: () => Promise<unknown>;
  /** The content of the fixed footer. A falsy result hides the footer. */
  renderFooter?: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

export function DetailScaffold<Data>({
  title,
  subtitle,
  headerActions,
  query,
  onRefresh = query.refetch,
  renderFooter,
  children,
}: DetailScaffoldProps<Data>): ReactElement {
  const footer = query.data === undefined ? null : renderFooter?.(query.data);
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} actions={headerActions} />
      <QueryBoundary query={query} placeholder="detail">
        {(data) => (
          <ScreenScroll onRefresh={onRefresh} hasFooter={Boolean(footer)}>
            {children(data)}
          </ScreenScroll>
        )}
      </QueryBoundary>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </Screen>
  );
}

/**
 * Loads the record of an edit form. `children` return the whole screen, such as a `FormScaffold`.
 * A form reads its record once, so it waits for the refetch of a cached one.
 */
export function RecordLoader<Data>({
  title,
  query,
  children,
}: Pick<DetailScaffoldProps<Data>, 'title' | 'query' | 'children'>): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);
  if (!isLoaded && query.data !== undefined && !query.isFetching) setIsLoaded(true);
  if (isLoaded && query.data !== undefined) return children(query.data);
  return (
    <DetailScaffold title={title} query={{ ...query, data: undefined }}>
      {children}
    </DetailScaffold>
  );
}
