import { MINUTE_MS } from '../../domain/time';
import { formatClockTime } from '../../domain/timeFormat';
import type { NotificationStore } from '../NotificationStore';
import type { AlertSources } from './AlertSources';

export const EXPIRY_NOTIFICATION_ID = 'sessionExpiring';

const MAX_SCHEDULE_DRIFT_MS = MINUTE_MS;

/** Keeps the expiry warning scheduled, across renewals and changes of either clock. */
export class ExpiryNotifier {
  /** `dueAtMs` is on the phone's clock. */
  private schedule: { expiresAtMs: number; dueAtMs: number } | null = null;

  constructor(
    private readonly sources: AlertSources,
    private readonly notificationStore: NotificationStore,
  ) {}

  updateNotifications(): void {
    const { accountStore, controller } = this.sources;
    const { expiresAtMs, timeUntilExpiryWarningMs: delayMs } = accountStore;
    if (delayMs === null || delayMs <= 0) {
      return;
    }
    const dueAtMs = Date.now() + delayMs;
    if (
      this.schedule?.expiresAtMs === expiresAtMs &&
      Math.abs(this.schedule.dueAtMs - dueAtMs) <= MAX_SCHEDULE_DRIFT_MS
    ) {
      return;
    }
    this.schedule = { expiresAtMs, dueAtMs };
    this.notificationStore.scheduleNotification(
      {
        id: EXPIRY_NOTIFICATION_ID,
        category: 'status',
        title: `Your sign-in to ${controller.name} ends at ${formatClockTime(expiresAtMs)}`,
        body: 'This phone cannot alert you after that. Open the app to renew it.',
      },
      delayMs,
    );
  }
}
