import type { ApiClient } from '../../../api/ApiClient';
import { fetchTrend } from '../../../api/trendApi';
import type { ParameterKey } from '../../../domain/parameters/parameter';
import type { TimeRange } from '../../../domain/trend/trend';
import { appendHistory, type TrendData } from '../../../domain/trend/trendData';
import { createCatchUpQuery, createTrendQuery } from '../../../domain/trend/trendView';

interface TrendDataRequest {
  keys: readonly ParameterKey[];
  range: TimeRange;
  /** The latest time to fetch. */
  endMs: number;
  /** Earlier data of the same view, which is continued if that is cheaper than a reload. */
  loadedData: TrendData | null;
}

export async function fetchTrendData(
  client: ApiClient,
  { keys, range, endMs, loadedData }: TrendDataRequest,
  signal: AbortSignal,
): Promise<TrendData> {
  const catchUpQuery = loadedData && createCatchUpQuery(loadedData, endMs);
  const query = catchUpQuery ?? createTrendQuery(range, endMs);
  const seriesByKey = keys.length === 0 ? {} : await fetchTrend(client, keys, query, signal);
  return loadedData && catchUpQuery
    ? appendHistory(loadedData, query, seriesByKey)
    : { seriesByKey, bucketMs: query.bucketMs, endMs: query.toMs };
}
