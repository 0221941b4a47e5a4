import type { KeyValueStorage } from '../../types/dependencies';

/** The part of the device's storage that belongs to one user. */
export class AccountStorage implements KeyValueStorage {
  private readonly prefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `account/${userId}/`;
  }

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(this.prefix + key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!this.isClosed) await this.storage.setItem(this.prefix + key, value);
  }

  removeItem(key: string): Promise<void> {
    return this.storage.removeItem(this.prefix + key);
  }

  async getAllKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** Removes every item and ignores later writes, such as those of a request still in flight. */
  async erase(): Promise<void> {
    this.isClosed = true;
    const keys = await this.getAllKeys();
    await Promise.all(keys.map((key) => this.removeItem(key)));
  }
}
