import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

/** For data that can change without a write, such as a truck going offline. */
export const POLL_INTERVAL_MS = 15_000;

/**
 * `useQuery` for a screen in a stack. While another screen covers it, the query neither polls nor
 * follows events; it is refetched when the screen is shown again.
 */
export function useScreenQuery<Result, Data = Result, Key extends QueryKey = QueryKey>(
  options: UseQueryOptions<Result, Error, Data, Key>,
): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PagesQueryOptions<Result, Data> = Omit<
  UseInfiniteQueryOptions<Result, Error, Data, QueryKey, string | undefined>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam'
> & { fetchPage: (cursor: string | undefined) => Promise<Result> };

/** `useScreenQuery` for a paged list whose pages have more than `items`, such as counts. */
export function useScreenPagesQuery<Result extends Page<unknown>, Data = InfiniteData<Result>>({
  fetchPage,
  ...options
}: PagesQueryOptions<Result, Data>): UseInfiniteQueryResult<Data> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
  });
}

function selectItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** `useScreenQuery` for a paged `{ items, nextCursor }` list. `data` holds every loaded item. */
export function useScreenListQuery<Item>(
  options: Omit<PagesQueryOptions<Page<Item>, Item[]>, 'select'>,
): UseInfiniteQueryResult<Item[]> {
  return useScreenPagesQuery({ ...options, select: selectItems<Item> });
}
