import type { KeyValueStorage } from '../../src/types/dependencies';

export class MemoryStorage implements KeyValueStorage {
  constructor(readonly items = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }
}
