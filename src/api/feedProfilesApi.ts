import * as v from 'valibot';

import type { FeedProfile } from '../domain/feed/feedProfile';
import { PUMP_KEYS, type PumpKey } from '../domain/parameters/parameter';
import { finiteNumberSchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';

export const feedProfileSchema: v.GenericSchema<FeedProfile> = v.object({
  pumpKey: v.picklist(PUMP_KEYS),
  steps: v.array(v.object({ atMinute: finiteNumberSchema, ratePercent: finiteNumberSchema })),
});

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
