import { onlineManager } from '@tanstack/react-query';

import { FakePhotoGateway } from '../../../dev/fakes/fakePhotoGateway';
import { MemoryStorage } from '../../../dev/fakes/memoryStorage';
import { restoreTestOutbox } from '../../../dev/testing/testOutbox';
import { RequestError } from '../../utils/requestError';

const photo = { uri: 'file:///cache/picked.jpg', width: 800, height: 600 };

function buildError(status: number | null, retryAfterMs?: number) {
  return new RequestError({ status, code: 'refused', message: 'Not allowed.', retryAfterMs });
}

async function setUpOutbox() {
  const send = jest.fn().mockResolvedValue(undefined);
  const persistResults = jest.fn().mockResolvedValue(undefined);
  const storage = new MemoryStorage();
  const photos = new FakePhotoGateway();
  const { outbox, kind } = await restoreTestOutbox({ send, storage, photos, persistResults });
  return {
    outbox,
    send,
    storage,
    photos,
    persistResults,
    enqueue: async (payload: string, overrides = {}) => {
      const entry = await outbox.enqueue(kind, { queueKey: 'trip', payload, ...overrides });
      await jest.advanceTimersByTimeAsync(0);
      return entry;
    },
    getAttempts: () => send.mock.calls.map(([entry]) => entry.payload),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('sends entries queued offline in order', async () => {
  const { outbox, enqueue, getAttempts } = await setUpOutbox();
  onlineManager.setOnline(false);
  await enqueue('departed');
  await enqueue('arrived');
  expect(getAttempts()).toEqual([]);

  onlineManager.setOnline(true);
  await outbox.flush();

  expect(getAttempts()).toEqual(['departed', 'arrived']);
  expect(outbox.entries.get()).toEqual([]);
});

test('flush drains a queue while the app still counts as offline', async () => {
  const { outbox, enqueue, getAttempts } = await setUpOutbox();
  onlineManager.setOnline(false);
  await enqueue('first');
  await enqueue('second');

  await outbox.flush();

  expect(getAttempts()).toEqual(['first', 'second']);
});

test('keeps the call order when a photo copy is slow', async () => {
  const { enqueue, photos, getAttempts } = await setUpOutbox();
  jest
    .spyOn(photos, 'saveCopy')
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 500, 'file:///copy')));

  void enqueue('photo', { photo });
  void enqueue('text');
  await jest.advanceTimersByTimeAsync(500);

  expect(getAttempts()).toEqual(['photo', 'text']);
});

test('a request in flight blocks only its own queue', async () => {
  const { enqueue, send, getAttempts } = await setUpOutbox();
  send.mockReturnValueOnce(new Promise(() => undefined));

  await enqueue('signature', { queueKey: 'signature' });
  await enqueue('second signature', { queueKey: 'signature' });
  await enqueue('returned');

  expect(getAttempts()).toEqual(['signature', 'returned']);
});

test.each([null, 408, 429, 500, 503])(
  'retries status %s ahead of later entries',
  async (status) => {
    const { enqueue, send, getAttempts } = await setUpOutbox();
    send.mockRejectedValueOnce(buildError(status));
    await enqueue('departed');
    await enqueue('arrived');
    expect(getAttempts()).toEqual(['departed']);

    await jest.advanceTimersByTimeAsync(1_000);

    expect(getAttempts()).toEqual(['departed', 'departed', 'arrived']);
  },
);

test('backs off to one attempt in 15 to 30 seconds', async () => {
  const { enqueue, send } = await setUpOutbox();
  send.mockRejectedValue(buildError(503));
  await enqueue('departed');
  await jest.advanceTimersByTimeAsync(60_000);
  send.mockClear();

  await jest.advanceTimersByTimeAsync(300_000);

  expect(send.mock.calls.length).toBeGreaterThanOrEqual(10);
  expect(send.mock.calls.length).toBeLessThanOrEqual(20);
});

