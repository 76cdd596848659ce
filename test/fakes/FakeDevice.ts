import type { AppState, DeviceService } from '../../src/services/DeviceService';

export class FakeDevice implements DeviceService {
  readonly announcements: string[] = [];
  areAppSettingsOpen = false;
  decimalSeparator = '.';
  private keepScreenOnCount = 0;
  private appState: AppState = 'active';
  private readonly listeners = new Set<(appState: AppState) => void>();

  getAppState() {
    return this.appState;
  }

  setAppState(appState: AppState) {
    this.appState = appState;
    this.listeners.forEach((listener) => listener(appState));
  }

  addAppStateListener(listener: (appState: AppState) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openAppSettings() {
    this.areAppSettingsOpen = true;
  }

  get isScreenKeptOn() {
    return this.keepScreenOnCount > 0;
  }

  keepScreenOn() {
    this.keepScreenOnCount += 1;
    return () => {
      this.keepScreenOnCount -= 1;
    };
  }

  announceToScreenReader(text: string) {
    this.announcements.push(text);
  }

  getDecimalSeparator() {
    return this.decimalSeparator;
  }

  createUuid() {
    return crypto.randomUUID();
  }
}
