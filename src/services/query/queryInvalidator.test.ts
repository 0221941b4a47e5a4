import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { QueryInvalidator } from './queryInvalidator';

const FETCH_DURATION_MS = 1_000;

/** Observes a `tasks` query whose fetch reads `server.revision` at its start. */
function observeTasks() {
  const queryClient = new QueryClient();
  const server = { revision: 1 };
  const queryFn = jest.fn(
    () => new Promise((resolve) => setTimeout(resolve, FETCH_DURATION_MS, server.revision)),
  );
  const observer = new QueryObserver(queryClient, {
    queryKey: ['tasks'],
    queryFn,
    meta: { topics: ['tasks'] },
  });
  observer.subscribe(() => undefined);
  return {
    invalidator: new QueryInvalidator(queryClient),
    server,
    queryFn,
    getData: () => observer.getCurrentResult().data,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['tasks', 2],
  ['tanks', 1],
] as const)('after a %s event, the tasks query has been fetched %d times', async (topic, count) => {
  const { invalidator, queryFn } = observeTasks();
  await jest.runAllTimersAsync();

  invalidator.invalidateTopics([topic]);

  expect(queryFn).toHaveBeenCalledTimes(count);
});

test('an event during the first fetch causes another fetch', async () => {
  const { invalidator, server, getData } = observeTasks();

  server.revision = 2;
  invalidator.invalidateTopics(['tasks']);
  await jest.runAllTimersAsync();

  expect(getData()).toBe(2);
});

test('a burst of 100 events causes two fetches', async () => {
  const { invalidator, queryFn } = observeTasks();
  await jest.runAllTimersAsync();
  queryFn.mockClear();

  for (let count = 0; count < 100; count += 1) invalidator.invalidateTopics(['tasks']);
  await jest.runAllTimersAsync();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('events that come faster than a fetch completes do not starve the query', async () => {
  const { invalidator, server, getData } = observeTasks();
  await jest.runAllTimersAsync();

  for (server.revision = 2; server.revision < 10; server.revision += 1) {
    invalidator.invalidateTopics(['tasks']);
    await jest.advanceTimersByTimeAsync(FETCH_DURATION_MS / 2);
  }

  expect(getData()).toBeGreaterThan(2);
});
