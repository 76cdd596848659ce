import type { TimeRange } from '../../../src/domain/trend/trend';
import type { AlarmCause, AlarmLog } from '../records/AlarmLog';
import { MINUTE_MS } from '../time';

type PastAlarm = [cause: AlarmCause, durationMinutes: number, acknowledgedBy: string];

const TEMP_OVERSHOOT = { type: 'overshoot', setpoint: 37, isApproaching: false };

/** Newest first. A longer history repeats them. */
const PAST_ALARMS: PastAlarm[] = [
  [{ parameterKey: 'temp', ...TEMP_OVERSHOOT, value: 37.7, limit: 37.5 }, 12, 'operator'],
  [{ parameterKey: 'DO', type: 'low', value: 14.2, limit: 15 }, 4, 'admin'],
  [{ parameterKey: 'foam', type: 'high', value: 1, limit: 1 }, 2, 'operator'],
  [{ parameterKey: 'pH', type: 'sensorFault', value: null, limit: null }, 6, 'admin'],
];

/** Adds evenly spaced, cleared alarms. All but the newest `openAlarmCount` are acknowledged. */
export function addPastAlarms(
  alarmLog: AlarmLog,
  { fromMs, toMs }: TimeRange,
  alarmCount: number,
  openAlarmCount: number,
): void {
  const intervalMs = Math.floor((toMs - fromMs) / (alarmCount + 1));
  for (let index = alarmCount - 1; index >= 0; index -= 1) {
    const [cause, durationMinutes, userName] = PAST_ALARMS[index % PAST_ALARMS.length] as PastAlarm;
    const raisedAtMs = toMs - (index + 1) * intervalMs;
    // In a dense history, the full duration would overlap the next alarm or end after `toMs`.
    const clearedAtMs = raisedAtMs + Math.min(durationMinutes * MINUTE_MS, intervalMs);
    const alarm = alarmLog.raiseAlarm(cause, raisedAtMs);
    alarmLog.clearAlarm(alarm, clearedAtMs);
    if (index >= openAlarmCount) {
      alarmLog.acknowledgeAlarms([alarm], userName, clearedAtMs);
    }
  }
}
