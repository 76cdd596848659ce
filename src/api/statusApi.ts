import * as v from 'valibot';

import { type ControllerStatus, RUN_STATES } from '../domain/run/status';
import { finiteNumberSchema, nonEmptyStringSchema, timestampSchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';

const statusSchema: v.GenericSchema<ControllerStatus> = v.object({
  currentTime: timestampSchema,
  bootedAt: timestampSchema,
  settingsRevision: v.optional(finiteNumberSchema),
  run: v.object({
    state: v.picklist(RUN_STATES),
    startedAt: v.nullable(timestampSchema),
    endedAt: v.nullable(timestampSchema),
    id: v.optional(nonEmptyStringSchema),
    name: v.optional(v.string()),
    startVolumeMl: v.optional(finiteNumberSchema),
    sampledVolumeMl: v.optional(finiteNumberSchema),
  }),
});

export function fetchStatus(client: ApiClient, signal?: AbortSignal): Promise<ControllerStatus> {
  return client.sendRequest({
    method: 'GET',
    path: '/status',
    responseSchema: statusSchema,
    signal,
  });
}
