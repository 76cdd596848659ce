import type { ComponentType } from 'react';

import { App } from './App';
import type { Services } from './services/Services';
import { createAppStores } from './stores/app/createAppStores';

/**
 * Returns the root component. The stores are created outside React, because Android remounts the
 * root whenever it recreates the activity, and the session must continue.
 */
export function createApp(services: Services): ComponentType {
  const storesPromise = createAppStores(services);
  return function Root() {
    return <App storesPromise={storesPromise} />;
  };
}
