import * as v from 'valibot';

import type { AlarmLimit } from '../domain/alarms/alarmLimit';
import { PARAMETER_KEYS } from '../domain/parameters/parameter';
import { finiteNumberSchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';
import { createPerParameterSchema } from './perParameterSchema';

export const alarmLimitSchema: v.GenericSchema<AlarmLimit> = v.object({
  parameterKey: v.picklist(PARAMETER_KEYS),
  low: finiteNumberSchema,
  high: finiteNumberSchema,
  lowEnabled: v.boolean(),
  highEnabled: v.boolean(),
  overshootBand: finiteNumberSchema,
});

export const alarmLimitListSchema = createPerParameterSchema(alarmLimitSchema);

export function fetchAlarmLimits(client: ApiClient): Promise<AlarmLimit[]> {
  return client.sendRequest({
    method: 'GET',
    path: '/alarm-limits',
    responseSchema: alarmLimitListSchema,
  });
}

export function putAlarmLimit(client: ApiClient, limit: AlarmLimit): Promise<AlarmLimit> {
  return client.sendRequest({
    method: 'PUT',
    path: `/alarm-limits/${limit.parameterKey}`,
    body: limit,
    responseSchema: alarmLimitSchema,
  });
}
