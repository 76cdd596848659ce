import { sum } from 'd3-array';

import type { Alarm } from '../../../src/domain/alarms/alarm';
import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { TimeRange } from '../../../src/domain/trend/trend';
import { formatTimestamp, mergeRanges } from '../time';

export type StoredAlarm = Alarm & { parameterKey: ParameterKey };
export type AlarmCause = Omit<StoredAlarm, 'id' | 'raisedAt' | keyof typeof NEW_ALARM_FIELDS>;

const NEW_ALARM_FIELDS = { clearedAt: null, acknowledgedBy: null, acknowledgedAt: null };

export class AlarmLog {
  /** An alarm's id is its index. */
  readonly alarms: StoredAlarm[] = [];
  /** The alarm that changed in revision n is at index n - 1. */
  private readonly changedAlarms: StoredAlarm[] = [];

  get revision(): number {
    return this.changedAlarms.length;
  }

  raiseAlarm(cause: AlarmCause, timeMs: number): StoredAlarm {
    const id = String(this.alarms.length);
    const alarm = { id, ...cause, raisedAt: formatTimestamp(timeMs), ...NEW_ALARM_FIELDS };
    this.alarms.push(alarm);
    this.changedAlarms.push(alarm);
    return alarm;
  }

  clearAlarm(alarm: StoredAlarm, timeMs: number): void {
    alarm.clearedAt = formatTimestamp(timeMs);
    this.changedAlarms.push(alarm);
  }

  /** Skips the alarms that are already acknowledged, and returns the number of the others. */
  acknowledgeAlarms(alarms: StoredAlarm[], userName: string, timeMs: number): number {
    const unacknowledgedAlarms = alarms.filter(({ acknowledgedAt }) => acknowledgedAt === null);
    for (const alarm of unacknowledgedAlarms) {
      alarm.acknowledgedBy = userName;
      alarm.acknowledgedAt = formatTimestamp(timeMs);
      this.changedAlarms.push(alarm);
    }
    return unacknowledgedAlarms.length;
  }

  listOpenAlarms(): StoredAlarm[] {
    return this.alarms.filter((alarm) => alarm.clearedAt === null || alarm.acknowledgedAt === null);
  }

  listAlarmsChangedSince(revision: number): StoredAlarm[] {
    return [...new Set(this.changedAlarms.slice(revision))];
  }

  listAlarmsRaisedIn({ fromMs, toMs }: TimeRange): StoredAlarm[] {
    return this.alarms.filter(
      ({ raisedAt }) => Date.parse(raisedAt) >= fromMs && Date.parse(raisedAt) <= toMs,
    );
  }

  /** Returns the time within the range in which at least one alarm was active. */
  calculateActiveDurationMs({ fromMs, toMs }: TimeRange): number {
    const activeRanges = this.alarms
      .map(({ raisedAt, clearedAt }) => ({
        fromMs: Math.max(Date.parse(raisedAt), fromMs),
        toMs: clearedAt === null ? toMs : Math.min(Date.parse(clearedAt), toMs),
      }))
      .filter((range) => range.fromMs < range.toMs);
    return sum(mergeRanges(activeRanges), (range) => range.toMs - range.fromMs);
  }
}
