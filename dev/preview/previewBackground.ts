import type { BackgroundService } from '../../src/services/BackgroundService';

/** A browser has no foreground service, so this only lets the preview show Android's screens. */
export const previewBackground: BackgroundService = {
  startExecution: () => Promise.resolve(),
  stopExecution: () => Promise.resolve(),
  isBatteryRestricted: () => Promise.resolve(false),
  openBatterySettings: () => {
    console.info('openBatterySettings has no effect in the preview');
    return Promise.resolve();
  },
};
