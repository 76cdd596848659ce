import type { HonoRequest } from 'hono';
import { boolean, number, object, string } from 'yup';

import type { AlarmLimit } from '../../../src/domain/alarms/alarmLimit';
import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { parseBody } from './parseBody';
import { RefusalError } from './RefusalError';

/** Returns the limits in the request's body, which must be those of the parameter `key`. */
export async function parseAlarmLimit(
  request: HonoRequest,
  key: ParameterKey,
): Promise<AlarmLimit> {
  const alarmLimitSchema = object({
    parameterKey: string().oneOf([key]).required(),
    low: number().required(),
    high: number().required(),
    lowEnabled: boolean().required(),
    highEnabled: boolean().required(),
    overshootBand: number().min(0).required(),
  });
  const alarmLimit = await parseBody(request, alarmLimitSchema);

  const { low, high } = alarmLimit;
  if (low >= high) {
    throw new RefusalError(
      'INVALID_REQUEST',
      `low must be less than high, got low ${low} and high ${high}`,
    );
  }
  return alarmLimit;
}
