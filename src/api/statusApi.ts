import * as v from 'valibot';

import { type ControllerStatus, RUN_STATES } from '../domain/run/status';
import { finiteNumberSchema, timestampSchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';

const statusSchema: v.GenericSchema<ControllerStatus> = v.object({
  currentTime: timestampSchema,
  bootedAt: timestampSchema,
  settingsRevision: v.optional(finiteNumberSchema),
  run: v.object({
    state: v.picklist(RUN_STATES),
    startedAt: v.nullable(timestampSchema),
    endedAt: v.nullable(timestampSchema),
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
