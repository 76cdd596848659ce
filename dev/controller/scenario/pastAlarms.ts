import type { TimeRange } from '../../../src/domain/trend/trend';
import type { AlarmCause, AlarmLog } from '../records/AlarmLog';
import { MINUTE_MS } from '../time';

interface AlarmTemplate {
  cause: AlarmCause;
  durationMs: number;
  acknowledgedBy: string;
}

/** Newest first. A longer history repeats them. */
const ALARM_TEMPLATES: readonly AlarmTemplate[] = [
  {
    cause: {
      parameterKey: 'temp',
      type: 'overshoot',
      value: 37.7,
      limit: 37.5,
      setpoint: 37,
      isApproaching: false,
    },
    durationMs: 12 * MINUTE_MS,
    acknowledgedBy: 'operator',
  },
  {
    cause: { parameterKey: 'DO', type: 'low', value: 14.2, limit: 15 },
    durationMs: 4 * MINUTE_MS,
    acknowledgedBy: 'admin',
  },
  {
    cause: { parameterKey: 'foam', type: 'high', value: 1, limit: 1 },
    durationMs: 2 * MINUTE_MS,
    acknowledgedBy: 'operator',
  },
  {
    cause: { parameterKey: 'pH', type: 'sensorFault', value: null, limit: null },
    durationMs: 6 * MINUTE_MS,
    acknowledgedBy: 'admin',
  },
];

/**
 * Adds cleared alarms, evenly spaced between `fromMs` and `toMs`. All but the newest
 * `openAlarmCount` are acknowledged.
 */
export function addPastAlarms(
  alarmLog: AlarmLog,
  { fromMs, toMs }: TimeRange,
  alarmCount: number,
  openAlarmCount: number,
): void {
  const intervalMs = Math.floor((toMs - fromMs) / (alarmCount + 1));
  for (let historyIndex = alarmCount - 1; historyIndex >= 0; historyIndex -= 1) {
    const template = ALARM_TEMPLATES[historyIndex % ALARM_TEMPLATES.length] as AlarmTemplate;
    const raisedAtMs = toMs - (historyIndex + 1) * intervalMs;
    // In a dense history, the full duration would overlap the next alarm or end after `toMs`.
    const clearedAtMs = raisedAtMs + Math.min(template.durationMs, intervalMs);
    const alarm = alarmLog.raiseAlarm(template.cause, raisedAtMs);
    alarmLog.clearAlarm(alarm, clearedAtMs);
    if (historyIndex >= openAlarmCount) {
      alarmLog.acknowledgeAlarm(alarm, template.acknowledgedBy, clearedAtMs);
    }
  }
}
