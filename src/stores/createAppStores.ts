import type { Services } from '../services/Services';
import { DeviceStore } from './DeviceStore';
import { DiscoveryStore } from './DiscoveryStore';
import { SavedControllerStore } from './SavedControllerStore';
import { SessionStore } from './SessionStore';
import { StorageStore } from './StorageStore';

/** The stores that live as long as the app. */
export interface AppStores {
  deviceStore: DeviceStore;
  discoveryStore: DiscoveryStore;
  savedControllerStore: SavedControllerStore;
  sessionStore: SessionStore;
  storageStore: StorageStore;
}

/** Resolves once the data stored on the phone is loaded. */
export async function createAppStores(services: Services): Promise<AppStores> {
  const deviceStore = new DeviceStore(services.device);
  const storageStore = new StorageStore(services.storage);
  const savedControllerStore = new SavedControllerStore(storageStore);
  await savedControllerStore.loadControllers();
  return {
    deviceStore,
    discoveryStore: new DiscoveryStore(services, savedControllerStore),
    savedControllerStore,
    sessionStore: new SessionStore({ services, deviceStore }, savedControllerStore),
    storageStore,
  };
}
