import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '../../src/services/NotificationService';

/** Like the phone, it delivers scheduled notifications by the clock, without the app's timers. */
export class FakeNotifications implements NotificationService {
  permission: NotificationPermission = 'undetermined';
  /** How the user answers the system prompt. */
  promptAnswer: NotificationPermission = 'granted';
  /** The title of each notification that `showNotification` sounded. */
  readonly soundedTitles: string[] = [];
  readonly scheduledIds: string[] = [];
  tapNotification = () => {};
  private readonly entriesById = new Map<string, LocalNotification & { dueAtMs: number }>();

  getDisplayedNotifications() {
    return [...this.entriesById.values()].filter(({ dueAtMs }) => dueAtMs <= Date.now());
  }

  getDisplayedTitles() {
    return this.getDisplayedNotifications().map(({ title }) => title);
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = await Promise.resolve(this.promptAnswer);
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

  setTapListener(listener: () => void) {
    this.tapNotification = listener;
  }

  private addEntry(notification: LocalNotification, delayMs: number) {
    if (this.permission === 'granted') {
      this.entriesById.set(notification.id, { ...notification, dueAtMs: Date.now() + delayMs });
    }
    return this.permission === 'granted';
  }
}
