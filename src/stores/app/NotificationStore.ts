import { makeAutoObservable, observableRef, observableShallow, runInAction } from 'mobx';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationPress,
  NotificationService,
} from '../../services/NotificationService';

/** The latest request to show or schedule one notification. */
interface Delivery {
  sendRequest: () => Promise<void>;
  hasFailed: boolean;
}

/** The phone's notifications. No method rejects; a delivery that the phone refused can be retried. */
export class NotificationStore {
  permission: NotificationPermission = 'undetermined';
  isSoundEnabled = true;
  /** Stays set while signed out, so that the next session opens on the right tab. */
  unhandledTap: NotificationPress | null = null;
  silencePressCount = 0;
  private readonly deliveriesById = new Map<string, Delivery>();

  constructor(private readonly notifications: NotificationService) {
    makeAutoObservable<this, 'notifications' | 'deliveriesById'>(this, {
      notifications: false,
      unhandledTap: observableRef,
      deliveriesById: observableShallow,
    });
    notifications.setTapListener((press) => this.recordPress(press));
  }

  get hasFailure(): boolean {
    return [...this.deliveriesById.values()].some((delivery) => delivery.hasFailed);
  }

  clearTap(): void {
    this.unhandledTap = null;
  }

  async refreshPermission(): Promise<void> {
    const permission = await this.notifications
      .getPermission()
      .catch(() => 'undetermined' as const);
    const isSoundEnabled = await this.notifications.isSoundEnabled().catch(() => false);
    runInAction(() => {
      this.isSoundEnabled = isSoundEnabled;
      this.permission = permission;
    });
  }

  async requestPermission(): Promise<void> {
    await this.notifications.requestPermission();
    await this.refreshPermission();
  }

  showNotification(notification: LocalNotification, options: { isSilent: boolean }): void {
    void this.deliverNotification(notification.id, () =>
      this.notifications.showNotification(notification, options),
    );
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

  private recordPress(press: NotificationPress): void {
    if (press.action === 'silence') {
      this.silencePressCount += 1;
    } else {
      this.unhandledTap = press;
    }
  }

  private async deliverNotification(id: string, sendRequest: () => Promise<void>): Promise<void> {
    const delivery = { sendRequest, hasFailed: false };
    this.deliveriesById.set(id, delivery);
    try {
      await sendRequest();
    } catch {
      if (this.deliveriesById.get(id) === delivery) {
        runInAction(() => this.deliveriesById.set(id, { sendRequest, hasFailed: true }));
      }
    }
  }
}
