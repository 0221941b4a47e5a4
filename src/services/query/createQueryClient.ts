import { MutationCache, QueryClient } from '@tanstack/react-query';

import type { EventTopic } from '../../types/api';

const CACHE_RETENTION_MS = 7 * 86_400_000;

/**
 * Requests are neither paused offline nor retried: they fail quickly, the screen keeps its cached
 * data, and queries are refetched on reconnect. Writes that must wait belong in the outbox.
 */
export function createQueryClient(onTopicsChanged: (topics: EventTopic[]) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        gcTime: CACHE_RETENTION_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      // Also after an error: a refusal usually means that the screen shows outdated data.
      onSettled: (_data, _error, _variables, _result, mutation) =>
        onTopicsChanged(mutation.meta?.topics ?? []),
    }),
  });
}
