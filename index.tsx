import { registerRootComponent } from 'expo';

import { createApp } from './src/createApp';
import { nativeDevice } from './src/native/nativeDevice';
import { nativeDiscovery } from './src/native/nativeDiscovery';
import { nativeHttp } from './src/native/nativeHttp';
import { nativeStorage } from './src/native/nativeStorage';
import type { Services } from './src/services/Services';

const services: Services = {
  device: nativeDevice,
  discovery: nativeDiscovery,
  http: nativeHttp,
  storage: nativeStorage,
};

registerRootComponent(createApp(services));
