/** The part of a TanStack Query result that the scaffolds read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

interface Page<Item> {
  items: readonly Item[];
}

export type ListData<Item> = readonly Item[] | Page<Item> | { pages: readonly Page<Item>[] };

/** The fields of an infinite query, which a query without pages lacks. */
export interface PagingState {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

export type ListQueryState<Item> = QueryState<ListData<Item>> & PagingState;

export function loadNextPage(query: PagingState): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
}

/** Returns the items of an array, a page or an infinite query's pages. */
export function getListItems<Item>(data: ListData<Item> | undefined): readonly Item[] {
  if (data === undefined) return [];
  if ('pages' in data) return data.pages.flatMap((page) => page.items);
  return 'items' in data ? data.items : data;
}
