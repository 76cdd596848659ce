import type { Alarm } from './alarm';

export type Severity = 'critical' | 'warning';

export const SEVERITY_LABELS: Record<Severity, string> = {
  critical: 'Critical',
  warning: 'Warning',
};

/** An unknown `alarmType` is critical, because the app cannot determine that it is harmless. */
export function getAlarmSeverity(alarmType: string): Severity {
  return alarmType === 'overshoot' ? 'warning' : 'critical';
}

export function isActiveAndCritical({ clearedAt, type }: Alarm): boolean {
  return clearedAt === null && getAlarmSeverity(type) === 'critical';
}
