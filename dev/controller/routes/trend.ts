import type { Hono } from 'hono';
import * as v from 'valibot';

import type { SeriesByKey } from '../../../src/domain/trend/trend';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import { createListSchema, integerTextSchema, parseInput } from '../http/validation';
import { PARAMETER_KEYS } from '../simulation/parameterModels';
import type { ControllerState } from '../state';
import { readSeries } from './trendSeries';

const DEFAULT_BUCKET_COUNT = 1000;
const MAX_BUCKET_COUNT = 2000;

const trendQuerySchema = v.pipe(
  v.strictObject({
    keys: createListSchema(PARAMETER_KEYS),
    from: integerTextSchema,
    to: integerTextSchema,
    bucketMs: v.optional(v.pipe(integerTextSchema, v.minValue(1))),
  }),
  v.check(({ from, to }) => from <= to, 'from must not exceed to'),
);

export function addTrendRoutes(router: Hono, state: ControllerState): void {
  router.get('/trend', requireRole(state, 'viewer'), (context) => {
    const query = parseInput(context.req.query(), trendQuerySchema);
    const { keys, from, to } = query;
    const bucketMs = query.bucketMs ?? Math.max(Math.ceil((to - from) / DEFAULT_BUCKET_COUNT), 1);
    const bucketCount = Math.floor(to / bucketMs) - Math.floor(from / bucketMs) + 1;
    if (bucketCount > MAX_BUCKET_COUNT) {
      const message = `bucketMs must give at most ${MAX_BUCKET_COUNT} buckets, got ${bucketCount}`;
      throw new RefusalError('INVALID_REQUEST', message);
    }
    const series: SeriesByKey = {};
    for (const key of keys) {
      series[key] ??= readSeries(state, key, { fromMs: from, toMs: to }, bucketMs);
    }
    return context.json({ series });
  });
}
