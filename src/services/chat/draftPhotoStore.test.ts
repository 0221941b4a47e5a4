import { FakePhotoGateway } from '../../../dev/fakes/fakePhotoGateway';
import { MemoryStorage } from '../../../dev/fakes/memoryStorage';
import { OutboxRepository } from '../outbox/outboxRepository';
import { DraftPhotoStore } from './draftPhotoStore';

const photo = { uri: 'file:///cache/picked.jpg', width: 800, height: 600 };

async function storePhoto() {
  const storage = new MemoryStorage();
  const gateway = new FakePhotoGateway();
  const store = new DraftPhotoStore(storage, gateway, 'user-1');
  await store.addPhotos('chat/own', [photo]);
  const restorePhotos = async () => {
    const restoredStore = new DraftPhotoStore(storage, gateway, 'user-1');
    await restoredStore.restore();
    return restoredStore.photos.get();
  };
  return { storage, gateway, store, restorePhotos };
}

test('restores a photo with the current URI of its copy', async () => {
  const { gateway, restorePhotos } = await storePhoto();
  for (const name of gateway.copies.keys()) gateway.copies.set(name, 'file:///moved.jpg');

  expect(await restorePhotos()).toMatchObject([
    { ...photo, draftKey: 'chat/own', uri: 'file:///moved.jpg' },
  ]);
});

test('skips a photo whose copy is missing', async () => {
  const { gateway, restorePhotos } = await storePhoto();
  gateway.copies.clear();

  expect(await restorePhotos()).toEqual([]);
});

test('deletes a copy that has no record', async () => {
  const { storage, gateway, restorePhotos } = await storePhoto();
  await storage.removeItem('draftPhotos');

  await restorePhotos();

  expect(gateway.copies.size).toBe(0);
});

test('deletes the copy of a removed photo', async () => {
  const { gateway, store } = await storePhoto();

  await store.removePhotos(store.photos.get());

  expect(gateway.copies.size).toBe(0);
});

test('keeps its copies when the outbox deletes its orphaned photos', async () => {
  const { storage, gateway, restorePhotos } = await storePhoto();

  await new OutboxRepository(storage, gateway, 'user-1').loadEntries();

  expect(await restorePhotos()).toHaveLength(1);
});
