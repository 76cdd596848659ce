import type { Extent, ExtentsByKey, SeriesByKey, TrendSeries } from './trend';

/** Enough to estimate the spread of a series, and few enough to sort on every redraw. */
const SPREAD_SAMPLE_COUNT = 20;
const TRIMMED_SAMPLE_COUNT = 2;
/** How far an outlier lies beyond the usual values, as a multiple of their spread. */
const OUTLIER_DISTANCE_FACTOR = 3;

export function calculateExtent({
  minValues,
  maxValues,
}: Pick<TrendSeries, 'minValues' | 'maxValues'>): Extent | null {
  return minValues.length === 0
    ? null
    : { min: Math.min(...minValues), max: Math.max(...maxValues) };
}

export function calculateExtents(seriesByKey: SeriesByKey): ExtentsByKey {
  return Object.fromEntries(
    Object.entries<TrendSeries>(seriesByKey).map(([key, series]) => [key, calculateExtent(series)]),
  );
}

/** Returns the part of `extent` without the outliers of `series`, or null if there are none. */
export function findUsualExtent(
  series: TrendSeries,
  extent: Extent,
  minSpan: number,
): Extent | null {
  const { minValues, maxValues, lastValues } = series;
  const samples = new Float64Array(SPREAD_SAMPLE_COUNT)
    .map(
      (_, index) =>
        lastValues[Math.floor((index * lastValues.length) / SPREAD_SAMPLE_COUNT)] ?? NaN,
    )
    .sort();
  const low = samples[TRIMMED_SAMPLE_COUNT] ?? NaN;
  const high = samples[SPREAD_SAMPLE_COUNT - 1 - TRIMMED_SAMPLE_COUNT] ?? NaN;
  const distance = OUTLIER_DISTANCE_FACTOR * Math.max(minSpan, high - low);
  const isUsual = (value: number): boolean => low - distance <= value && value <= high + distance;
  if (isUsual(extent.min) && isUsual(extent.max)) {
    return null;
  }
  const usualValues = minValues.concat(maxValues).filter(isUsual);
  return calculateExtent({ minValues: usualValues, maxValues: usualValues });
}

export function clampValue(value: number, { min, max }: Extent): number {
  return Math.min(Math.max(value, min), max);
}
