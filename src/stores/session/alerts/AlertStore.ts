import { compareShallow, reaction } from 'mobx';

import { type AlertStatus, getAlertStatus } from '../../../domain/alarms/alertStatus';
import { SESSION_END_MESSAGES, type SessionEndReason } from '../../../domain/connection/sessionEnd';
import type { BackgroundStore } from '../../app/BackgroundStore';
import type { DeviceStore } from '../../app/DeviceStore';
import type { NotificationStore } from '../../app/NotificationStore';
import type { PreferenceStore } from '../../app/PreferenceStore';
import { AlarmNotifier } from './AlarmNotifier';
import type { AlertSources } from './AlertSources';
import { EXPIRY_NOTIFICATION_ID, ExpiryNotifier } from './ExpiryNotifier';
import { FrozenValueNotifier } from './FrozenValueNotifier';
import { WATCHDOG_NOTIFICATION_ID, WatchdogNotifier } from './WatchdogNotifier';

export interface AlertDependencies {
  backgroundStore: BackgroundStore;
  deviceStore: DeviceStore;
  notificationStore: NotificationStore;
  preferenceStore: PreferenceStore;
}

/** Runs a session's notifiers and background service while notifications are on. */
export class AlertStore {
  private notifiers: { updateNotifications: () => void }[] = [];

  constructor(
    private readonly sources: AlertSources,
    private readonly dependencies: AlertDependencies,
  ) {}

  get status(): AlertStatus {
    const { backgroundStore, notificationStore } = this.dependencies;
    return getAlertStatus({
      areNotificationsEnabled: this.isEnabled,
      isPermissionGranted: notificationStore.permission === 'granted',
      hasFailure: notificationStore.hasFailure || backgroundStore.hasFailure,
      canRunInBackground: backgroundStore.isSupported,
      isBatteryRestricted: backgroundStore.isBatteryRestricted,
      lostRoute: this.sources.connectionStore.lostRoute,
      staleLabels: this.sources.parameterStore.staleLabels,
      expiresAtMs: this.sources.accountStore.expiresAtMs,
    });
  }

  private get isEnabled(): boolean {
    return this.dependencies.preferenceStore.preferences.areNotificationsEnabled;
  }

  startAlerts(signal: AbortSignal): void {
    const { deviceStore, notificationStore } = this.dependencies;
    const options = { signal, fireImmediately: true, equals: compareShallow };
    // iOS drops what was scheduled before the permission was granted.
    reaction(
      () => [this.isEnabled, notificationStore.permission],
      () => this.restartNotifiers(),
      options,
    );
    reaction(
      () => [this.isEnabled, deviceStore.isForeground],
      () => this.updateBackgroundExecution(),
      options,
    );
    this.sources.connectionStore.onPollSuccess(() => this.updateNotifications(), signal);
  }

  /** `reason` is undefined when the user ended the session, which needs no notification. */
  async stopAlerts(reason: SessionEndReason | undefined): Promise<void> {
    const { backgroundStore, notificationStore } = this.dependencies;
    const { controller } = this.sources;
    if (reason !== undefined && this.isEnabled) {
      // Alarm notifications stay, because the user may not have seen them yet.
      notificationStore.cancelNotification(EXPIRY_NOTIFICATION_ID);
      const { title, detail } = SESSION_END_MESSAGES[reason];
      // Awaited, because Android can freeze the process once the background service has stopped.
      const isShown = await notificationStore.showNotification({
        id: 'sessionEnded',
        category: 'status',
        title: `${controller.name} is no longer being monitored`,
        body: `${title}. ${detail}`,
      });
      if (isShown) {
        notificationStore.cancelNotification(WATCHDOG_NOTIFICATION_ID);
      }
    } else {
      notificationStore.cancelAllNotifications();
    }
    await backgroundStore.stopExecution();
  }

  private restartNotifiers(): void {
    const { notificationStore } = this.dependencies;
    notificationStore.cancelAllNotifications();
    if (!this.isEnabled) {
      this.notifiers = [];
      return;
    }
    this.notifiers = [
      new AlarmNotifier(this.sources, notificationStore),
      new WatchdogNotifier(this.sources, notificationStore),
      new FrozenValueNotifier(this.sources, notificationStore),
      new ExpiryNotifier(this.sources, notificationStore),
    ];
    this.updateNotifications();
    if (notificationStore.permission === 'undetermined') {
      void notificationStore.requestPermission();
    }
  }

  private updateNotifications(): void {
    this.notifiers.forEach((notifier) => notifier.updateNotifications());
    this.dependencies.notificationStore.retryFailedDeliveries();
  }

  /** Android refuses to start the service from the background, so that start is deferred. */
  private updateBackgroundExecution(): void {
    const { backgroundStore, deviceStore } = this.dependencies;
    if (!this.isEnabled) {
      void backgroundStore.stopExecution();
    } else if (deviceStore.isForeground) {
      void backgroundStore.startExecution(this.sources.controller.name);
    }
  }
}
