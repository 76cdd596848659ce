import { makeAutoObservable, runInAction } from 'mobx';
import { mixed, number, object, type Schema } from 'yup';

import type { StorageService } from '../services/StorageService';

const FORMAT_VERSION = 1;

const envelopeSchema = object({
  formatVersion: number().required().oneOf([FORMAT_VERSION]),
  value: mixed().required(),
}).required();

/** Versioned, validated entries on the phone. Each has its own key, so a corrupt one loses no other. */
export class StorageStore {
  /** The values whose last write failed, by key. */
  private readonly unsavedValues = new Map<string, object | null>();

  constructor(private readonly storage: StorageService) {
    makeAutoObservable<this, 'storage'>(this, { storage: false });
  }

  get hasUnsavedEntries(): boolean {
    return this.unsavedValues.size > 0;
  }

  /** Returns null for an entry that is missing or unreadable; the latter stays in storage. */
  async readEntry<Value>(key: string, schema: Schema<Value>): Promise<Value | null> {
    try {
      const text = await this.storage.getItem(key);
      if (text === null) {
        return null;
      }
      const envelope = envelopeSchema.validateSync(JSON.parse(text), { strict: true });
      return schema.validateSync(envelope.value, { strict: true });
    } catch {
      return null;
    }
  }

  async readEntries<Value>(keyPrefix: string, schema: Schema<Value>): Promise<Value[]> {
    const allKeys = await this.storage.getAllKeys().catch(() => []);
    const keys = allKeys.filter((key) => key.startsWith(keyPrefix));
    const values = await Promise.all(keys.map((key) => this.readEntry(key, schema)));
    return values.filter((value) => value !== null);
  }

  /** A null `value` removes the entry. Never rejects; a failure sets `hasUnsavedEntries`. */
  async writeEntry(key: string, value: object | null): Promise<void> {
    try {
      await (value === null
        ? this.storage.removeItem(key)
        : this.storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value })));
      runInAction(() => this.unsavedValues.delete(key));
    } catch {
      runInAction(() => this.unsavedValues.set(key, value));
    }
  }

  async retryWrites(): Promise<void> {
    await Promise.all([...this.unsavedValues].map(([key, value]) => this.writeEntry(key, value)));
  }
}
