import type { ParameterKey } from '../parameters/parameter';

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

/** Returns the enabled limit that `value` lies beyond, or null. */
export function findViolatedLimit(
  value: number,
  limit: AlarmLimit,
): { type: 'low' | 'high'; value: number } | null {
  if (limit.lowEnabled && value < limit.low) {
    return { type: 'low', value: limit.low };
  }
  return limit.highEnabled && value > limit.high ? { type: 'high', value: limit.high } : null;
}
