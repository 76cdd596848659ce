import type { StorageService } from '../../src/services/StorageService';

export class FakeStorage implements StorageService {
  readonly items = new Map<string, string>();
  isFull = false;

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.isFull) {
      throw new Error(`No space left for key ${key}`);
    }
    this.items.set(key, value);
  }
}
