import type { KeyValueStorage, Unsubscribe } from '../../types/dependencies';
import { parseRecord, serializeRecord } from '../../utils/versionedRecord';

const KEY_PREFIX = 'draft/';
const FORMAT_VERSION = 1;

/** Unsent input that survives a restart. Values are JSON, and reads are synchronous. */
export class DraftStore {
  private readonly drafts = new Map<string, unknown>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: KeyValueStorage) {}

  async restore(): Promise<void> {
    for (const storageKey of await this.storage.getAllKeys()) {
      if (!storageKey.startsWith(KEY_PREFIX)) continue;
      const text = await this.storage.getItem(storageKey);
      this.drafts.set(storageKey.slice(KEY_PREFIX.length), parseRecord(FORMAT_VERSION, text));
    }
  }

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  get<Draft>(key: string): Draft | undefined {
    return this.drafts.get(key) as Draft | undefined;
  }

  set(key: string, draft: unknown): void {
    this.drafts.set(key, draft);
    this.listeners.forEach((listener) => listener());
    this.storage
      .setItem(KEY_PREFIX + key, serializeRecord(FORMAT_VERSION, draft))
      .catch(console.warn);
  }

  remove(key: string): void {
    this.drafts.delete(key);
    this.listeners.forEach((listener) => listener());
    this.storage.removeItem(KEY_PREFIX + key).catch(console.warn);
  }
}
