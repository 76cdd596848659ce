import { array, mixed, object, type Schema } from 'yup';

import type { ParameterKey } from '../domain/parameter';
import { finiteNumberSchema } from '../domain/schemas';
import type { SeriesByKey, TrendSeries } from '../domain/trend';
import type { TrendQuery } from '../domain/trendView';
import type { ApiClient } from './ApiClient';
import { formatQuery } from './formatQuery';

/** A type guard, because yup's `array(number())` is hundreds of times slower per element. */
const columnSchema = mixed(
  (column): column is number[] => Array.isArray(column) && column.every(Number.isFinite),
).required();

const seriesSchema: Schema<TrendSeries> = object({
  bucketStartsMs: columnSchema.test({ name: 'ascending', skipAbsent: true, test: isAscending }),
  minValues: columnSchema,
  maxValues: columnSchema,
  lastValues: columnSchema,
  gaps: array(
    object({ fromMs: finiteNumberSchema, toMs: finiteNumberSchema }).required(),
  ).required(),
})
  .required()
  .test({ name: 'equalLengths', skipAbsent: true, test: hasEqualColumnLengths });

function isAscending(column: number[]): boolean {
  return column.every((value, index) => value > (column[index - 1] ?? -Infinity));
}

function hasEqualColumnLengths({
  bucketStartsMs,
  minValues,
  maxValues,
  lastValues,
}: Partial<TrendSeries>): boolean {
  return [minValues, maxValues, lastValues].every(
    (column) => column?.length === bucketStartsMs?.length,
  );
}

export async function fetchTrend(
  client: ApiClient,
  keys: readonly ParameterKey[],
  { fromMs, toMs, bucketMs }: TrendQuery,
  signal: AbortSignal,
): Promise<SeriesByKey> {
  const { series } = await client.sendRequest({
    method: 'GET',
    path: `/trend${formatQuery({ keys: keys.join(','), from: fromMs, to: toMs, bucketMs })}`,
    responseSchema: object({
      series: object(Object.fromEntries(keys.map((key) => [key, seriesSchema]))).required(),
    }).required(),
    signal,
  });
  return series;
}
