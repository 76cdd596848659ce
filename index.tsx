import { registerRootComponent } from 'expo';

import { createApp } from './src/createApp';
import { deleteExpiredExports } from './src/native/exportCache';
import { nativeBackground } from './src/native/nativeBackground';
import { nativeDevice } from './src/native/nativeDevice';
import { nativeDiscovery } from './src/native/nativeDiscovery';
import { nativeFileExport } from './src/native/nativeFileExport';
import { nativeHttp } from './src/native/nativeHttp';
import { NativeNotifications } from './src/native/NativeNotifications';
import { NativeRinger } from './src/native/NativeRinger';
import { nativeStorage } from './src/native/nativeStorage';
import { nativeTimers } from './src/native/nativeTimers';
import type { Services } from './src/services/Services';

const services: Services = {
  background: nativeBackground,
  device: nativeDevice,
  discovery: nativeDiscovery,
  fileExport: nativeFileExport,
  http: nativeHttp,
  notifications: new NativeNotifications(),
  ringer: new NativeRinger(nativeTimers),
  storage: nativeStorage,
  timers: nativeTimers,
};

registerRootComponent(createApp(services));
deleteExpiredExports();
