import { FakeReply, replyWithError, type FakeApi } from './fakeApi';

/**
 * Adds the list, create, read and update routes of a resource. They read and change `items`;
 * `buildItem` is the factory that completes a created item.
 */
export function addCollectionRoutes<Item extends { id: string }>(
  api: FakeApi,
  path: string,
  items: Item[],
  buildItem: (overrides: Partial<Item>) => Item,
): void {
  const findItem = (id: string | undefined): Item | undefined =>
    items.find((item) => item.id === id);
  const notFoundReply = replyWithError(404, 'not_found', 'This no longer exists.');

  api.on('GET', path, () => ({ items, nextCursor: null }));
  api.on('GET', `${path}/:id`, ({ params }) => findItem(params.id) ?? notFoundReply);
  api.on<Partial<Item>>('PATCH', `${path}/:id`, ({ params, body }) => {
    const item = findItem(params.id);
    return item ? Object.assign(item, body) : notFoundReply;
  });
  api.on<Partial<Item>>('POST', path, ({ body }) => {
    const existingItem = findItem(body.id);
    if (existingItem) return existingItem;
    const item = buildItem(body);
    items.push(item);
    return new FakeReply(201, item);
  });
}
