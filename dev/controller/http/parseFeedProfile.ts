import type { HonoRequest } from 'hono';
import { array, number, object, string } from 'yup';

import type { FeedProfile } from '../../../src/domain/feed/feedProfile';
import type { PumpKey } from '../../../src/domain/parameters/parameter';
import { parseBody } from './parseBody';
import { RefusalError } from './RefusalError';

const MAX_STEP_COUNT = 50;

const stepSchema = object({
  atMinute: number().integer().min(0).required(),
  ratePercent: number().min(0).max(100).required(),
}).noUnknown();

/** Returns the feed profile in the request's body, which must be that of the pump `key`. */
export async function parseFeedProfile(request: HonoRequest, key: PumpKey): Promise<FeedProfile> {
  const feedProfileSchema = object({
    pumpKey: string().oneOf([key]).required(),
    steps: array(stepSchema).max(MAX_STEP_COUNT).required(),
  });
  const feedProfile = await parseBody(request, feedProfileSchema);

  let previousMinute = -Infinity;
  for (const { atMinute } of feedProfile.steps) {
    if (atMinute <= previousMinute) {
      throw new RefusalError(
        'INVALID_REQUEST',
        `atMinute must be strictly ascending, got ${atMinute} after ${previousMinute}`,
      );
    }
    previousMinute = atMinute;
  }
  return feedProfile;
}
