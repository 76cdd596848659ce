import { array, boolean, lazy, object, type Schema, string } from 'yup';

import type { AlarmLimit } from '../domain/alarmLimit';
import { isParameterKey, PARAMETER_KEYS } from '../domain/parameter';
import { finiteNumberSchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';

const alarmLimitSchema: Schema<AlarmLimit> = object({
  parameterKey: string().required().oneOf(PARAMETER_KEYS),
  low: finiteNumberSchema,
  high: finiteNumberSchema,
  lowEnabled: boolean().required(),
  highEnabled: boolean().required(),
  overshootBand: finiteNumberSchema,
}).required();

const alarmLimitListSchema = array(
  lazy((entry: { parameterKey?: unknown } | null) =>
    hasKnownKey(entry)
      ? alarmLimitSchema
      : object({ parameterKey: string().required() }).required(),
  ),
).required();

function hasKnownKey(entry: { parameterKey?: unknown } | null): entry is AlarmLimit {
  return isParameterKey(entry?.parameterKey);
}

/** Returns the limits of the parameters that the app knows. */
export async function fetchAlarmLimits(client: ApiClient): Promise<AlarmLimit[]> {
  const entries = await client.sendRequest({
    method: 'GET',
    path: '/alarm-limits',
    responseSchema: alarmLimitListSchema,
  });
  return entries.filter(hasKnownKey);
}

export function putAlarmLimit(client: ApiClient, limit: AlarmLimit): Promise<AlarmLimit> {
  return client.sendRequest({
    method: 'PUT',
    path: `/alarm-limits/${limit.parameterKey}`,
    body: limit,
    responseSchema: alarmLimitSchema,
  });
}
