import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import {
  AccessibilityInfo,
  AppState as NativeAppState,
  type AppStateStatus,
  Linking,
} from 'react-native';

import type { AppState, DeviceService } from '../services/DeviceService';
import { keepScreenOn } from './keepScreenOn';

/** iOS can also report `unknown` and `extension`; both count as `inactive`. */
function convertAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const nativeDevice: DeviceService = {
  getAppState: () => convertAppState(NativeAppState.currentState),
  addAppStateListener: (listener) => {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      listener(convertAppState(status)),
    );
    return () => subscription.remove();
  },
  openAppSettings: () => Linking.openSettings(),
  keepScreenOn,
  announceToScreenReader: (text) => AccessibilityInfo.announceForAccessibility(text),
  getDecimalSeparator: () => getLocales()[0].decimalSeparator,
  createUuid: randomUUID,
};
