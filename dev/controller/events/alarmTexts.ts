import type { AlarmType } from '../../../src/domain/alarms/alarm';
import type { AlarmCause } from '../alarms/alarmRecord';
import { PARAMETER_MODELS } from '../simulation/parameterModels';

const ALARM_TYPE_LABELS: Record<AlarmType, string> = {
  low: 'low',
  high: 'high',
  overshoot: 'overshoot',
  sensorFault: 'sensor fault',
};

/** Returns null if `alarmCount` is 0. */
export function describeAcknowledgement(cause: AlarmCause, alarmCount: number): string | null {
  if (alarmCount === 0) {
    return null;
  }
  const subject = `${PARAMETER_MODELS[cause.parameterKey].label} ${ALARM_TYPE_LABELS[cause.type]}`;
  return alarmCount === 1
    ? `${subject} alarm acknowledged`
    : `${alarmCount} ${subject} alarms acknowledged`;
}
