import { useQueryClient, type QueryFilters } from '@tanstack/react-query';

import type { QueryState } from './queryState';

const UNLOADED_QUERIES: QueryFilters = {
  type: 'active',
  predicate: ({ state }) => state.data === undefined,
};

/** Returns a function that restarts the first load of `query`, and of the others on screen. */
export function useRetryLoad(query: Pick<QueryState<unknown>, 'refetch'>): () => void {
  const queryClient = useQueryClient();
  const retryLoad = async (): Promise<void> => {
    // refetch joins a first load that is still in flight, so the stalled loads are cancelled first.
    await queryClient.cancelQueries(UNLOADED_QUERIES);
    await Promise.all([query.refetch(), queryClient.refetchQueries(UNLOADED_QUERIES)]);
  };
  return () => void retryLoad();
}
