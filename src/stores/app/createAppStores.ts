import { reaction } from 'mobx';

import type { Services } from '../../services/Services';
import { WriteStore } from '../writes/WriteStore';
import { AuthenticationStore } from './AuthenticationStore';
import { BackgroundStore } from './BackgroundStore';
import { DeviceStore } from './DeviceStore';
import { DiscoveryStore } from './DiscoveryStore';
import { MonotonicClock } from './MonotonicClock';
import { NotificationStore } from './NotificationStore';
import { PreferenceStore } from './PreferenceStore';
import { RingerStore } from './RingerStore';
import { SavedControllerStore } from './SavedControllerStore';
import { StorageStore } from './StorageStore';

/** The stores that live as long as the app. */
export interface AppStores {
  backgroundStore: BackgroundStore;
  deviceStore: DeviceStore;
  discoveryStore: DiscoveryStore;
  monotonicClock: MonotonicClock;
  notificationStore: NotificationStore;
  preferenceStore: PreferenceStore;
  ringerStore: RingerStore;
  savedControllerStore: SavedControllerStore;
  authenticationStore: AuthenticationStore;
  storageStore: StorageStore;
  writeStore: WriteStore;
}

/** Resolves once the data stored on the phone is loaded. */
export async function createAppStores(services: Services): Promise<AppStores> {
  const storageStore = new StorageStore(services.storage);
  const savedControllerStore = new SavedControllerStore(storageStore);
  const stores = {
    backgroundStore: new BackgroundStore(services.background),
    deviceStore: new DeviceStore(services.device),
    discoveryStore: new DiscoveryStore(services, savedControllerStore),
    monotonicClock: new MonotonicClock(services.device),
    notificationStore: new NotificationStore(services.notifications),
    preferenceStore: new PreferenceStore(storageStore),
    ringerStore: new RingerStore(services.ringer),
    savedControllerStore,
    storageStore,
    writeStore: new WriteStore(),
  };

  // The user changes these in the system settings, outside the app.
  reaction(
    () => stores.deviceStore.appState,
    () => {
      void stores.notificationStore.refreshPermission();
      void stores.backgroundStore.refreshBatteryRestriction();
    },
    { fireImmediately: true },
  );

  await Promise.all([
    savedControllerStore.loadControllers(),
    stores.preferenceStore.loadPreferences(),
  ]);
  return {
    ...stores,
    authenticationStore: new AuthenticationStore({ ...stores, services }),
  };
}
