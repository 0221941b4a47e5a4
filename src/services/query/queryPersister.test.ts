import { QueryClient } from '@tanstack/react-query';

import { MemoryStorage } from '../../../dev/fakes/memoryStorage';
import { QueryPersister } from './queryPersister';

/** Fills a cache, stores it, and returns the cache of the next launch. */
async function saveAndRestore(fillCache: (queryClient: QueryClient) => unknown) {
  const storage = new MemoryStorage();
  const queryClient = new QueryClient();
  const persister = new QueryPersister(queryClient, storage, '1.0.0');
  persister.start();
  await fillCache(queryClient);
  await persister.flush();

  const restoredClient = new QueryClient();
  await new QueryPersister(restoredClient, storage, '1.0.0').restore();
  return restoredClient;
}

test('keeps the data and its time when the last refetch failed', async () => {
  const restoredClient = await saveAndRestore((queryClient) => {
    queryClient.setQueryData(['tasks'], ['T-1'], { updatedAt: 1_000 });
    return queryClient.prefetchQuery({
      queryKey: ['tasks'],
      queryFn: () => Promise.reject(new Error()),
    });
  });

  expect(restoredClient.getQueryState(['tasks'])).toMatchObject({
    data: ['T-1'],
    dataUpdatedAt: 1_000,
    error: null,
  });
});

test('drops the oldest queries beyond the size limit', async () => {
  const restoredClient = await saveAndRestore((queryClient) => {
    for (const updatedAt of [1, 2, 3])
      queryClient.setQueryData([updatedAt], 'x'.repeat(250_000), { updatedAt });
  });

  expect(restoredClient.getQueriesData({}).map(([key]) => key)).toEqual([[3], [2]]);
});

test('keeps only the first page of a paged list', async () => {
  const restoredClient = await saveAndRestore((queryClient) =>
    queryClient.setQueryData(['tasks'], { pages: ['first', 'second'], pageParams: ['a', 'b'] }),
  );

  expect(restoredClient.getQueryData(['tasks'])).toEqual({ pages: ['first'], pageParams: ['a'] });
});

test('skips a query that opts out', async () => {
  const restoredClient = await saveAndRestore((queryClient) =>
    queryClient.prefetchQuery({
      queryKey: ['search'],
      queryFn: () => [],
      meta: { persist: false },
    }),
  );

  expect(restoredClient.getQueryData(['search'])).toBeUndefined();
});
