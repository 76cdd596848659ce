import { makeAutoObservable, observableShallow, runInAction } from 'mobx';
import * as v from 'valibot';

import type { StorageService } from '../../services/StorageService';

const FORMAT_VERSION = 1;

const envelopeSchema = v.object({ formatVersion: v.literal(FORMAT_VERSION), value: v.unknown() });

/** Versioned, validated entries on the phone. Each has its own key, so a corrupt one loses no other. */
export class StorageStore {
  /** Holds the last write or removal of a key only if it failed. */
  private readonly failedWritesByKey = new Map<string, () => Promise<void>>();

  constructor(private readonly storage: StorageService) {
    makeAutoObservable<this, 'storage' | 'failedWritesByKey'>(this, {
      storage: false,
      failedWritesByKey: observableShallow,
    });
  }

  get hasUnsavedEntries(): boolean {
    return this.failedWritesByKey.size > 0;
  }

  /** Returns null for an entry that is missing or unreadable; the latter stays in storage. */
  async readEntry<Value>(
    key: string,
    schema: v.GenericSchema<unknown, Value>,
  ): Promise<Value | null> {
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

  async readEntries<Value>(
    keyPrefix: string,
    schema: v.GenericSchema<unknown, Value>,
  ): Promise<Value[]> {
    const allKeys = await this.storage.getAllKeys().catch(() => []);
    const keys = allKeys.filter((key) => key.startsWith(keyPrefix));
    const values = await Promise.all(keys.map((key) => this.readEntry(key, schema)));
    return values.filter((value) => value !== null);
  }

  /** Never rejects; a failure sets `hasUnsavedEntries`. */
  async writeEntry(key: string, value: object): Promise<void> {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
    await this.runWrite(key, () => this.storage.setItem(key, text));
  }

  /** Never rejects; a failure sets `hasUnsavedEntries`. */
  async removeEntry(key: string): Promise<void> {
    await this.runWrite(key, () => this.storage.removeItem(key));
  }

  async retryWrites(): Promise<void> {
    await Promise.all([...this.failedWritesByKey].map(([key, write]) => this.runWrite(key, write)));
  }

  private async runWrite(key: string, write: () => Promise<void>): Promise<void> {
    try {
      await write();
      runInAction(() => this.failedWritesByKey.delete(key));
    } catch {
      runInAction(() => this.failedWritesByKey.set(key, write));
    }
  }
}
