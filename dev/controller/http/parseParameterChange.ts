import type { HonoRequest } from 'hono';
import { number, object, string } from 'yup';

import type { ControlLoop, ParameterChange } from '../simulation/controlLoop';
import { PARAMETER_MODELS } from '../simulation/parameterModels';
import { parseSingleFieldBody } from './parseBody';
import { RefusalError } from './RefusalError';

/** Returns the change in the request's body, if `controlLoop` accepts it in its current mode. */
export async function parseParameterChange(
  request: HonoRequest,
  controlLoop: ControlLoop,
): Promise<ParameterChange> {
  const { kind, label, modes } = PARAMETER_MODELS[controlLoop.key];
  const changeSchema = object({
    setpoint: number().min(controlLoop.min).max(controlLoop.max),
    mode: string().oneOf(modes),
    output: number().min(0).max(100),
    doseTimeSec: number().integer().min(1).max(60),
  });
  const body = await parseSingleFieldBody(request, changeSchema);

  if ('setpoint' in body && kind === 'contact') {
    throw new RefusalError('INVALID_REQUEST', `${label} has no setpoint.`);
  }
  if ('doseTimeSec' in body && kind !== 'contact') {
    throw new RefusalError('INVALID_REQUEST', `${label} has no dose time.`);
  }
  if ('output' in body && controlLoop.mode !== 'manual') {
    throw new RefusalError('INVALID_REQUEST', `${label} is not in manual mode.`);
  }
  return body as ParameterChange;
}
