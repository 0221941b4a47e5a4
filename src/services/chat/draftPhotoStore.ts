import { randomUUID } from 'expo-crypto';

import type { DraftPhoto } from '../../types/chat';
import type { KeyValueStorage, LocalPhoto, PhotoGateway } from '../../types/dependencies';
import { createStore } from '../../utils/store';
import { parseRecord, serializeRecord } from '../../utils/versionedRecord';
import { PhotoCopies } from '../session/photoCopies';

const STORAGE_KEY = 'draftPhotos';
const FORMAT_VERSION = 1;

/** Version 1 of the stored format. It has no URI, because a copy's URI can change between launches. */
type StoredPhoto = Omit<DraftPhoto, 'uri'>;

/**
 * The photos that are picked but not sent yet, which survive a restart. A file is written before
 * its record and deleted after it, so an interruption leaves only a file, which `restore` deletes.
 */
export class DraftPhotoStore {
  readonly photos = createStore<DraftPhoto[]>([]);
  private readonly copies: PhotoCopies;

  constructor(
    private readonly storage: KeyValueStorage,
    gateway: PhotoGateway,
    userId: string,
  ) {
    this.copies = new PhotoCopies(gateway, `draft_${userId}_`);
  }

  async restore(): Promise<void> {
    const text = await this.storage.getItem(STORAGE_KEY);
    const storedPhotos = parseRecord<StoredPhoto[]>(FORMAT_VERSION, text) ?? [];
    const uris = await this.copies.deleteCopiesExcept(storedPhotos.map(({ id }) => id));
    this.photos.set(
      storedPhotos.flatMap((photo) => {
        const uri = uris.get(photo.id);
        return uri ? { ...photo, uri } : [];
      }),
    );
  }

  /** Adds all of `photos` at once, or rejects if one could not be copied. */
  async addPhotos(draftKey: string, photos: LocalPhoto[]): Promise<void> {
    const addedPhotos = await Promise.all(
      photos.map(async (photo) => {
        const id = randomUUID();
        return { ...photo, id, draftKey, uri: await this.copies.saveCopy(id, photo.uri) };
      }),
    );
    if (addedPhotos.length > 0) await this.savePhotos([...this.photos.get(), ...addedPhotos]);
  }

  async removePhotos(photos: DraftPhoto[]): Promise<void> {
    await this.savePhotos(this.photos.get().filter((photo) => !photos.includes(photo)));
    await Promise.all(photos.map(({ id }) => this.copies.deleteCopy(id).catch(console.warn)));
  }

  async deleteAllCopies(): Promise<void> {
    await this.copies.deleteCopiesExcept([]);
  }

  /** If the write fails, the photos can still be sent until the app ends. */
  private savePhotos(photos: DraftPhoto[]): Promise<void> {
    this.photos.set(photos);
    const storedPhotos = photos.map(({ uri: _uri, ...photo }): StoredPhoto => photo);
    return this.storage
      .setItem(STORAGE_KEY, serializeRecord(FORMAT_VERSION, storedPhotos))
      .catch(console.warn);
  }
}
