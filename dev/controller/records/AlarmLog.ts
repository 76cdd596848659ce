import { sum } from 'd3-array';

import type { Alarm, AlarmType } from '../../../src/domain/alarms/alarm';
import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { TimeRange } from '../../../src/domain/trend/trend';
import { formatOptionalTimestamp, formatTimestamp } from '../time';
import { mergeRanges } from './mergeRanges';
import { matchesPageQuery, type Page, type PageQuery, selectPage } from './paging';

export interface AlarmCause {
  parameterKey: ParameterKey;
  type: AlarmType;
  /** `value` and `limit` are null for a sensor fault. */
  value: number | null;
  limit: number | null;
  /** `setpoint` and `isApproaching` are only for an overshoot. */
  setpoint?: number;
  isApproaching?: boolean;
}

export interface AlarmRecord {
  /** The alarm's index in the log. */
  id: number;
  cause: AlarmCause;
  raisedAtMs: number;
  clearedAtMs: number | null;
  acknowledgedBy: string | null;
  acknowledgedAtMs: number | null;
}

interface HistoryQuery extends PageQuery {
  parameterKey?: string;
  type?: AlarmType;
}

/** Every alarm so far, indexed so that the cost of a poll is independent of their number. */
export class AlarmLog {
  private readonly alarms: AlarmRecord[] = [];
  /** The alarm that changed in revision n is at index n - 1. */
  private readonly changedAlarms: AlarmRecord[] = [];
  private readonly openAlarms = new Set<AlarmRecord>();

  get revision(): number {
    return this.changedAlarms.length;
  }

  raiseAlarm(cause: AlarmCause, timeMs: number): AlarmRecord {
    const alarm: AlarmRecord = {
      id: this.alarms.length,
      cause,
      raisedAtMs: timeMs,
      clearedAtMs: null,
      acknowledgedBy: null,
      acknowledgedAtMs: null,
    };
    this.alarms.push(alarm);
    this.recordChange(alarm);
    return alarm;
  }

  clearAlarm(alarm: AlarmRecord, timeMs: number): void {
    alarm.clearedAtMs = timeMs;
    this.recordChange(alarm);
  }

  /** Has no effect on an alarm that is already acknowledged. */
  acknowledgeAlarm(alarm: AlarmRecord, userName: string, timeMs: number): void {
    if (alarm.acknowledgedAtMs !== null) {
      return;
    }
    alarm.acknowledgedBy = userName;
    alarm.acknowledgedAtMs = timeMs;
    this.recordChange(alarm);
  }

  findAlarm(id: number): AlarmRecord | undefined {
    return this.alarms[id];
  }

  /** Returns the alarms that are not yet both cleared and acknowledged. */
  listOpenAlarms(): AlarmRecord[] {
    return [...this.openAlarms];
  }

  /** Returns `alarm` and every earlier alarm of the same parameter and type. */
  listOccurrencesUpTo(alarm: AlarmRecord): AlarmRecord[] {
    const { parameterKey, type } = alarm.cause;
    return this.alarms
      .slice(0, alarm.id + 1)
      .filter(({ cause }) => cause.parameterKey === parameterKey && cause.type === type);
  }

  listAlarmsChangedSince(revision: number): AlarmRecord[] {
    return [...new Set(this.changedAlarms.slice(revision))];
  }

  listAlarmsRaisedIn({ fromMs, toMs }: TimeRange): AlarmRecord[] {
    return this.alarms.filter(({ raisedAtMs }) => raisedAtMs >= fromMs && raisedAtMs <= toMs);
  }

  /** Returns the time within `range` in which at least one alarm was active. */
  calculateActiveDurationMs(range: TimeRange): number {
    const activeRanges = this.alarms
      .map(({ raisedAtMs, clearedAtMs }) => ({
        fromMs: Math.max(raisedAtMs, range.fromMs),
        toMs: Math.min(clearedAtMs ?? Infinity, range.toMs),
      }))
      .filter(({ fromMs, toMs }) => fromMs < toMs);
    return sum(mergeRanges(activeRanges), ({ fromMs, toMs }) => toMs - fromMs);
  }

  getHistoryPage({ parameterKey, type, ...pageQuery }: HistoryQuery): Page<AlarmRecord> {
    return selectPage(
      this.alarms,
      ({ id, raisedAtMs, cause }) =>
        matchesPageQuery(id, raisedAtMs, pageQuery) &&
        (parameterKey === undefined || cause.parameterKey === parameterKey) &&
        (type === undefined || cause.type === type),
    );
  }

  private recordChange(alarm: AlarmRecord): void {
    this.changedAlarms.push(alarm);
    if (alarm.clearedAtMs === null || alarm.acknowledgedAtMs === null) {
      this.openAlarms.add(alarm);
    } else {
      this.openAlarms.delete(alarm);
    }
  }
}

export function serializeAlarm(alarm: AlarmRecord): Alarm {
  return {
    id: String(alarm.id),
    ...alarm.cause,
    raisedAt: formatTimestamp(alarm.raisedAtMs),
    clearedAt: formatOptionalTimestamp(alarm.clearedAtMs),
    acknowledgedBy: alarm.acknowledgedBy,
    acknowledgedAt: formatOptionalTimestamp(alarm.acknowledgedAtMs),
  };
}
