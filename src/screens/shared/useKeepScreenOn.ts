import { useEffect } from 'react';

import { useAppStores } from './storeContexts';

export function useKeepScreenOn(isEnabled: boolean): void {
  const { deviceStore } = useAppStores();
  useEffect(() => (isEnabled ? deviceStore.keepScreenOn() : undefined), [deviceStore, isEnabled]);
}
