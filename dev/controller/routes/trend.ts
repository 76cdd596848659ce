import { rollup } from 'd3-array';
import type { Hono } from 'hono';
import * as v from 'valibot';

import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { TimeRange, TrendSeries } from '../../../src/domain/trend/trend';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import { createListSchema, integerTextSchema, parseInput } from '../http/validation';
import { PARAMETER_KEYS } from '../parameters';
import type { ControllerState } from '../state';

const DEFAULT_BUCKET_COUNT = 1000;
const MAX_BUCKET_COUNT = 2000;
/** Three decimals, one more than the finest displayed digit. */
const ROUNDING_FACTOR = 1000;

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
    const range = { fromMs: from, toMs: Math.min(to, state.currentTimeMs) };
    const entries = keys.map((key) => [key, readSeries(state, key, range, bucketMs)] as const);
    return context.json({ series: Object.fromEntries(entries) });
  });
}

function readSeries(
  { history, alarmLog, currentTimeMs }: ControllerState,
  key: ParameterKey,
  range: TimeRange,
  bucketMs: number,
): TrendSeries & { alarmStartsMs: Record<string, number[]> } {
  const getBucketStartMs = (timeMs: number): number => timeMs - (timeMs % bucketMs);
  const buckets: { startMs: number; min: number; max: number; last: number }[] = [];
  history.visitSamples(key, range, (timeMs, value) => {
    const bucket = buckets.at(-1);
    if (bucket && timeMs < bucket.startMs + bucketMs) {
      bucket.min = Math.min(bucket.min, value);
      bucket.max = Math.max(bucket.max, value);
      bucket.last = value;
    } else {
      buckets.push({ startMs: getBucketStartMs(timeMs), min: value, max: value, last: value });
    }
  });
  const alarmStartsByType = rollup(
    alarmLog.listAlarmsRaisedIn(range).filter(({ parameterKey }) => parameterKey === key),
    (alarms) => [...new Set(alarms.map(({ raisedAt }) => getBucketStartMs(Date.parse(raisedAt))))],
    ({ type }) => type,
  );
  return {
    bucketStartsMs: buckets.map(({ startMs }) => startMs),
    minValues: buckets.map(({ min }) => roundValue(min)),
    maxValues: buckets.map(({ max }) => roundValue(max)),
    lastValues: buckets.map(({ last }) => roundValue(last)),
    gaps: history
      .listGaps(key)
      .map((gap) => ({ ...gap, toMs: Math.min(gap.toMs, currentTimeMs) }))
      .filter((gap) => gap.fromMs <= range.toMs && gap.toMs >= range.fromMs),
    alarmStartsMs: Object.fromEntries(alarmStartsByType),
  };
}

function roundValue(value: number): number {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}
