/** `inactive` is iOS only: the app is visible behind a system prompt or the app switcher. */
export type AppState = 'active' | 'inactive' | 'background';

export interface DeviceService {
  getAppState: () => AppState;
  /** Returns a function that removes `listener`. */
  addAppStateListener: (listener: (appState: AppState) => void) => () => void;
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  /** Keeps the screen on until the returned function is called. Calls can overlap. */
  keepScreenOn: () => () => void;
  announceToScreenReader: (text: string) => void;
  /** The decimal sign of the phone's region. */
  getDecimalSeparator: () => string | null;
  createUuid: () => string;
}
