import { makeAutoObservable, runInAction } from 'mobx';

import type { BackgroundService } from '../services/BackgroundService';

/** Android's foreground service. On iOS `background` is null and the methods do nothing. */
export class BackgroundStore {
  status: 'stopped' | 'running' | 'failed' = 'stopped';
  isBatteryRestricted = false;

  constructor(private readonly background: BackgroundService | null) {
    makeAutoObservable<this, 'background'>(this, { background: false });
  }

  get isSupported(): boolean {
    return this.background !== null;
  }

  async startExecution(controllerName: string): Promise<void> {
    if (this.background === null || this.status === 'running') {
      return;
    }
    this.status = 'running';
    try {
      await this.background.startExecution(
        `Signed in to ${controllerName}`,
        'This phone checks for alarms while it is connected.',
      );
    } catch {
      runInAction(() => {
        this.status = 'failed';
      });
    }
  }

  async stopExecution(): Promise<void> {
    this.status = 'stopped';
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
