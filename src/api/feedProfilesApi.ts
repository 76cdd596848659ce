import { array, object, type Schema, string } from 'yup';

import type { FeedProfile } from '../domain/feedProfile';
import { PUMP_KEYS, type PumpKey } from '../domain/parameter';
import { finiteNumberSchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';

const feedProfileSchema: Schema<FeedProfile> = object({
  pumpKey: string().required().oneOf(PUMP_KEYS),
  steps: array(
    object({ atMinute: finiteNumberSchema, ratePercent: finiteNumberSchema }).required(),
  ).required(),
}).required();

export function fetchFeedProfile(client: ApiClient, key: PumpKey): Promise<FeedProfile> {
  return client.sendRequest({
    method: 'GET',
    path: `/feed-profiles/${key}`,
    responseSchema: feedProfileSchema,
  });
}

export function putFeedProfile(client: ApiClient, profile: FeedProfile): Promise<FeedProfile> {
  return client.sendRequest({
    method: 'PUT',
    path: `/feed-profiles/${profile.pumpKey}`,
    body: profile,
    responseSchema: feedProfileSchema,
  });
}
