import type { HonoRequest } from 'hono';
import { object, string } from 'yup';

import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { TimeRange } from '../../../src/domain/trend/trend';
import { isParameterKey } from '../simulation/parameterModels';
import { integerSchema } from './integerSchema';
import { RefusalError } from './RefusalError';
import { validateFields } from './validateFields';

const DEFAULT_BUCKET_COUNT = 1000;
const MAX_BUCKET_COUNT = 2000;

const trendQuerySchema = object({
  keys: string().required(),
  from: integerSchema.required(),
  to: integerSchema.required(),
  bucketMs: integerSchema,
});

interface TrendQuery {
  keys: ParameterKey[];
  range: TimeRange;
  bucketMs: number;
}

export async function parseTrendQuery(request: HonoRequest): Promise<TrendQuery> {
  const query = await validateFields('query', request.query(), trendQuerySchema);
  const keys = query.keys.split(',').map(parseKey);
  const range = parseRange(query.from, query.to);
  const bucketMs =
    query.bucketMs === undefined
      ? calculateDefaultBucketMs(range)
      : parseBucketMs(query.bucketMs, range);
  return { keys, range, bucketMs };
}

function parseKey(text: string): ParameterKey {
  if (!isParameterKey(text)) {
    throw new RefusalError('INVALID_REQUEST', `keys must list parameter keys, got "${text}"`);
  }
  return text;
}

function parseRange(from: string, to: string): TimeRange {
  const range = { fromMs: Number(from), toMs: Number(to) };
  if (range.fromMs > range.toMs) {
    throw new RefusalError('INVALID_REQUEST', `from must not exceed to, got ${from} and ${to}`);
  }
  return range;
}

function calculateDefaultBucketMs({ fromMs, toMs }: TimeRange): number {
  return Math.max(Math.ceil((toMs - fromMs) / DEFAULT_BUCKET_COUNT), 1);
}

function parseBucketMs(text: string, { fromMs, toMs }: TimeRange): number {
  const bucketMs = Number(text);
  if (bucketMs === 0) {
    throw new RefusalError('INVALID_REQUEST', 'bucketMs must be positive, got 0');
  }
  const bucketCount = Math.floor(toMs / bucketMs) - Math.floor(fromMs / bucketMs) + 1;
  if (bucketCount > MAX_BUCKET_COUNT) {
    throw new RefusalError(
      'INVALID_REQUEST',
      `from, to and bucketMs must give at most ${MAX_BUCKET_COUNT} buckets, got ${bucketCount}`,
    );
  }
  return bucketMs;
}
