import type { Severity } from '../alarms/severity';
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

/** The starts of the buckets in which an alarm was raised, in ascending order. */
export type AlarmMarkers = Record<Severity, number[]>;

/** Columns of equal length, with one entry per bucket that holds a sample, in ascending order. */
export interface TrendSeries {
  bucketStartsMs: number[];
  minValues: number[];
  maxValues: number[];
  lastValues: number[];
  /** When the controller was off or the sensor was faulty, in ascending order. */
  gaps: TimeRange[];
  alarmMarkers?: AlarmMarkers;
}

/** A series with the duration of its buckets. */
export interface Trace {
  series: TrendSeries;
  bucketMs: number;
}

export type SeriesByKey = Partial<Record<ParameterKey, TrendSeries>>;

export interface Extent {
  min: number;
  max: number;
}

export type ExtentsByKey = Partial<Record<ParameterKey, Extent | null>>;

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

export function shiftRange({ fromMs, toMs }: TimeRange, offsetMs: number): TimeRange {
  return { fromMs: fromMs + offsetMs, toMs: toMs + offsetMs };
}

export function convertToTimestamps({ fromMs, toMs }: TimeRange): {
  from: Timestamp;
  to: Timestamp;
} {
  return { from: toTimestamp(fromMs), to: toTimestamp(toMs) };
}
