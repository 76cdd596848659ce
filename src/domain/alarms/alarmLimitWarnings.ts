import { getFactorWarning } from '../input/plausibility';
import type { Parameter } from '../parameters/parameter';
import { formatField, getFieldRange } from '../parameters/parameterChange';
import { getValueFormat, isContactSensor, PARAMETER_TRAITS } from '../parameters/parameterTraits';
import { formatExactQuantity, formatRange } from '../quantity';
import type { AlarmDirection } from './alarm';
import type { AlarmLimit } from './alarmLimit';
import { formatOvershootBand } from './alarmLimitForm';

const MAX_ROUTINE_FACTOR = 5;

export function getDisabledAlarmsWarning(
  oldLimit: AlarmLimit,
  newLimit: AlarmLimit,
  isRunInProgress: boolean,
): string | null {
  const disabledAlarms = [
    oldLimit.lowEnabled && !newLimit.lowEnabled && 'low',
    oldLimit.highEnabled && !newLimit.highEnabled && 'high',
    oldLimit.overshootBand > 0 && newLimit.overshootBand === 0 && 'overshoot',
  ].filter((alarmType) => alarmType !== false);
  if (!isRunInProgress || disabledAlarms.length === 0) {
    return null;
  }
  return `A run is in progress. Nobody will get ${disabledAlarms.join(' or ')} alarms for ${PARAMETER_TRAITS[newLimit.parameterKey].noun}.`;
}

/** Checks the limits that `newLimit` changes or enables. */
export function listLimitWarnings(
  parameter: Parameter,
  oldLimit: AlarmLimit,
  newLimit: AlarmLimit,
): string[] {
  const changedSides = (['low', 'high'] as const).filter(
    (side) =>
      newLimit[`${side}Enabled`] &&
      (newLimit[side] !== oldLimit[side] || !oldLimit[`${side}Enabled`]),
  );
  const warnings = changedSides.flatMap(
    (side) =>
      getSideWarning(parameter, side, newLimit[side]) ??
      getFactorWarning(`${side} limit`, oldLimit[side], newLimit[side], MAX_ROUTINE_FACTOR) ??
      [],
  );
  return [...warnings, getBandWarning(parameter, oldLimit, newLimit)].filter(
    (warning) => warning !== null,
  );
}

function getBandWarning(
  parameter: Parameter,
  { overshootBand: oldBand }: AlarmLimit,
  newLimit: AlarmLimit,
): string | null {
  const newBand = newLimit.overshootBand;
  return newBand !== oldBand && newBand >= (parameter.max - parameter.min) / 4
    ? `A band of ${formatOvershootBand(newLimit, parameter)} is so wide that it may never raise an alarm.`
    : getFactorWarning('band', oldBand, newBand, MAX_ROUTINE_FACTOR);
}

function getSideWarning(parameter: Parameter, side: AlarmDirection, value: number): string | null {
  const { key, setpoint, min, max } = parameter;
  if (isContactSensor(key)) {
    return null;
  }
  const subject = `A ${side} limit of ${formatExactQuantity(value, getValueFormat(parameter))}`;
  if (side === 'low' ? value >= setpoint : value <= setpoint) {
    return `${subject} excludes the setpoint of ${formatField(parameter, 'setpoint')}. Holding that will raise an alarm.`;
  }
  if (value < min || value === 0 || value > max) {
    return `${subject} may never be reached: this vessel’s range is ${formatRange(getFieldRange(parameter, 'setpoint'))}.`;
  }
  return null;
}
