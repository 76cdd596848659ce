import type { Alarm, AlarmType } from '../../../src/domain/alarms/alarm';
import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { formatOptionalTimestamp, formatTimestamp } from '../time';

export interface AlarmCause {
  parameterKey: ParameterKey;
  type: AlarmType;
  /** `value` and `limit` are null for a sensor fault. */
  value: number | null;
  limit: number | null;
}

export interface AlarmRecord {
  /** Sequential, starting at 1. */
  id: number;
  cause: AlarmCause;
  raisedAtMs: number;
  clearedAtMs: number | null;
  acknowledgedBy: string | null;
  acknowledgedAtMs: number | null;
}

/** Returns the record in the wire format. */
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
