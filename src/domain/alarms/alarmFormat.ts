import type { ParameterDescriptor } from '../parameters/parameter';
import { getValueFormat, isContactSensor } from '../parameters/parameterTraits';
import { formatExactQuantity, formatQuantity } from '../quantity';
import { formatDateTime, formatDuration } from '../timeFormat';
import { type Alarm, getAlarmDirection } from './alarm';

const DIRECTION_WORDS = { low: 'below', high: 'above' };

// In this file `parameter` is undefined for an alarm whose key the app does not know.

export function formatAlarmTitle(alarm: Alarm, parameter: ParameterDescriptor | undefined): string {
  const label = parameter?.label ?? alarm.parameterKey;
  switch (alarm.type) {
    case 'low':
    case 'high':
      return `${label} ${alarm.clearedAt === null ? 'is' : 'was'} ${alarm.type}`;
    case 'overshoot': {
      const direction = getAlarmDirection(alarm);
      return direction
        ? `${label} overshoot, ${DIRECTION_WORDS[direction]} setpoint`
        : `${label} overshoot`;
    }
    case 'sensorFault':
      return `${label} sensor fault`;
    default:
      return `${label} alarm (${alarm.type})`;
  }
}

export function formatAlarmCause(
  { type, value, limit, setpoint = null, isApproaching, clearedAt }: Alarm,
  parameter: ParameterDescriptor | undefined,
): string {
  if (type === 'sensorFault') {
    return 'The sensor stopped giving a reading.';
  }
  if (value === null || limit === null) {
    return 'The controller gave no details.';
  }
  if (!parameter) {
    return `${value} crossed the limit of ${limit}.`;
  }
  if (isContactSensor(parameter.key)) {
    return 'The sensor had contact for a minute or more.';
  }
  const format = getValueFormat(parameter);
  const valueText = formatQuantity(value, format);
  if (type === 'overshoot') {
    const side = DIRECTION_WORDS[value < limit ? 'low' : 'high'];
    const cause =
      setpoint === null
        ? `${valueText} was too far ${side} the setpoint.`
        : `${valueText} was more than ${formatQuantity(Math.abs(limit - setpoint), format)} ${side} the setpoint of ${formatQuantity(setpoint, format)}.`;
    return isApproaching
      ? `${cause} The value ${clearedAt === null ? 'is' : 'was'} on its way to a new setpoint.`
      : cause;
  }
  const limitText = formatExactQuantity(limit, format);
  return valueText === limitText
    ? `The value went just past the limit of ${limitText}.`
    : `${valueText} crossed the limit of ${limitText}.`;
}

export function formatAlarmDuration({ raisedAt, clearedAt }: Alarm): string {
  return clearedAt === null
    ? 'Still active'
    : `Lasted ${formatDuration(Date.parse(clearedAt) - Date.parse(raisedAt))}`;
}

export function formatAcknowledgement(
  { acknowledgedBy, acknowledgedAt }: Alarm,
  currentTimeMs: number,
): string {
  if (acknowledgedAt === null) {
    return 'Not acknowledged';
  }
  return `Acknowledged by ${acknowledgedBy ?? 'the controller'}, ${formatDateTime(Date.parse(acknowledgedAt), currentTimeMs)}`;
}

export function formatUnacknowledgedCount(alarmCount: number): string {
  return `${alarmCount} such alarms are not acknowledged.`;
}
