import { object, type Schema, string } from 'yup';

import { timestampSchema } from '../domain/schemas';
import { type ControllerStatus, RUN_STATES } from '../domain/status';
import type { ApiClient } from './ApiClient';

const statusSchema: Schema<ControllerStatus> = object({
  currentTime: timestampSchema,
  bootedAt: timestampSchema,
  run: object({
    state: string().required().oneOf(RUN_STATES),
    startedAt: timestampSchema.nullable(),
    endedAt: timestampSchema.nullable(),
  }).required(),
}).required();

export function fetchStatus(client: ApiClient, signal?: AbortSignal): Promise<ControllerStatus> {
  return client.sendRequest({
    method: 'GET',
    path: '/status',
    responseSchema: statusSchema,
    signal,
  });
}
