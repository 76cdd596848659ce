import { formatClockTime } from '../../../domain/timeFormat';
import type { NotificationStore } from '../../app/NotificationStore';
import type { AlertSources } from './AlertSources';

export const EXPIRY_NOTIFICATION_ID = 'sessionExpiring';

/** Keeps the expiry warning scheduled, across renewals and changes of either clock. */
export class ExpiryNotifier {
  private scheduledExpiryMs: number | null = null;

  constructor(
    private readonly sources: AlertSources,
    private readonly notificationStore: NotificationStore,
  ) {}

  updateNotifications(): void {
    const { accountStore, controller } = this.sources;
    const { expiresAtMs, timeUntilExpiryWarningMs: delayMs } = accountStore;
    if (delayMs === null || expiresAtMs === this.scheduledExpiryMs) {
      return;
    }
    this.scheduledExpiryMs = expiresAtMs;
    this.notificationStore.scheduleNotification(
      {
        id: EXPIRY_NOTIFICATION_ID,
        category: 'status',
        title: `Your sign-in to ${controller.name} ends at ${formatClockTime(expiresAtMs)}`,
        body: 'This phone cannot alert you after that. Open the app to renew it.',
      },
      Math.max(0, delayMs),
    );
  }
}
