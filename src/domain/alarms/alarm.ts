import type { Timestamp } from '../time';

export const ALARM_TYPES = ['low', 'high', 'overshoot', 'sensorFault'] as const;

export type AlarmType = (typeof ALARM_TYPES)[number];

export type AlarmDirection = 'low' | 'high';

export interface Alarm {
  id: string;
  /** `parameterKey` and `type` are open, so that the app shows the alarms of newer firmware too. */
  parameterKey: string;
  type: string;
  /** The value when the alarm was raised; null for a sensor fault. */
  value: number | null;
  /** The threshold that `value` crossed. For an overshoot, the setpoint plus or minus the band. */
  limit: number | null;
  /** For an overshoot, the setpoint when it was raised. A controller need not report it. */
  setpoint?: number | null;
  /** For an overshoot, whether the value had not yet reached a new setpoint. */
  isApproaching?: boolean;
  raisedAt: Timestamp;
  clearedAt: Timestamp | null;
  acknowledgedBy: string | null;
  acknowledgedAt: Timestamp | null;
}

export interface AlarmChanges {
  alarms: Alarm[];
  /** Increases whenever an alarm is raised, cleared or acknowledged. */
  revision: number;
}

export function isAlarmOpen({ clearedAt, acknowledgedAt }: Alarm): boolean {
  return clearedAt === null || acknowledgedAt === null;
}

/** Returns on which side of its limit the value was, or null if that is unknown. */
export function getAlarmDirection({ type, value, limit }: Alarm): AlarmDirection | null {
  if (type === 'low' || type === 'high') {
    return type;
  }
  if (type !== 'overshoot' || value === null || limit === null) {
    return null;
  }
  return value < limit ? 'low' : 'high';
}
