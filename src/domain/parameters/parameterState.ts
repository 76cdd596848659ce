import { median } from 'd3-array';

import { findRunningDose } from '../feed/dose';
import { SECOND_MS } from '../time';
import { isPump, type Parameter } from './parameter';

const MAX_VALUE_AGE_MS = 10 * SECOND_MS;

/** A value that froze before the controller's clock was set back has a time in the future. */
export function isParameterFrozen(parameter: Parameter, controllerTimeMs: number): boolean {
  return Math.abs(controllerTimeMs - Date.parse(parameter.updatedAt)) > MAX_VALUE_AGE_MS;
}

/** Uses the dose's end time, because `output` is 0 during a sensor fault. */
export function isPumpDosing(parameter: Parameter): boolean {
  return isPump(parameter) && findRunningDose(parameter, Date.parse(parameter.updatedAt)) !== null;
}

/** Returns whether the control loop is on, at any output, or the pump is dosing. */
export function isParameterRunning(parameter: Parameter): boolean {
  return parameter.mode !== 'off' || isPumpDosing(parameter);
}

/** Excludes a pump that is on at 0 %, except in `profile` mode, where a later step can start it. */
export function isPumpFeeding(parameter: Parameter): boolean {
  return isPump(parameter) && (parameter.output > 0 || parameter.mode === 'profile');
}

/** Returns the setpoint or the manual output, whichever the mode follows; 0 when it is off. */
export function getCommandedValue({ mode, setpoint, output }: Parameter): number {
  if (mode === 'off') {
    return 0;
  }
  return mode === 'auto' ? setpoint : output;
}

/** Uses the median, which neither a frozen nor a misdated parameter moves. */
export function estimateControllerTimeMs(parameters: readonly Parameter[]): number {
  return Math.round(median(parameters, ({ updatedAt }) => Date.parse(updatedAt)) ?? 0);
}
