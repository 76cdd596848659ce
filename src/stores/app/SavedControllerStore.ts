import { makeAutoObservable, observableShallow, runInAction } from 'mobx';
import * as v from 'valibot';

import type { Controller } from '../../domain/connection/controller';
import { nonEmptyStringSchema, timestampSchema } from '../../domain/schemas';
import { CONTROLLER_KEY_PREFIX, TREND_SELECTION_KEY_PREFIX } from './storageKeys';
import type { StorageStore } from './StorageStore';

const controllerSchema: v.GenericSchema<Controller> = v.object({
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

export class SavedControllerStore {
  private readonly controllersById = new Map<string, Controller>();

  constructor(private readonly storageStore: StorageStore) {
    makeAutoObservable<this, 'controllersById'>(this, { controllersById: observableShallow });
  }

  get controllers(): Controller[] {
    return [...this.controllersById.values()].sort((first, second) =>
      first.name.localeCompare(second.name),
    );
  }

  async loadControllers(): Promise<void> {
    const controllers = await this.storageStore.readEntries(
      CONTROLLER_KEY_PREFIX,
      controllerSchema,
    );
    runInAction(() => {
      controllers.forEach((controller) => this.controllersById.set(controller.id, controller));
    });
  }

  saveController(controller: Controller): void {
    const savedController = { ...controller, savedByUser: true };
    this.controllersById.set(controller.id, savedController);
    void this.storageStore.writeEntry(CONTROLLER_KEY_PREFIX + controller.id, savedController);
  }

  removeController(controllerId: string): void {
    this.controllersById.delete(controllerId);
    for (const keyPrefix of [CONTROLLER_KEY_PREFIX, TREND_SELECTION_KEY_PREFIX]) {
      void this.storageStore.removeEntry(keyPrefix + controllerId);
    }
  }

  /** A saved HTTPS address is kept: it is how the user reaches the controller from elsewhere. */
  updateFromDiscovery(controller: Controller): void {
    if (this.controllersById.get(controller.id)?.scheme === 'http') {
      this.saveController(controller);
    }
  }
}
