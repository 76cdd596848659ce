import type { Alarm } from '../../../domain/alarms/alarm';
import { formatAlarmTitle } from '../../../domain/alarms/alarmFormat';
import { hasWorsened } from '../../../domain/alarms/worsening';
import { formatReadingWithUnit } from '../../../domain/parameters/parameterFormat';
import { HOUR_MS } from '../../../domain/time';
import type { UserMessage } from '../../../domain/userMessage';
import type { Alert, AlertRule } from './Alert';
import type { MonitoredState } from './MonitoredState';

interface WatchedAlarm {
  /** The value at the acknowledgement or the last ring; null until there is a reading. */
  baseline: number | null;
  isUrgent: boolean;
  chimeCount: number;
  chimedAtMs: number;
  /** The text of the last chime; null before the first. */
  message: Required<UserMessage> | null;
}

/** Rings when an acknowledged low or high alarm gets worse, and chimes each hour that it lasts. */
export class AcknowledgedAlarmRule implements AlertRule {
  private watchedAlarmsById = new Map<string, WatchedAlarm>();

  constructor(private readonly state: MonitoredState) {}

  evaluateAlerts(timeMs: number): Alert[] {
    const alarms = this.state.alarmStore.openGroups
      .map(({ leadAlarm }) => leadAlarm)
      .filter(
        ({ type, clearedAt, acknowledgedAt }) =>
          (type === 'low' || type === 'high') && clearedAt === null && acknowledgedAt !== null,
      );
    this.watchedAlarmsById = new Map(
      alarms.map((alarm) => [alarm.id, this.watchAlarm(alarm, timeMs)]),
    );
    return [...this.watchedAlarmsById].flatMap(([alarmId, { message, chimeCount, isUrgent }]) =>
      message
        ? {
            id: `acknowledgedAlarm/${alarmId}`,
            category: 'alarm',
            title: message.title,
            body: message.detail,
            chimeCount,
            isUrgent,
          }
        : [],
    );
  }

  silenceAlerts(): void {
    for (const watchedAlarm of this.watchedAlarmsById.values()) {
      watchedAlarm.isUrgent = false;
    }
  }

  private watchAlarm(alarm: Alarm, timeMs: number): WatchedAlarm {
    const { controller, parameterStore } = this.state;
    const parameter = parameterStore.findParameter(alarm.parameterKey);
    const value = parameter?.value ?? null;
    const watched = this.watchedAlarmsById.get(alarm.id) ?? {
      baseline: null,
      isUrgent: false,
      chimeCount: 0,
      chimedAtMs: timeMs,
      message: null,
    };
    const baseline = watched.baseline ?? value;
    const chime = { chimeCount: watched.chimeCount + 1, chimedAtMs: timeMs };
    const title = `${controller.name}: ${formatAlarmTitle(alarm, parameter)}`;
    const detail = `Acknowledged, but still active.${parameter ? ` Last value: ${formatReadingWithUnit(parameter)}.` : ''}`;

    if (
      parameter &&
      baseline !== null &&
      value !== null &&
      hasWorsened(parameter, alarm.type === 'low' ? 'low' : 'high', baseline, value)
    ) {
      return {
        ...chime,
        baseline: value,
        isUrgent: true,
        message: { title: `${title} and getting worse`, detail },
      };
    }
    if (timeMs - watched.chimedAtMs >= HOUR_MS) {
      return { ...watched, ...chime, baseline, message: { title, detail } };
    }
    return { ...watched, baseline };
  }
}
