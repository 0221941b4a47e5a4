import type { ApiClient } from './apiClient';

const MAX_PAGE_SIZE = 200;

/** Reads a paged list to its end, for a picker that must offer every item. */
export async function fetchAllPages<Item>(
  client: ApiClient,
  path: string,
  query: object = {},
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null | undefined;
  while (cursor !== null) {
    const page: { items: Item[]; nextCursor: string | null } = await client.get(path, {
      ...query,
      limit: MAX_PAGE_SIZE,
      cursor,
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
