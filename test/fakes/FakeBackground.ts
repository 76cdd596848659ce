import type { BackgroundService } from '../../src/services/BackgroundService';

export class FakeBackground implements BackgroundService {
  isRunning = false;
  hasBatteryRestriction = false;
  areBatterySettingsOpen = false;

  async startExecution() {
    this.isRunning = true;
  }

  async stopExecution() {
    this.isRunning = false;
  }

  async isBatteryRestricted() {
    return this.hasBatteryRestriction;
  }

  async openBatterySettings() {
    this.areBatterySettingsOpen = true;
  }
}
