import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import type { NotificationStore } from '../../app/NotificationStore';
import type { AlertSources } from './AlertSources';

export const WATCHDOG_TIMEOUT_MS = 3 * MINUTE_MS;

export const WATCHDOG_NOTIFICATION_ID = 'monitoringStopped';
const MIN_RESCHEDULE_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Keeps a notification scheduled ahead and postpones it while fresh values arrive. The phone fires
 * it when they stop for any reason, including one that also stops this code.
 */
export class WatchdogNotifier {
  /** Null while nothing is scheduled. */
  private lastSchedule: { monitoredAtMs: number; phoneTimeMs: number } | null = null;

  constructor(
    private readonly sources: AlertSources,
    private readonly notificationStore: NotificationStore,
  ) {}

  /** When both the values and the alarms had last been read, on the monotonic clock. */
  private get monitoredAtMs(): number {
    const { parameters, alarms } = this.sources.connectionStore.pollStates;
    return Math.min(parameters.succeededAtMs ?? 0, alarms.succeededAtMs ?? 0);
  }

  updateNotifications(): void {
    const { parameterStore, runStore } = this.sources;
    const isKnownToBeIdle = runStore.run !== undefined && !parameterStore.isProcessActive;
    if (isKnownToBeIdle) {
      this.cancelNotification();
    } else if (this.isRescheduleDue(parameterStore.hasFreshValue)) {
      this.scheduleNotification();
    }
  }

  private isRescheduleDue(hasFreshValue: boolean): boolean {
    if (this.lastSchedule === null) {
      return true;
    }
    const { monitoredAtMs, phoneTimeMs } = this.lastSchedule;
    // The phone schedules by its own clock, so a jump in either direction makes a reschedule due.
    return (
      hasFreshValue &&
      this.monitoredAtMs > monitoredAtMs &&
      Math.abs(Date.now() - phoneTimeMs) >= MIN_RESCHEDULE_INTERVAL_MS
    );
  }

  private scheduleNotification(): void {
    this.lastSchedule = { monitoredAtMs: this.monitoredAtMs, phoneTimeMs: Date.now() };
    this.notificationStore.scheduleNotification(
      {
        id: WATCHDOG_NOTIFICATION_ID,
        category: 'status',
        title: `${this.sources.controller.name} is no longer being monitored`,
        body: 'This phone is not receiving values, so it cannot alert you. Open the app to resume.',
      },
      WATCHDOG_TIMEOUT_MS,
    );
  }

  private cancelNotification(): void {
    if (this.lastSchedule !== null) {
      this.lastSchedule = null;
      this.notificationStore.cancelNotification(WATCHDOG_NOTIFICATION_ID);
    }
  }
}
