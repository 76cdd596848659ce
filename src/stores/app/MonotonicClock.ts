import { SECOND_MS } from '../../domain/time';
import type { DeviceService } from '../../services/DeviceService';

/**
 * Measures durations on the phone. `Date.now()` jumps when the clock is set, and
 * `performance.now()` stops while the phone sleeps, so neither is enough alone.
 */
export class MonotonicClock {
  private sleepMs = 0;
  private lastUptimeMs = performance.now();
  private lastPhoneTimeMs = Date.now();
  private canSleep: boolean;

  constructor(device: DeviceService) {
    this.canSleep = device.getAppState() !== 'active';
    device.addAppStateListener((appState) => {
      this.readSystemClocks();
      this.canSleep = appState !== 'active';
    });
  }

  /** Never decreases. Setting the clock forward while the app is not active counts as sleep. */
  readonly getTimeMs = (): number => {
    this.readSystemClocks();
    return Math.round(this.lastUptimeMs + this.sleepMs);
  };

  private readSystemClocks(): void {
    const uptimeMs = performance.now();
    const phoneTimeMs = Date.now();
    const missedMs = phoneTimeMs - this.lastPhoneTimeMs - (uptimeMs - this.lastUptimeMs);
    // A smaller difference is rounding, which would add up.
    if (this.canSleep && missedMs >= SECOND_MS) {
      this.sleepMs += missedMs;
    }
    this.lastUptimeMs = uptimeMs;
    this.lastPhoneTimeMs = phoneTimeMs;
  }
}
