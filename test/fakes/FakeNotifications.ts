import type {
  LocalNotification,
  NotificationPermission,
  NotificationPress,
  NotificationService,
} from '../../src/services/NotificationService';

/** Like the phone, it delivers scheduled notifications by the clock, without the app's timers. */
export class FakeNotifications implements NotificationService {
  permission: NotificationPermission = 'undetermined';
  /** How the user responds to the system prompt. */
  promptResponse: NotificationPermission = 'granted';
  /** The result of `isSoundEnabled`. */
  hasSound = true;
  /** The title of each notification that `showNotification` sounded. */
  readonly soundedTitles: string[] = [];
  readonly scheduledIds: string[] = [];
  private tapListener: (press: NotificationPress) => void = () => {};
  private readonly entriesById = new Map<string, LocalNotification & { dueAtMs: number }>();

  getDisplayedNotifications() {
    return [...this.entriesById.values()].filter(({ dueAtMs }) => dueAtMs <= Date.now());
  }

  getDisplayedTitles() {
    return this.getDisplayedNotifications().map(({ title }) => title);
  }

  /** Without `title`, taps the newest displayed notification, or an alarm if none is displayed. */
  tapNotification(title?: string) {
    const notification =
      title === undefined ? this.findNewestNotification() : this.getNotificationByTitle(title);
    this.reportPress('open', notification);
  }

  pressSilence(title: string) {
    const notification = this.getNotificationByTitle(title);
    if (!notification.canSilence) {
      throw new Error(`The notification with title "${title}" has no Silence action`);
    }
    this.reportPress('silence', notification);
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = await Promise.resolve(this.promptResponse);
  }

  async isSoundEnabled() {
    return this.hasSound;
  }

  async showNotification(notification: LocalNotification, { isSilent }: { isSilent: boolean }) {
    if (this.addEntry(notification, 0) && !isSilent) {
      this.soundedTitles.push(notification.title);
    }
  }

  async scheduleNotification(notification: LocalNotification, delayMs: number) {
    if (this.addEntry(notification, delayMs)) {
      this.scheduledIds.push(notification.id);
    }
  }

  async cancelNotification(id: string) {
    this.entriesById.delete(id);
  }

  async cancelAllNotifications() {
    this.entriesById.clear();
  }

  setTapListener(listener: (press: NotificationPress) => void) {
    this.tapListener = listener;
  }

  private findNewestNotification() {
    return this.getDisplayedNotifications()
      .sort((first, second) => first.dueAtMs - second.dueAtMs)
      .at(-1);
  }

  private getNotificationByTitle(title: string) {
    const notification = this.getDisplayedNotifications().find((entry) => entry.title === title);
    if (!notification) {
      throw new Error(`No notification with title "${title}" is displayed`);
    }
    return notification;
  }

  private reportPress(action: NotificationPress['action'], notification?: LocalNotification) {
    if (notification?.isRinging) {
      this.entriesById.delete(notification.id);
    }
    this.tapListener({
      action,
      category: notification?.category ?? 'alarm',
      controllerId: notification?.controllerId,
    });
  }

  private addEntry(notification: LocalNotification, delayMs: number) {
    if (this.permission === 'granted') {
      this.entriesById.set(notification.id, { ...notification, dueAtMs: Date.now() + delayMs });
    }
    return this.permission === 'granted';
  }
}
