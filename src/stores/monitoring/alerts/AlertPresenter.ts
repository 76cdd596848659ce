import { compareStructural } from 'mobx';

import type { LocalNotification } from '../../../services/NotificationService';
import type { NotificationStore } from '../../app/NotificationStore';
import type { Alert } from './Alert';

interface PresentedAlert {
  notification: LocalNotification;
  chimeCount: number;
  isScheduled: boolean;
}

/** Makes the phone's notifications match a list of alerts. */
export class AlertPresenter {
  private readonly presentedAlertsById = new Map<string, PresentedAlert>();

  constructor(
    private readonly controllerId: string,
    private readonly notificationStore: NotificationStore,
  ) {}

  presentAlerts(alerts: readonly Alert[], isOnCall: boolean): void {
    alerts.forEach((alert) => this.presentAlert(alert, isOnCall));
    for (const id of this.presentedAlertsById.keys()) {
      if (!alerts.some((alert) => alert.id === id)) {
        this.presentedAlertsById.delete(id);
        this.notificationStore.cancelNotification(id);
      }
    }
  }

  /** Also removes those of an earlier process. */
  removeAllNotifications(): void {
    this.presentedAlertsById.clear();
    this.notificationStore.cancelAllNotifications();
  }

  private presentAlert(
    { chimeCount, isUrgent, delayMs, ...content }: Alert,
    isOnCall: boolean,
  ): void {
    const isScheduled = delayMs !== undefined;
    const canSilence = isUrgent && isOnCall;
    const notification = {
      ...content,
      controllerId: this.controllerId,
      canSilence,
      isRinging: canSilence && isScheduled,
    };
    const presented = { notification, chimeCount, isScheduled };
    const previous = this.presentedAlertsById.get(content.id);
    if (compareStructural(presented, previous)) {
      return;
    }
    this.presentedAlertsById.set(content.id, presented);
    if (isScheduled) {
      this.notificationStore.scheduleNotification(notification, delayMs);
    } else {
      const soundedCount = previous && !previous.isScheduled ? previous.chimeCount : 0;
      this.notificationStore.showNotification(notification, {
        isSilent: chimeCount === soundedCount,
      });
    }
  }
}
