import type { Alarm } from '../alarms/alarm';
import { isParameterKey, type Parameter } from '../parameters/parameter';
import { addMarkers, NO_MARKERS } from './alarmMarkers';
import { EMPTY_SERIES, type SeriesByKey, type TrendSeries } from './trend';
import { addSample, appendGap, mergeBuckets, replaceSeriesTail, sliceSeries } from './trendSeries';
import type { TrendQuery } from './trendView';

const MAX_BUCKET_COUNT = 1600;

/** What a chart holds: history from the controller, plus the polls since. */
export interface TrendData {
  seriesByKey: SeriesByKey;
  bucketMs: number;
  /** The time up to which the series are complete. */
  endMs: number;
}

export interface PollSnapshot {
  timeMs: number;
  parameters: readonly Pick<Parameter, 'key' | 'value' | 'updatedAt'>[];
}

/** Drops what lies before `visibleFromMs`, and halves the resolution when a series grows too long. */
export function appendPoll(data: TrendData, poll: PollSnapshot, visibleFromMs: number): TrendData {
  const { bucketMs, endMs } = data;
  const seriesByKey = { ...data.seriesByKey };
  for (const { key, value, updatedAt } of poll.parameters) {
    const series = seriesByKey[key];
    if (series) {
      const trimmedSeries = sliceSeries(
        series,
        bucketMs,
        { fromMs: visibleFromMs, toMs: Infinity },
        1,
      );
      seriesByKey[key] =
        value === null
          ? appendGap(trimmedSeries, { fromMs: endMs, toMs: poll.timeMs })
          : addSample(trimmedSeries, bucketMs, Date.parse(updatedAt), value);
    }
  }
  return limitBucketCount({ seriesByKey, bucketMs, endMs: poll.timeMs });
}

/** Applies `newSeriesByKey`, the response to a catch-up `query`. */
export function appendHistory(
  data: TrendData,
  query: TrendQuery,
  newSeriesByKey: SeriesByKey,
): TrendData {
  const seriesByKey: SeriesByKey = {};
  for (const key of Object.keys(newSeriesByKey).filter(isParameterKey)) {
    seriesByKey[key] = replaceSeriesTail(
      data.seriesByKey[key] ?? EMPTY_SERIES,
      query.fromMs,
      newSeriesByKey[key] ?? EMPTY_SERIES,
    );
  }
  return limitBucketCount({ seriesByKey, bucketMs: data.bucketMs, endMs: query.toMs });
}

export function markAlarms(data: TrendData, alarms: readonly Alarm[]): TrendData {
  return mapSeries(data, (series, key) => {
    const timesByType = alarms
      .filter(({ parameterKey }) => parameterKey === key)
      .map(({ type, raisedAt }): [string, number[]] => [type, [Date.parse(raisedAt)]]);
    return {
      ...series,
      alarmMarkers: addMarkers(series.alarmMarkers ?? NO_MARKERS, timesByType, data.bucketMs),
    };
  });
}

export function mapSeries(
  data: TrendData,
  convertSeries: (series: TrendSeries, key: string) => TrendSeries,
): TrendData {
  const entries = Object.entries<TrendSeries>(data.seriesByKey);
  return {
    ...data,
    seriesByKey: Object.fromEntries(
      entries.map(([key, series]) => [key, convertSeries(series, key)]),
    ),
  };
}

function limitBucketCount(data: TrendData): TrendData {
  if (
    Object.values<TrendSeries>(data.seriesByKey).every(
      (series) => series.bucketStartsMs.length <= MAX_BUCKET_COUNT,
    )
  ) {
    return data;
  }
  const bucketMs = 2 * data.bucketMs;
  return { ...mapSeries(data, (series) => mergeBuckets(series, bucketMs)), bucketMs };
}
