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

type ListQueryOptions<Item> = Omit<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, string | undefined>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'select'
> & { fetchPage: (cursor: string | undefined) => Promise<Page<Item>> };

function selectItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** `useScreenQuery` for a paged `{ items, nextCursor }` list. `data` holds every loaded item. */
export function useScreenListQuery<Item>({
  fetchPage,
  ...options
}: ListQueryOptions<Item>): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems<Item>,
    subscribed: useIsFocused(),
  });
}
