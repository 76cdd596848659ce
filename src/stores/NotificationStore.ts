import { makeAutoObservable, runInAction } from 'mobx';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '../services/NotificationService';

const TEST_NOTIFICATION: LocalNotification = {
  id: 'test',
  category: 'alarm',
  title: 'Test notification',
  body: 'Alarms will look and sound like this.',
};

/** The phone's notifications. No method rejects; a refusal by the phone sets `hasFailure`. */
export class NotificationStore {
  permission: NotificationPermission = 'undetermined';
  /** Whether the phone refused a call since the notifications were last cleared. */
  hasFailure = false;
  /** Stays set while signed out, so that the next session opens on ALARM. */
  hasUnhandledTap = false;

  constructor(private readonly notifications: NotificationService) {
    makeAutoObservable<this, 'notifications'>(this, { notifications: false });
    notifications.setTapListener(() => this.setHasUnhandledTap(true));
  }

  setHasUnhandledTap(hasUnhandledTap: boolean): void {
    this.hasUnhandledTap = hasUnhandledTap;
  }

  async refreshPermission(): Promise<void> {
    const permission = await this.notifications
      .getPermission()
      .catch(() => 'undetermined' as const);
    runInAction(() => {
      this.permission = permission;
    });
  }

  async requestPermission(): Promise<void> {
    await this.recordFailure(this.notifications.requestPermission());
    await this.refreshPermission();
  }

  showNotification(notification: LocalNotification, options = { isSilent: false }): Promise<void> {
    return this.recordFailure(this.notifications.showNotification(notification, options));
  }

  showTestNotification(): void {
    void this.showNotification(TEST_NOTIFICATION);
  }

  scheduleNotification(notification: LocalNotification, delayMs: number): void {
    void this.recordFailure(this.notifications.scheduleNotification(notification, delayMs));
  }

  cancelNotification(id: string): void {
    void this.recordFailure(this.notifications.cancelNotification(id));
  }

  cancelAllNotifications(): void {
    this.hasFailure = false;
    void this.recordFailure(this.notifications.cancelAllNotifications());
  }

  private async recordFailure(call: Promise<void>): Promise<void> {
    try {
      await call;
    } catch {
      runInAction(() => {
        this.hasFailure = true;
      });
    }
  }
}
