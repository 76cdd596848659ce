import type { AppState, DeviceService } from '../../src/services/DeviceService';

function getAppState(): AppState {
  return document.hidden ? 'background' : 'active';
}

export const previewDevice: DeviceService = {
  getAppState,
  addAppStateListener: (listener) => {
    const notifyListener = (): void => listener(getAppState());
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
  openAppSettings: () => {
    console.info('openAppSettings has no effect in the preview');
    return Promise.resolve();
  },
  keepScreenOn: () => {
    console.info('keepScreenOn has no effect in the preview');
    return () => undefined;
  },
  announceToScreenReader: (text) => console.info(`Screen reader announcement: ${text}`),
  getDecimalSeparator: () => (1.5).toLocaleString().charAt(1),
  createUuid: () => crypto.randomUUID(),
};
