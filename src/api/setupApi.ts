import { ignoredBodySchema } from '../domain/schemas';
import type { SetupChange } from '../domain/setup/setupChange';
import type { ApiClient } from './ApiClient';

export async function putSetup(client: ApiClient, change: SetupChange): Promise<void> {
  await client.sendRequest({
    method: 'PUT',
    path: '/setup',
    body: change,
    responseSchema: ignoredBodySchema,
  });
}
