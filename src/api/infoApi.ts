import * as v from 'valibot';

import type { ControllerInfo } from '../domain/connection/controller';
import { nonEmptyStringSchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';

const infoSchema: v.GenericSchema<ControllerInfo> = v.object({
  id: nonEmptyStringSchema,
  name: nonEmptyStringSchema,
  firmwareVersion: nonEmptyStringSchema,
  advancedLicensed: v.boolean(),
  userNames: v.array(nonEmptyStringSchema),
});

export function fetchInfo(client: ApiClient, signal?: AbortSignal): Promise<ControllerInfo> {
  return client.sendRequest({ method: 'GET', path: '/info', responseSchema: infoSchema, signal });
}
