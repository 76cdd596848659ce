import type { Parameter, ParameterKey } from '../parameters/parameter';
import { getMinChartSpan } from '../parameters/parameterTraits';

/** Foam and level use `highEnabled` only. */
export interface AlarmLimit {
  parameterKey: ParameterKey;
  low: number;
  high: number;
  lowEnabled: boolean;
  highEnabled: boolean;
  /** 0 disables the overshoot alarm. */
  overshootBand: number;
}

/** Returns the enabled limit that `value` equals or lies beyond, or null. */
export function findReachedLimit(
  value: number,
  limit: AlarmLimit,
): { type: 'low' | 'high'; value: number } | null {
  if (limit.lowEnabled && value <= limit.low) {
    return { type: 'low', value: limit.low };
  }
  return limit.highEnabled && value >= limit.high ? { type: 'high', value: limit.high } : null;
}

export function findAlarmLimit(
  limits: readonly AlarmLimit[],
  key: ParameterKey,
): AlarmLimit | undefined {
  return limits.find(({ parameterKey }) => parameterKey === key);
}

/** Returns whether the value is within the overshoot band or, without one, the smallest chart range. */
export function isAtSetpoint(parameter: Parameter, limit: AlarmLimit | undefined): boolean {
  const tolerance =
    limit && limit.overshootBand > 0 ? limit.overshootBand : getMinChartSpan(parameter);
  return parameter.value !== null && Math.abs(parameter.value - parameter.setpoint) <= tolerance;
}
