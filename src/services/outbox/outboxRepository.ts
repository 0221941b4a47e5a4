import type { KeyValueStorage, LocalPhoto, PhotoGateway } from '../../types/dependencies';
import type { OutboxEntry } from '../../types/outbox';
import { parseRecord, serializeRecord } from '../../utils/versionedRecord';
import { PhotoCopies } from '../session/photoCopies';

const KEY_PREFIX = 'outbox/';
const FORMAT_VERSION = 1;

/** Version 1 of the stored format. Every later release must still read it. */
interface StoredEntry extends Pick<
  OutboxEntry,
  'id' | 'kind' | 'queueKey' | 'sequence' | 'payload' | 'createdAt'
> {
  photoSize?: Pick<LocalPhoto, 'width' | 'height'>;
  /** Present once the server has refused the entry. */
  refusal?: OutboxEntry['error'];
}

/**
 * Stores each entry under its own key, with its photo in a file. The photo is written first and
 * deleted last, so an interruption can leave only an orphaned photo, which `loadEntries` deletes.
 */
export class OutboxRepository {
  private readonly copies: PhotoCopies;

  constructor(
    private readonly storage: KeyValueStorage,
    photos: PhotoGateway,
    userId: string,
  ) {
    this.copies = new PhotoCopies(photos, `${userId}_`);
  }

  /** Returns the entries in order. A record of an unknown version is skipped, and kept. */
  async loadEntries(): Promise<OutboxEntry[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const texts = await Promise.all(keys.map((key) => this.storage.getItem(key)));
    const photoUris = await this.copies.deleteCopiesExcept(
      keys.map((key) => key.slice(KEY_PREFIX.length)),
    );

    return texts
      .flatMap((text) => parseRecord<StoredEntry>(FORMAT_VERSION, text) ?? [])
      .sort((first, second) => first.sequence - second.sequence)
      .map(({ photoSize, refusal, ...fields }) => {
        const uri = photoUris.get(fields.id);
        return {
          ...fields,
          photo: photoSize && uri ? { ...photoSize, uri } : undefined,
          status: refusal ? 'failed' : 'pending',
          error: refusal,
          failureCount: 0,
        };
      });
  }

  /** Stores a new entry, and returns it with its own copy of the photo. */
  async insertEntry<Entry extends OutboxEntry>(entry: Entry): Promise<Entry> {
    const photo = entry.photo && {
      ...entry.photo,
      uri: await this.copies.saveCopy(entry.id, entry.photo.uri),
    };
    await this.saveEntry(entry);
    return { ...entry, photo };
  }

  saveEntry(entry: OutboxEntry): Promise<void> {
    const { id, kind, queueKey, sequence, payload, createdAt, photo } = entry;
    const record: StoredEntry = {
      id,
      kind,
      queueKey,
      sequence,
      payload,
      createdAt,
      photoSize: photo && { width: photo.width, height: photo.height },
      refusal: entry.status === 'failed' ? entry.error : undefined,
    };
    return this.storage.setItem(KEY_PREFIX + id, serializeRecord(FORMAT_VERSION, record));
  }

  async deleteEntry({ id, photo }: OutboxEntry): Promise<void> {
    await this.storage.removeItem(KEY_PREFIX + id);
    if (photo) await this.copies.deleteCopy(id);
  }

  async deleteAllCopies(): Promise<void> {
    await this.copies.deleteCopiesExcept([]);
  }
}
