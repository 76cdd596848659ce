import { makeAutoObservable } from 'mobx';

import type { AppState, DeviceService } from '../../services/DeviceService';

/** The phone's state, and the device features that screens use. */
export class DeviceStore {
  appState: AppState;

  constructor(private readonly device: DeviceService) {
    this.appState = device.getAppState();
    makeAutoObservable<this, 'device'>(this, { device: false });
    device.addAppStateListener((appState) => this.setAppState(appState));
  }

  get isForeground(): boolean {
    return this.appState !== 'background';
  }

  openAppSettings(): Promise<void> {
    return this.device.openAppSettings();
  }

  /** Keeps the screen on until the returned function is called. */
  keepScreenOn(): () => void {
    return this.device.keepScreenOn();
  }

  announceToScreenReader(text: string): void {
    this.device.announceToScreenReader(text);
  }

  private setAppState(appState: AppState): void {
    this.appState = appState;
  }
}
