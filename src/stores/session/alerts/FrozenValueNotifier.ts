import type { Parameter } from '../../../domain/parameters/parameter';
import { formatLabels } from '../../../domain/parameters/parameterFormat';
import type { NotificationStore } from '../../app/NotificationStore';
import type { AlertSources } from './AlertSources';
import { WATCHDOG_TIMEOUT_MS } from './WatchdogNotifier';

const NOTIFICATION_ID = 'frozenValues';

/**
 * Reports values that froze while others stayed fresh. Letting the watchdog fire for them would
 * leave no notification for a later loss of the connection.
 */
export class FrozenValueNotifier {
  private notifiedLabels = '';

  constructor(
    private readonly sources: AlertSources,
    private readonly notificationStore: NotificationStore,
  ) {}

  updateNotifications(): void {
    const labels = formatLabels(this.listFrozenParameters());
    if (labels === this.notifiedLabels) {
      return;
    }
    this.notifiedLabels = labels;
    if (labels === '') {
      this.notificationStore.cancelNotification(NOTIFICATION_ID);
      return;
    }
    void this.notificationStore.showNotification({
      id: NOTIFICATION_ID,
      category: 'status',
      title: `${this.sources.controller.name}: no new values for ${labels}`,
      body: 'A value that is not updated cannot raise an alarm. Check the controller.',
    });
  }

  private listFrozenParameters(): Parameter[] {
    const { controllerClock, parameterStore } = this.sources;
    if (!parameterStore.isProcessActive || !parameterStore.hasFreshValue) {
      return [];
    }
    return parameterStore.parameters.filter(
      ({ updatedAt }) => controllerClock.timeMs - Date.parse(updatedAt) >= WATCHDOG_TIMEOUT_MS,
    );
  }
}
