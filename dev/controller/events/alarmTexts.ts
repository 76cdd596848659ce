import type { AlarmType } from '../../../src/domain/alarms/alarm';
import type { AlarmRecord } from '../alarms/alarmRecord';
import { PARAMETER_MODELS } from '../simulation/parameterModels';

const ALARM_TYPE_LABELS: Record<AlarmType, string> = {
  low: 'low',
  high: 'high',
  overshoot: 'overshoot',
  sensorFault: 'sensor fault',
};

/** Takes the alarm before the write, and returns null if it is already acknowledged. */
export function describeAcknowledgement({ cause, acknowledgedAtMs }: AlarmRecord): string | null {
  if (acknowledgedAtMs !== null) {
    return null;
  }
  const { label } = PARAMETER_MODELS[cause.parameterKey];
  return `${label} ${ALARM_TYPE_LABELS[cause.type]} alarm acknowledged`;
}
