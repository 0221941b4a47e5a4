import { ServerClock } from '../../src/services/api/serverClock';
import { Outbox } from '../../src/services/outbox/outbox';
import type { OutboxKind, SendContext } from '../../src/services/outbox/outboxKind';
import { OutboxRepository } from '../../src/services/outbox/outboxRepository';
import type { KeyValueStorage, PhotoGateway } from '../../src/types/dependencies';
import { FakePhotoGateway } from '../fakes/fakePhotoGateway';
import { MemoryStorage } from '../fakes/memoryStorage';

interface TestOutboxOptions {
  send: OutboxKind<string>['send'];
  storage?: KeyValueStorage;
  photos?: PhotoGateway;
  persistResults?: () => Promise<void>;
}

/** Restores an outbox of the user `user-1`, with the one kind `note`, and without a session. */
export async function restoreTestOutbox({
  send,
  storage = new MemoryStorage(),
  photos = new FakePhotoGateway(),
  persistResults = async () => undefined,
}: TestOutboxOptions): Promise<{ outbox: Outbox; kind: OutboxKind<string> }> {
  const kind = { name: 'note', displayName: 'note', send };
  const outbox = new Outbox({
    kinds: [kind],
    repository: new OutboxRepository(storage, photos, 'user-1'),
    clock: new ServerClock(storage),
    sendContext: {} as SendContext,
    persistResults,
  });
  await outbox.restore();
  return { outbox, kind };
}
