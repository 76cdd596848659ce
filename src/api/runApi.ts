import type { Run } from '../domain/run/status';
import { ignoredBodySchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';

export async function putRunState(client: ApiClient, state: Run['state']): Promise<void> {
  await client.sendRequest({
    method: 'PUT',
    path: '/run',
    body: { state },
    responseSchema: ignoredBodySchema,
  });
}
