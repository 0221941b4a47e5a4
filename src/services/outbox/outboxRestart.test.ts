import { FakePhotoGateway } from '../../../dev/fakes/fakePhotoGateway';
import { MemoryStorage } from '../../../dev/fakes/memoryStorage';
import { restoreTestOutbox } from '../../../dev/testing/testOutbox';
import type { OutboxEntry } from '../../types/outbox';

const photo = { uri: 'file:///cache/picked.jpg', width: 800, height: 600 };
const inputs = [
  { queueKey: 'chat', payload: 'first' },
  { queueKey: 'chat', payload: 'photo', photo },
  { queueKey: 'chat', payload: 'last' },
];

/** Simulates a process that is killed after `stepLimit` steps: every later step hangs. */
function createKillSwitch(stepLimit: number) {
  let stepCount = 0;
  const takeStep = () =>
    stepCount++ < stepLimit ? Promise.resolve() : new Promise(() => undefined);
  /** Makes the start and the end of each method call a step. */
  const wrap = <Target extends object>(target: Target) =>
    new Proxy(target, {
      get:
        (_target, name) =>
        async (...values: unknown[]) => {
          await takeStep();
          const result = await Reflect.get(target, name).apply(target, values);
          await takeStep();
          return result;
        },
    });
  return { wrap, hasKilled: () => stepCount > stepLimit };
}

/** Runs the app until it is killed or idle, and then a second time on the same storage. */
async function runWithRestart(stepLimit: number) {
  const storage = new MemoryStorage();
  const photos = new FakePhotoGateway();
  const receivedById = new Map<string, string>();
  const server = {
    send: async (entry: OutboxEntry<string>) => {
      const hasPhoto = [...photos.copies.values()].includes(entry.photo?.uri ?? '');
      const isPhotoMissing = entry.payload === 'photo' && !hasPhoto;
      receivedById.set(entry.id, isPhotoMissing ? 'missing photo' : entry.payload);
    },
  };

  const { wrap, hasKilled } = createKillSwitch(stepLimit);
  const shownPayloads: string[] = [];
  void restoreTestOutbox({
    send: wrap(server).send,
    storage: wrap(storage),
    photos: wrap(photos),
  }).then(async ({ outbox, kind }) => {
    for (const input of inputs) shownPayloads.push((await outbox.enqueue(kind, input)).payload);
  });
  await new Promise((resolve) => setTimeout(resolve));

  const { outbox } = await restoreTestOutbox({ send: server.send, storage, photos });
  await outbox.flush();
  return {
    wasKilled: hasKilled(),
    shownPayloads,
    receivedPayloads: [...receivedById.values()],
    remainingKeys: [...storage.items.keys(), ...photos.copies.keys()],
  };
}

test('killed between any two steps, it delivers every shown entry in order under one id', async () => {
  let stepLimit = 0;
  for (let wasKilled = true; wasKilled; stepLimit += 1) {
    const result = await runWithRestart(stepLimit);
    const { receivedPayloads, shownPayloads } = result;

    expect(receivedPayloads).toEqual(['first', 'photo', 'last'].slice(0, receivedPayloads.length));
    expect(receivedPayloads.length).toBeGreaterThanOrEqual(shownPayloads.length);
    expect(result.remainingKeys).toEqual([]);
    wasKilled = result.wasKilled;
  }
  expect(stepLimit).toBeGreaterThan(20);
});

const VERSION_1_RECORD = JSON.stringify({
  version: 1,
  value: {
    id: 'entry-1',
    kind: 'note',
    queueKey: 'chat',
    sequence: 7,
    payload: 'hello',
    createdAt: '2027-01-10T09:00:00.000Z',
    photoSize: { width: 800, height: 600 },
    refusal: { code: 'too_large', message: 'This photo is too large.' },
  },
});

test('reads version 1 of the stored format, with the photo at its current URI', async () => {
  const { outbox } = await restoreTestOutbox({
    send: jest.fn(),
    storage: new MemoryStorage(new Map([['outbox/entry-1', VERSION_1_RECORD]])),
    photos: new FakePhotoGateway(new Map([['user-1_entry-1', 'file:///moved/photo.jpg']])),
  });

  expect(outbox.entries.get()).toEqual([
    {
      id: 'entry-1',
      kind: 'note',
      queueKey: 'chat',
      sequence: 7,
      payload: 'hello',
      createdAt: '2027-01-10T09:00:00.000Z',
      photo: { uri: 'file:///moved/photo.jpg', width: 800, height: 600 },
      status: 'failed',
      error: { code: 'too_large', message: 'This photo is too large.' },
      failureCount: 0,
    },
  ]);
});

test('skips a corrupt record and one of a later version, and deletes neither', async () => {
  const storage = new MemoryStorage(
    new Map([
      ['outbox/corrupt', '{"version":1,"val'],
      ['outbox/later', '{"version":2,"value":{}}'],
      ['outbox/entry-1', VERSION_1_RECORD],
    ]),
  );

  const { outbox } = await restoreTestOutbox({ send: jest.fn(), storage });

  expect(outbox.entries.get()).toMatchObject([{ id: 'entry-1' }]);
  expect(storage.items.size).toBe(3);
});

test('keeps the photos of another user', async () => {
  const photos = new FakePhotoGateway(new Map([['user-2_entry-9', 'file:///other.jpg']]));

  await restoreTestOutbox({ send: jest.fn(), photos });

  expect(photos.copies.size).toBe(1);
});
