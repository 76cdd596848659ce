export type Severity = 'critical' | 'warning';

/** An unknown `alarmType` is critical, because the app cannot tell that it is harmless. */
export function getAlarmSeverity(alarmType: string): Severity {
  return alarmType === 'overshoot' ? 'warning' : 'critical';
}