test('waits for Retry-After', async () => {
  const { enqueue, send } = await setUpOutbox();
  send.mockRejectedValueOnce(buildError(429, 45_000));
  await enqueue('hello');

  await jest.advanceTimersByTimeAsync(44_999);
  expect(send).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(send).toHaveBeenCalledTimes(2);
});

test('a refusal marks the entry failed with its reason, and the queue continues', async () => {
  const { outbox, enqueue, send, getAttempts } = await setUpOutbox();
  send.mockRejectedValueOnce(buildError(409));

  await enqueue('departed');
  await enqueue('arrived');
  await outbox.flush();

  expect(getAttempts()).toEqual(['departed', 'arrived']);
  expect(outbox.entries.get()).toMatchObject([
    { payload: 'departed', status: 'failed', error: { code: 'refused', message: 'Not allowed.' } },
  ]);
});

test('retry sends a failed entry again with the same id', async () => {
  const { outbox, enqueue, send } = await setUpOutbox();
  send.mockRejectedValueOnce(buildError(409));
  const { id } = await enqueue('hello');

  await outbox.retry(id);
  await jest.advanceTimersByTimeAsync(0);

  expect(send.mock.calls.map(([entry]) => entry.id)).toEqual([id, id]);
});

test('holds an entry and its queue until notBefore, also through a flush', async () => {
  const { outbox, enqueue, getAttempts } = await setUpOutbox();
  await enqueue('departed', { notBefore: Date.now() + 5_000 });
  await enqueue('arrived');
  await outbox.flush();
  expect(getAttempts()).toEqual([]);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(getAttempts()).toEqual(['departed', 'arrived']);
});

test('removing a held entry deletes it with its photo, and unblocks the queue', async () => {
  const { outbox, enqueue, storage, photos, getAttempts } = await setUpOutbox();
  const { id } = await enqueue('unloaded', { photo, notBefore: Date.now() + 5_000 });
  await enqueue('returned');

  expect(await outbox.remove(id)).toBe(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getAttempts()).toEqual(['returned']);
  expect([storage.items.size, photos.copies.size]).toEqual([0, 0]);
});

test('refuses to remove an entry that is being sent', async () => {
  const { outbox, enqueue, send } = await setUpOutbox();
  send.mockReturnValue(new Promise(() => undefined));
  const { id } = await enqueue('hello');

  expect(await outbox.remove(id)).toBe(false);
});

test('enqueuing one id twice creates one entry', async () => {
  const { outbox, enqueue } = await setUpOutbox();
  onlineManager.setOnline(false);

  await enqueue('hello', { id: 'message-1' });
  await enqueue('hello', { id: 'message-1' });

  expect(outbox.entries.get()).toHaveLength(1);
});

test('an entry that cannot be stored is rejected and never shown', async () => {
  const { outbox, enqueue, storage } = await setUpOutbox();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(enqueue('hello')).rejects.toThrow('disk full');

  expect(outbox.entries.get()).toEqual([]);
});

test('sends its own copy of the photo, and shows the upload progress', async () => {
  const { outbox, enqueue, send } = await setUpOutbox();
  send.mockImplementation((_entry, { onProgress }) => new Promise(() => onProgress(0.4)));

  const { id } = await enqueue('photo', { photo });

  expect(send.mock.calls[0][0].photo.uri).toBe(`file:///documents/user-1_${id}.jpg`);
  expect(outbox.entries.get()).toMatchObject([{ status: 'sending', uploadProgress: 0.4 }]);
});

test('keeps a delivered entry until its result has been stored', async () => {
  const { outbox, enqueue, storage, persistResults } = await setUpOutbox();
  persistResults.mockReturnValue(new Promise(() => undefined));

  await enqueue('departed');

  expect([outbox.entries.get().length, storage.items.size]).toEqual([1, 1]);
});

test('sends nothing after stop, and keeps the stored entries', async () => {
  const { outbox, enqueue, send, storage } = await setUpOutbox();
  send.mockRejectedValueOnce(buildError(503));
  await enqueue('departed');

  await outbox.stop();
  await outbox.flush();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(send).toHaveBeenCalledTimes(1);
  expect(storage.items.size).toBe(1);
});
