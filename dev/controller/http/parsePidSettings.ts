import type { HonoRequest } from 'hono';
import { number, object, string } from 'yup';

import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { PidSettings } from '../../../src/domain/parameters/pid';
import { parseBody } from './parseBody';

/** Returns the settings in the request's body, which must be those of the parameter `key`. */
export function parsePidSettings(request: HonoRequest, key: ParameterKey): Promise<PidSettings> {
  const pidSettingsSchema = object({
    parameterKey: string().oneOf([key]).required(),
    p: number().moreThan(0).required(),
    i: number().min(0).required(),
    d: number().min(0).required(),
    deadband: number().min(0).required(),
  });
  return parseBody(request, pidSettingsSchema);
}
