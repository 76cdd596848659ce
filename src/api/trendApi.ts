import * as v from 'valibot';

import type { ParameterKey } from '../domain/parameters/parameter';
import { finiteNumberSchema } from '../domain/schemas';
import { addMarkers, NO_MARKERS } from '../domain/trend/alarmMarkers';
import type { SeriesByKey, TrendSeries } from '../domain/trend/trend';
import type { TrendQuery } from '../domain/trend/trendView';
import type { ApiClient } from './ApiClient';
import { formatQuery } from './formatQuery';

/** One pass over the column, which is several times faster than a schema for each element. */
const columnSchema = v.custom<number[]>(
  (column) => Array.isArray(column) && column.every(Number.isFinite),
);

const seriesSchema: v.GenericSchema<unknown, TrendSeries> = v.pipe(
  v.object({
    bucketStartsMs: v.pipe(columnSchema, v.check(isAscending)),
    minValues: columnSchema,
    maxValues: columnSchema,
    lastValues: columnSchema,
    gaps: v.array(v.object({ fromMs: finiteNumberSchema, toMs: finiteNumberSchema })),
    alarmStartsMs: v.optional(v.record(v.string(), columnSchema), {}),
  }),
  v.transform(({ alarmStartsMs, ...series }): TrendSeries => ({
    ...series,
    alarmMarkers: addMarkers(NO_MARKERS, Object.entries(alarmStartsMs), 1),
  })),
  v.check(hasEqualColumnLengths),
);

function isAscending(column: number[]): boolean {
  return column.every((value, index) => value > (column[index - 1] ?? -Infinity));
}

function hasEqualColumnLengths({
  bucketStartsMs,
  minValues,
  maxValues,
  lastValues,
}: TrendSeries): boolean {
  return [minValues, maxValues, lastValues].every(
    (column) => column.length === bucketStartsMs.length,
  );
}

export async function fetchTrend(
  client: ApiClient,
  keys: readonly ParameterKey[],
  { fromMs, toMs, bucketMs }: TrendQuery,
  signal?: AbortSignal,
): Promise<SeriesByKey> {
  const { series } = await client.sendRequest({
    method: 'GET',
    path: `/trend${formatQuery({ keys: keys.join(','), from: fromMs, to: toMs, bucketMs })}`,
    responseSchema: v.object({
      series: v.object(Object.fromEntries(keys.map((key) => [key, seriesSchema]))),
    }),
    signal,
  });
  return series;
}
