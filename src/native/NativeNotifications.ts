import { Platform } from 'react-native';
import notifee, { AlarmType, type Event, EventType, TriggerType } from 'react-native-notify-kit';

import type { LocalNotification, NotificationService } from '../services/NotificationService';
import { convertNotification } from './convertNotification';
import { createChannels } from './notificationChannels';
import { getPermission, requestPermission } from './notificationPermission';
import { SerialQueue } from './SerialQueue';

/** A trigger's timestamp must still be in the future after iOS has truncated it to seconds. */
const MIN_DELAY_MS = 2000;

/** Construct at start-up: Android can load the bundle only to deliver a background event. */
export class NativeNotifications implements NotificationService {
  readonly getPermission = getPermission;
  readonly requestPermission = requestPermission;

  /** The native module runs calls on a thread pool, so concurrent calls finish in any order. */
  private readonly queue = new SerialQueue();
  private readonly shownNotificationsById = new Map<string, LocalNotification>();
  private tapListener: (() => void) | null = null;

  constructor() {
    notifee.onBackgroundEvent((event) => this.handleEvent(event));
  }

  showNotification(notification: LocalNotification, options: { isSilent: boolean }): Promise<void> {
    this.shownNotificationsById.set(notification.id, notification);
    return this.queue.enqueueOperation(async () => {
      await createChannels();
      await notifee.displayNotification(convertNotification(notification, options));
      // Only iOS replaces a scheduled notification with the same ID by itself.
      if (Platform.OS === 'android') {
        await notifee.cancelTriggerNotification(notification.id);
      }
    });
  }

  scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void> {
    this.shownNotificationsById.delete(notification.id);
    return this.queue.enqueueOperation(async () => {
      await createChannels();
      // Replaces the previous trigger in one step. Cancelling it first would leave nothing
      // scheduled if the app were suspended in between.
      await notifee.createTriggerNotification(
        convertNotification(notification, { isSilent: false }),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.now() + Math.max(delayMs, MIN_DELAY_MS),
          // Exact in Doze, given USE_EXACT_ALARM in app.json. SET_ALARM_CLOCK is too, but the lock
          // screen would show it instead of the user's next wake-up alarm.
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      );
      await notifee.cancelDisplayedNotification(notification.id);
    });
  }

  cancelNotification(id: string): Promise<void> {
    this.shownNotificationsById.delete(id);
    return this.queue.enqueueOperation(() => notifee.cancelNotification(id));
  }

  cancelAllNotifications(): Promise<void> {
    this.shownNotificationsById.clear();
    return this.queue.enqueueOperation(() => notifee.cancelAllNotifications());
  }

  setTapListener(listener: () => void): void {
    if (this.tapListener === null) {
      notifee.onForegroundEvent((event) => void this.handleEvent(event));
      void this.reportLaunchTap();
    }
    this.tapListener = listener;
  }

  private async reportLaunchTap(): Promise<void> {
    if (await notifee.getInitialNotification()) {
      this.tapListener?.();
    }
  }

  private async handleEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS) {
      return;
    }
    this.tapListener?.();
    // iOS always removes a tapped notification.
    if (Platform.OS === 'ios' && detail.notification?.id !== undefined) {
      await this.restoreNotification(detail.notification.id);
    }
  }

  private async restoreNotification(id: string): Promise<void> {
    const notification = this.shownNotificationsById.get(id);
    if (notification) {
      await this.showNotification(notification, { isSilent: true });
    }
  }
}
