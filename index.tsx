import { registerRootComponent } from 'expo';

import { createApp } from './src/createApp';
import { deleteExpiredExports } from './src/native/exportCache';
import { nativeBackground } from './src/native/nativeBackground';
import { nativeDevice } from './src/native/nativeDevice';
import { nativeDiscovery } from './src/native/nativeDiscovery';
import { nativeFileExport } from './src/native/nativeFileExport';
import { nativeHttp } from './src/native/nativeHttp';
import { NativeNotifications } from './src/native/NativeNotifications';
import { nativeStorage } from './src/native/nativeStorage';
import type { Services } from './src/services/Services';
import { standardTimers } from './src/services/standardTimers';

const services: Services = {
  background: nativeBackground,
  device: nativeDevice,
  discovery: nativeDiscovery,
  fileExport: nativeFileExport,
  http: nativeHttp,
  notifications: new NativeNotifications(),
  storage: nativeStorage,
  timers: standardTimers,
};

registerRootComponent(createApp(services));
deleteExpiredExports();
