import type { AlarmType } from '../../../src/domain/alarms/alarm';
import type { AlarmRecord } from './alarmRecord';

/** Most severe first. */
export const ALARM_TYPES: readonly AlarmType[] = ['sensorFault', 'low', 'high', 'overshoot'];

/** The state of one alarm type of one parameter. */
export interface AlarmMonitor {
  type: AlarmType;
  /** When the alarm will be raised if its condition persists; null unless a delay is running. */
  dueAtMs: number | null;
  /** When the start-up suppression times out; null unless it is in effect. */
  suppressedUntilMs: number | null;
  /** The alarm that is raised and not yet cleared. */
  activeAlarm: AlarmRecord | null;
}

export function createAlarmMonitors(): AlarmMonitor[] {
  return ALARM_TYPES.map((type) => ({
    type,
    dueAtMs: null,
    suppressedUntilMs: null,
    activeAlarm: null,
  }));
}
