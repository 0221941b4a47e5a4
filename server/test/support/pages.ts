/** Follows the cursors of `url`, which has a query, and returns the items of all pages. */
export async function readAllPages(client, url: string, cursor?: string) {
  const { items, nextCursor } = (await client.get(cursor ? `${url}&cursor=${cursor}` : url)).body;
  return nextCursor === null ? items : [...items, ...(await readAllPages(client, url, nextCursor))];
}
