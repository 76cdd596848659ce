import { makeAutoObservable, observableShallow, runInAction } from 'mobx';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '../../services/NotificationService';

const TEST_NOTIFICATION: LocalNotification = {
  id: 'test',
  category: 'alarm',
  title: 'Test notification',
  body: 'Alarms will look and sound like this.',
};

/** The latest request to show or schedule one notification. */
interface Delivery {
  sendRequest: () => Promise<void>;
  hasFailed: boolean;
}

/** The phone's notifications. No method rejects; a delivery that the phone refused can be retried. */
export class NotificationStore {
  permission: NotificationPermission = 'undetermined';
  /** Stays set while signed out, so that the next session opens on ALARM. */
  hasUnhandledTap = false;
  private readonly deliveriesById = new Map<string, Delivery>();

  constructor(private readonly notifications: NotificationService) {
    makeAutoObservable<this, 'notifications' | 'deliveriesById'>(this, {
      notifications: false,
      deliveriesById: observableShallow,
    });
    notifications.setTapListener(() => this.setHasUnhandledTap(true));
  }

  get hasFailure(): boolean {
    return [...this.deliveriesById.values()].some((delivery) => delivery.hasFailed);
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
    await this.notifications.requestPermission();
    await this.refreshPermission();
  }

  /** Resolves with whether the phone accepted `notification`. */
  showNotification(
    notification: LocalNotification,
    options = { isSilent: false },
  ): Promise<boolean> {
    return this.deliverNotification(notification.id, () =>
      this.notifications.showNotification(notification, options),
    );
  }

  showTestNotification(): void {
    void this.showNotification(TEST_NOTIFICATION);
  }

  scheduleNotification(notification: LocalNotification, delayMs: number): void {
    const dueAtMs = Date.now() + delayMs;
    void this.deliverNotification(notification.id, () =>
      this.notifications.scheduleNotification(notification, dueAtMs - Date.now()),
    );
  }

  cancelNotification(id: string): void {
    this.deliveriesById.delete(id);
    void this.notifications.cancelNotification(id);
  }

  cancelAllNotifications(): void {
    this.deliveriesById.clear();
    void this.notifications.cancelAllNotifications();
  }

  retryFailedDeliveries(): void {
    for (const [id, { sendRequest, hasFailed }] of this.deliveriesById) {
      if (hasFailed) {
        void this.deliverNotification(id, sendRequest);
      }
    }
  }

  private async deliverNotification(
    id: string,
    sendRequest: () => Promise<void>,
  ): Promise<boolean> {
    const delivery = { sendRequest, hasFailed: false };
    this.deliveriesById.set(id, delivery);
    try {
      await sendRequest();
      return true;
    } catch {
      if (this.deliveriesById.get(id) === delivery) {
        runInAction(() => this.deliveriesById.set(id, { sendRequest, hasFailed: true }));
      }
      return false;
    }
  }
}
