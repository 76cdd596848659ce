import type { ParameterKey } from './parameter';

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
