import { groups } from 'd3-array';
import { makeAutoObservable, observableShallow } from 'mobx';
import * as v from 'valibot';

import { isSameAddress } from '../../domain/connection/address';
import { ADDRESS_SOURCES, type Controller } from '../../domain/connection/controller';
import { getEntryKey } from '../../domain/connection/controllerList';
import { nonEmptyStringSchema, timestampSchema } from '../../domain/schemas';
import { MINUTE_MS, toTimestamp } from '../../domain/time';
import {
  CONTROLLER_KEY_PREFIXES,
  LAST_VIEW_KEY_PREFIX,
  PENDING_SETUP_KEY_PREFIX,
  TREND_SELECTION_KEY_PREFIX,
} from './storageKeys';
import type { StorageStore } from './StorageStore';

const controllerSchema: v.GenericSchema<Omit<Controller, 'addressSource'>> = v.object({
  id: nonEmptyStringSchema,
  name: nonEmptyStringSchema,
  scheme: v.picklist(['http', 'https']),
  host: nonEmptyStringSchema,
  port: v.pipe(v.number(), v.integer()),
  firmwareVersion: nonEmptyStringSchema,
  advancedLicensed: v.boolean(),
  lastSeenAt: timestampSchema,
  savedByUser: v.boolean(),
});

/** Keeps a typed and a discovered address per controller, because each works on another network. */
export class SavedControllerStore {
  private readonly controllersByKey = new Map<string, Controller>();

  constructor(private readonly storageStore: StorageStore) {
    makeAutoObservable<this, 'controllersByKey'>(this, { controllersByKey: observableShallow });
  }

  /** One entry per controller and address, by name and then with the last seen first. */
  get controllers(): Controller[] {
    const sortedControllers = [...this.controllersByKey.values()].sort(
      (first, second) =>
        first.name.localeCompare(second.name) ||
        Date.parse(second.lastSeenAt) - Date.parse(first.lastSeenAt),
    );
    return groups(sortedControllers, getEntryKey).flatMap(([, entries]) => entries.slice(0, 1));
  }

  listAddresses(controllerId: string): Controller[] {
    return this.controllers.filter(({ id }) => id === controllerId);
  }

  async loadControllers(): Promise<void> {
    for (const addressSource of ADDRESS_SOURCES) {
      const entries = await this.storageStore.readEntries(
        CONTROLLER_KEY_PREFIXES[addressSource],
        controllerSchema,
      );
      entries.forEach((entry) => this.addController({ ...entry, addressSource }));
    }
  }

  saveController({ addressSource, ...fields }: Controller): void {
    const entry = { ...fields, savedByUser: true };
    // Typing the discovered address must not replace another typed one.
    const discovered = this.controllersByKey.get(
      getStorageKey({ id: entry.id, addressSource: 'discovered' }),
    );
    const controller = {
      ...entry,
      addressSource:
        discovered && isSameAddress(discovered, entry) ? discovered.addressSource : addressSource,
    };
    this.addController(controller);
    void this.storageStore.writeEntry(getStorageKey(controller), entry);
  }

  /** Removes `controller`'s address and, with its last address, everything stored for it. */
  removeController(controller: Controller): void {
    for (const [key, savedController] of this.controllersByKey) {
      if (getEntryKey(savedController) === getEntryKey(controller)) {
        this.controllersByKey.delete(key);
        void this.storageStore.removeEntry(key);
      }
    }
    if (!this.isSaved(controller.id)) {
      for (const keyPrefix of [
        TREND_SELECTION_KEY_PREFIX,
        LAST_VIEW_KEY_PREFIX,
        PENDING_SETUP_KEY_PREFIX,
      ]) {
        void this.storageStore.removeEntry(keyPrefix + controller.id);
      }
    }
  }

  isSaved(id: string): boolean {
    return ADDRESS_SOURCES.some((addressSource) =>
      this.controllersByKey.has(getStorageKey({ id, addressSource })),
    );
  }

  /** Has no effect unless the controller is saved. */
  updateController(controller: Controller): void {
    if (this.isSaved(controller.id)) {
      this.saveController(controller);
    }
  }

  /** Updates the time of an address that is still saved, at most once a minute. */
  markSeen(controller: Controller): void {
    const saved = this.controllersByKey.get(getStorageKey(controller));
    if (
      saved &&
      isSameAddress(saved, controller) &&
      Math.abs(Date.now() - Date.parse(saved.lastSeenAt)) >= MINUTE_MS
    ) {
      this.saveController({ ...saved, lastSeenAt: toTimestamp(Date.now()) });
    }
  }

  private addController(controller: Controller): void {
    this.controllersByKey.set(getStorageKey(controller), controller);
  }
}

function getStorageKey({ id, addressSource }: Pick<Controller, 'id' | 'addressSource'>): string {
  return CONTROLLER_KEY_PREFIXES[addressSource] + id;
}
