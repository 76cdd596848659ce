import { makeAutoObservable, runInAction } from 'mobx';
import * as v from 'valibot';

import type { StorageService } from '../services/StorageService';

const FORMAT_VERSION = 1;

const envelopeSchema = v.object({ formatVersion: v.literal(FORMAT_VERSION), value: v.unknown() });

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
  async readEntry<Value>(key: string, schema: v.GenericSchema<Value>): Promise<Value | null> {
    try {
      const text = await this.storage.getItem(key);
      if (text === null) {
        return null;
      }
      return v.parse(schema, v.parse(envelopeSchema, JSON.parse(text)).value);
    } catch {
      return null;
    }
  }

  async readEntries<Value>(keyPrefix: string, schema: v.GenericSchema<Value>): Promise<Value[]> {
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
