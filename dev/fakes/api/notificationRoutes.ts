import type { PushMessage } from '../../../src/types/push';
import { FakeReply, type FakeApi } from './fakeApi';

/** Serves `undelivered`, and removes each message from it when the app acknowledges it. */
export function addDeliveryRoutes(
  api: FakeApi,
  undelivered: Set<PushMessage>,
  batchSize = 200,
): void {
  api.on('PUT', '/notifications/installation', () => new FakeReply(204));
  api.on('GET', '/notifications/undelivered', () => ({
    items: [...undelivered].slice(0, batchSize),
    hasMore: undelivered.size > batchSize,
  }));
  api.on<{ notificationIds: string[] }>('POST', '/notifications/deliveries', ({ body }) => {
    for (const message of undelivered) {
      if (body.notificationIds.includes(message.id)) undelivered.delete(message);
    }
    return new FakeReply(204);
  });
}
