import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useAppStores } from '../storeContexts';

/**
 * Scans while the screen is visible, including the saved addresses of `controllerId`. Returns a
 * function that restarts the scan. The calling component must be an observer.
 */
export function useScan(controllerId: string | null): () => void {
  const { deviceStore, discoveryStore, savedControllerStore } = useAppStores();
  const [restartCount, setRestartCount] = useState(0);
  // The iOS permission prompt makes the app inactive, so closing it also starts a new scan.
  const isVisible = useIsFocused() && deviceStore.appState === 'active';

  useEffect(() => {
    const knownAddresses =
      controllerId === null ? [] : savedControllerStore.listAddresses(controllerId);
    return isVisible ? discoveryStore.startScan(knownAddresses) : undefined;
  }, [controllerId, discoveryStore, isVisible, restartCount, savedControllerStore]);

  return useCallback(() => setRestartCount((count) => count + 1), []);
}
