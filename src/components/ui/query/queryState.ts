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

export interface ListQueryState<Item> extends QueryState<ListData<Item>> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

/** Returns the items of an array, a page or an infinite query's pages. */
export function getListItems<Item>(data: ListData<Item> | undefined): readonly Item[] {
  if (data === undefined) return [];
  if ('pages' in data) return data.pages.flatMap((page) => page.items);
  return 'items' in data ? data.items : data;
}
