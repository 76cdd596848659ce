import { makeAutoObservable, runInAction } from 'mobx';

import type { BackgroundService } from '../../services/BackgroundService';

/** Android's foreground service. On iOS `background` is null and the methods do nothing. */
export class BackgroundStore {
  /** Whether the last start failed. */
  hasFailure = false;
  isBatteryRestricted = false;

  constructor(private readonly background: BackgroundService | null) {
    makeAutoObservable<this, 'background'>(this, { background: false });
  }

  get isSupported(): boolean {
    return this.background !== null;
  }

  /** Can be repeated, which restarts a service that Android has stopped. */
  async startExecution(controllerName: string): Promise<void> {
    this.hasFailure = false;
    try {
      await this.background?.startExecution(
        `Monitoring ${controllerName}`,
        'This phone checks for alarms while it is connected.',
      );
    } catch {
      runInAction(() => {
        this.hasFailure = true;
      });
    }
  }

  async stopExecution(): Promise<void> {
    await this.background?.stopExecution();
  }

  async refreshBatteryRestriction(): Promise<void> {
    const isBatteryRestricted = await this.background?.isBatteryRestricted();
    runInAction(() => {
      this.isBatteryRestricted = isBatteryRestricted ?? false;
    });
  }

  async openBatterySettings(): Promise<void> {
    await this.background?.openBatterySettings();
  }
}
