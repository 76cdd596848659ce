import type { ParameterKey } from '../parameters/parameter';
import { type Timestamp, toTimestamp } from '../time';

/** Epoch milliseconds on the controller's clock. */
export interface TimeRange {
  fromMs: number;
  toMs: number;
}

export interface Sample {
  timeMs: number;
  value: number;
}

/** Columns of equal length, with one entry per bucket that holds a sample, in ascending order. */
export interface TrendSeries {
  bucketStartsMs: number[];
  minValues: number[];
  maxValues: number[];
  lastValues: number[];
  /** When the controller was off or the sensor was faulty, in ascending order. */
  gaps: TimeRange[];
}

export type SeriesByKey = Partial<Record<ParameterKey, TrendSeries>>;

export interface Extent {
  min: number;
  max: number;
}

export type ExtentsByKey = Partial<Record<ParameterKey, Extent | null>>;

export const ALL_TIME: TimeRange = { fromMs: -Infinity, toMs: Infinity };

export const EMPTY_SERIES: TrendSeries = {
  bucketStartsMs: [],
  minValues: [],
  maxValues: [],
  lastValues: [],
  gaps: [],
};

export function isInRange(timeMs: number, { fromMs, toMs }: TimeRange): boolean {
  return fromMs <= timeMs && timeMs <= toMs;
}

export function convertToTimestamps({ fromMs, toMs }: TimeRange): {
  from: Timestamp;
  to: Timestamp;
} {
  return { from: toTimestamp(fromMs), to: toTimestamp(toMs) };
}
