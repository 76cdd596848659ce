import * as v from 'valibot';

import { PARAMETER_KEYS, type ParameterKey } from '../domain/parameters/parameter';
import type { PidSettings } from '../domain/parameters/pid';
import { finiteNumberSchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';

const pidSchema: v.GenericSchema<PidSettings> = v.object({
  parameterKey: v.picklist(PARAMETER_KEYS),
  p: finiteNumberSchema,
  i: finiteNumberSchema,
  d: finiteNumberSchema,
  deadband: finiteNumberSchema,
});

export function fetchPid(client: ApiClient, key: ParameterKey): Promise<PidSettings> {
  return client.sendRequest({ method: 'GET', path: `/pid/${key}`, responseSchema: pidSchema });
}

export function putPid(client: ApiClient, settings: PidSettings): Promise<PidSettings> {
  return client.sendRequest({
    method: 'PUT',
    path: `/pid/${settings.parameterKey}`,
    body: settings,
    responseSchema: pidSchema,
  });
}
