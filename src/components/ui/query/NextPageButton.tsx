import type { ReactElement } from 'react';

import { Button } from '../controls/Button';
import { loadNextPage, type PagingState } from './queryState';

interface NextPageButtonProps {
  label: string;
  query: PagingState;
}

/** Pages a list that is one section of a screen. It renders nothing after the last page. */
export function NextPageButton({ label, query }: NextPageButtonProps): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={label}
      variant="text"
      size="small"
      isLoading={query.isFetchingNextPage}
      onPress={() => loadNextPage(query)}
    />
  );
}
