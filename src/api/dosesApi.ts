import type { PumpKey } from '../domain/parameters/parameter';
import { ignoredBodySchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';

export async function postDose(
  client: ApiClient,
  key: PumpKey,
  durationSec: number,
): Promise<void> {
  await client.sendRequest({
    method: 'POST',
    path: `/parameters/${key}/dose`,
    body: { durationSec },
    responseSchema: ignoredBodySchema,
  });
}

export async function deleteDose(client: ApiClient, key: PumpKey): Promise<void> {
  await client.sendRequest({
    method: 'DELETE',
    path: `/parameters/${key}/dose`,
    responseSchema: ignoredBodySchema,
  });
}
