import type { AlarmType } from '../../../src/domain/alarm';
import type { AlarmCause, AlarmRecord } from './alarmRecord';

const HISTORY_PAGE_SIZE = 100;

export interface HistoryQuery {
  parameterKey?: string;
  type?: AlarmType;
  /** `fromMs` and `toMs` are inclusive bounds of `raisedAtMs`. */
  fromMs?: number;
  toMs?: number;
  beforeId?: number;
}

interface HistoryPage {
  alarms: AlarmRecord[];
  hasMore: boolean;
}

/** Every alarm so far, indexed so that the cost of a poll is independent of their number. */
export class AlarmLog {
  /** The alarm with the id n is at index n - 1. */
  private readonly alarms: AlarmRecord[] = [];
  /** The alarm that changed in revision n is at index n - 1. */
  private readonly changedAlarms: AlarmRecord[] = [];
  private readonly openAlarms = new Set<AlarmRecord>();

  get revision(): number {
    return this.changedAlarms.length;
  }

  raiseAlarm(cause: AlarmCause, timeMs: number): AlarmRecord {
    const alarm: AlarmRecord = {
      id: this.alarms.length + 1,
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
    return this.alarms[id - 1];
  }

  /** Returns the alarms that are not yet both cleared and acknowledged. */
  listOpenAlarms(): AlarmRecord[] {
    return [...this.openAlarms];
  }

  listAlarmsChangedSince(revision: number): AlarmRecord[] {
    return [...new Set(this.changedAlarms.slice(revision))];
  }

  /** Returns the newest alarms that match `query`, newest first. */
  getHistoryPage(query: HistoryQuery): HistoryPage {
    const { beforeId = Infinity } = query;
    const alarms: AlarmRecord[] = [];
    for (let id = Math.min(beforeId - 1, this.alarms.length); id >= 1; id -= 1) {
      const alarm = this.findAlarm(id);
      if (alarm && matchesFilters(alarm, query)) {
        if (alarms.length === HISTORY_PAGE_SIZE) {
          return { alarms, hasMore: true };
        }
        alarms.push(alarm);
      }
    }
    return { alarms, hasMore: false };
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

function matchesFilters(
  { cause, raisedAtMs }: AlarmRecord,
  { parameterKey, type, fromMs, toMs }: HistoryQuery,
): boolean {
  return (
    (parameterKey === undefined || cause.parameterKey === parameterKey) &&
    (type === undefined || cause.type === type) &&
    (fromMs === undefined || raisedAtMs >= fromMs) &&
    (toMs === undefined || raisedAtMs <= toMs)
  );
}
