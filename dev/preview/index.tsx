import { registerRootComponent } from 'expo';

import { createApp } from '../../src/createApp';
import type { Services } from '../../src/services/Services';
import { standardTimers } from '../../src/services/standardTimers';
import { addPreviewStyles } from './addPreviewStyles';
import { previewBackground } from './previewBackground';
import { previewDevice } from './previewDevice';
import { previewDiscovery } from './previewDiscovery';
import { previewFileExport } from './previewFileExport';
import { previewNotifications } from './previewNotifications';
import { previewRinger } from './previewRinger';
import { previewStorage } from './previewStorage';

const services: Services = {
  background: previewBackground,
  device: previewDevice,
  discovery: previewDiscovery,
  fileExport: previewFileExport,
  http: { fetch: (url, options) => fetch(url, options) },
  notifications: previewNotifications,
  ringer: previewRinger,
  storage: previewStorage,
  timers: standardTimers,
};

addPreviewStyles();
registerRootComponent(createApp(services));
