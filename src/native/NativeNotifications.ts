import { Platform } from 'react-native';
import notifee, { type Event, EventType } from 'react-native-notify-kit';

import type {
  LocalNotification,
  NotificationPress,
  NotificationService,
} from '../services/NotificationService';
import { convertNotification } from './convertNotification';
import { createChannels } from './notificationChannels';
import { getPermission, isSoundEnabled, requestPermission } from './notificationPermission';
import { parsePress, registerSilenceCategory } from './notificationPress';
import { cancelIntervalTriggers, createTrigger } from './notificationTrigger';
import { SerialQueue } from './SerialQueue';

/** Construct at start-up: Android can load the bundle only to deliver a background event. */
export class NativeNotifications implements NotificationService {
  readonly getPermission = getPermission;
  readonly requestPermission = requestPermission;
  readonly isSoundEnabled = isSoundEnabled;

  /** The native module runs calls on a thread pool, so concurrent calls finish in any order. */
  private readonly queue = new SerialQueue();
  private readonly shownNotificationsById = new Map<string, LocalNotification>();
  private tapListener: ((press: NotificationPress) => void) | null = null;
  private isConfigured = false;

  constructor() {
    notifee.onBackgroundEvent((event) => this.handleEvent(event));
    if (Platform.OS === 'ios') {
      // An interval trigger of an earlier process would repeat until the next sign-in.
      void this.queue.enqueueOperation(cancelIntervalTriggers);
    }
  }

  showNotification(notification: LocalNotification, options: { isSilent: boolean }): Promise<void> {
    this.shownNotificationsById.set(notification.id, notification);
    return this.queue.enqueueOperation(async () => {
      await this.ensureConfiguration();
      await notifee.displayNotification(convertNotification(notification, options));
      // Only iOS replaces a scheduled notification with the same ID automatically.
      if (Platform.OS === 'android') {
        await notifee.cancelTriggerNotification(notification.id);
      }
    });
  }

  scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void> {
    this.shownNotificationsById.delete(notification.id);
    return this.queue.enqueueOperation(async () => {
      await this.ensureConfiguration();
      // Replaces the previous trigger in one step. Cancelling it first would leave nothing
      // scheduled if the app were suspended in between.
      await notifee.createTriggerNotification(
        convertNotification(notification, { isSilent: false }),
        createTrigger(delayMs),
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

  setTapListener(listener: (press: NotificationPress) => void): void {
    if (this.tapListener === null) {
      notifee.onForegroundEvent((event) => void this.handleEvent(event));
      void this.reportLaunchTap();
    }
    this.tapListener = listener;
  }

  /** Creates the Android channels and the iOS category once; the next call retries a failure. */
  private async ensureConfiguration(): Promise<void> {
    if (!this.isConfigured) {
      await createChannels();
      await registerSilenceCategory();
      this.isConfigured = true;
    }
  }

  private async reportLaunchTap(): Promise<void> {
    const initialNotification = await notifee.getInitialNotification();
    if (initialNotification) {
      this.tapListener?.(parsePress(initialNotification));
    }
  }

  private async handleEvent({ type, detail }: Event): Promise<void> {
    const { id, android } = detail.notification ?? {};
    const isPress = type === EventType.PRESS || type === EventType.ACTION_PRESS;
    if (!isPress || id === undefined) {
      return;
    }
    // Not left to the listener, because a new process does not know the notification.
    if (android?.loopSound) {
      void this.queue.enqueueOperation(() => notifee.cancelDisplayedNotification(id));
    }
    this.tapListener?.(parsePress(detail));
    // iOS always removes a pressed notification.
    if (Platform.OS === 'ios') {
      await this.restoreNotification(id);
    }
  }

  private async restoreNotification(id: string): Promise<void> {
    const notification = this.shownNotificationsById.get(id);
    if (notification) {
      await this.showNotification(notification, { isSilent: true });
    }
  }
}
