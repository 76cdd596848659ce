import { formatClockTime } from '../../../domain/timeFormat';
import type { Alert, AlertRule } from './Alert';
import type { MonitoredState } from './MonitoredState';

/** Warns before a session expires, but only if alerts end with it. */
export class ExpiryRule implements AlertRule {
  constructor(private readonly state: MonitoredState) {}

  evaluateAlerts(): Alert[] {
    const { accountStore, controller } = this.state;
    const { alertsEndAtMs, endReason, timeUntilExpiryWarningMs } = accountStore;
    if (alertsEndAtMs === null || endReason !== null || timeUntilExpiryWarningMs === null) {
      return [];
    }
    // A renewal or a change of either clock changes the title, which reschedules the notification.
    return [
      {
        id: 'sessionExpiring',
        category: 'status',
        title: `Your sign-in to ${controller.name} ends at ${formatClockTime(alertsEndAtMs)}`,
        body: 'This phone cannot alert you after that. Open the app to renew it.',
        chimeCount: 1,
        isUrgent: false,
        delayMs: Math.max(0, timeUntilExpiryWarningMs),
      },
    ];
  }
}
