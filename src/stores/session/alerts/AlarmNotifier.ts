import { formatAlarmCause, formatAlarmTitle } from '../../../domain/alarms/alarmFormat';
import { type AlarmGroup, type AlarmSound, isSoundDue } from '../../../domain/alarms/alarmGroup';
import { MINUTE_MS } from '../../../domain/time';
import { formatClockTime } from '../../../domain/timeFormat';
import type { LocalNotification } from '../../../services/NotificationService';
import type { NotificationStore } from '../../app/NotificationStore';
import type { AlertSources } from './AlertSources';

interface NotifiedGroup {
  lastSound: AlarmSound;
  body: string;
}

/** Keeps one notification for each group of unacknowledged alarms. */
export class AlarmNotifier {
  private readonly notifiedGroupsById = new Map<string, NotifiedGroup>();
  private isFirstUpdate = true;

  constructor(
    private readonly sources: AlertSources,
    private readonly notificationStore: NotificationStore,
  ) {}

  updateNotifications(): void {
    const { alarmStore, controllerClock } = this.sources;
    if (alarmStore.revision === undefined || !controllerClock.isSynchronized) {
      return;
    }
    const groups = alarmStore.unacknowledgedGroups;
    this.cancelAcknowledgedGroups(groups);
    groups.forEach((group) => this.updateGroup(group));
    this.isFirstUpdate = false;
  }

  private cancelAcknowledgedGroups(unacknowledgedGroups: readonly AlarmGroup[]): void {
    for (const id of this.notifiedGroupsById.keys()) {
      if (!unacknowledgedGroups.some((group) => group.id === id)) {
        this.notifiedGroupsById.delete(id);
        this.notificationStore.cancelNotification(id);
      }
    }
  }

  /** Only the first update compares the times, so that a later clock change silences nothing. */
  private wasOpenAtSignIn({ newestAlarm }: AlarmGroup): boolean {
    const { accountStore, controllerClock } = this.sources;
    return (
      this.isFirstUpdate &&
      Date.parse(newestAlarm.raisedAt) <=
        accountStore.signedInAtMs + controllerClock.offsetMinutes * MINUTE_MS
    );
  }

  private updateGroup(group: AlarmGroup): void {
    const timeMs = this.sources.controllerClock.timeMs;
    const notification = this.createNotification(group);
    const notifiedGroup = this.notifiedGroupsById.get(group.id);

    if (!notifiedGroup || isSoundDue(group, notifiedGroup.lastSound, timeMs)) {
      const lastSound = { alarmId: group.newestAlarm.id, timeMs };
      this.notifiedGroupsById.set(group.id, { lastSound, body: notification.body });
      if (!this.wasOpenAtSignIn(group)) {
        void this.notificationStore.showNotification(notification);
      }
    } else if (notification.body !== notifiedGroup.body) {
      notifiedGroup.body = notification.body;
      void this.notificationStore.showNotification(notification, { isSilent: true });
    }
  }

  private createNotification({ id, newestAlarm: alarm, alarmIds }: AlarmGroup): LocalNotification {
    const { controller, parameterStore } = this.sources;
    const parameter = parameterStore.findParameter(alarm.parameterKey);
    const sentences = [
      formatAlarmCause(alarm, parameter),
      `Raised at ${formatClockTime(Date.parse(alarm.raisedAt))}.`,
    ];
    if (alarm.clearedAt !== null) {
      sentences.push(`Cleared at ${formatClockTime(Date.parse(alarm.clearedAt))}.`);
    }
    if (alarmIds.length > 1) {
      sentences.push(`${alarmIds.length} such alarms are not acknowledged.`);
    }
    return {
      id,
      category: 'alarm',
      title: `${controller.name}: ${formatAlarmTitle(alarm, parameter)}`,
      body: sentences.join(' '),
    };
  }
}
