import { registerRootComponent } from 'expo';

import { createApp } from '../../src/createApp';
import type { Services } from '../../src/services/Services';
import { previewDevice } from './previewDevice';
import { previewDiscovery } from './previewDiscovery';
import { previewStorage } from './previewStorage';

const services: Services = {
  device: previewDevice,
  discovery: previewDiscovery,
  http: { fetch: (url, options) => fetch(url, options) },
  storage: previewStorage,
};

registerRootComponent(createApp(services));
