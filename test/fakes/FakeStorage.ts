import type { StorageService } from '../../src/services/StorageService';

export class FakeStorage implements StorageService {
  readonly items = new Map<string, string>();
  isFull = false;

  addEntries(entriesByKey: Record<string, object>) {
    Object.entries(entriesByKey).forEach(([key, entry]) =>
      this.items.set(key, JSON.stringify(entry)),
    );
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }

  async setItem(key: string, value: string) {
    if (this.isFull) {
      throw new Error(`No space left for key ${key}`);
    }
    this.items.set(key, value);
  }
}
