import type { ParameterKey } from './parameter';

export interface PidSettings {
  parameterKey: ParameterKey;
  /** The gain: percent of output per unit of deviation. */
  p: number;
  /** Seconds; 0 disables the integral term. */
  i: number;
  /** Seconds. */
  d: number;
  /** In the parameter's unit. */
  deadband: number;
}
