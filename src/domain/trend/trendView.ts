import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { TimeRange } from './trend';

export const MIN_VIEW_DURATION_MS = 5 * MINUTE_MS;
const MAX_VIEW_DURATION_MS = 365 * 24 * HOUR_MS;

const VISIBLE_BUCKET_COUNT = 800;
/** Lets a line reach the chart's edge even when samples are 5 min apart. */
const MIN_MARGIN_MS = 6 * MINUTE_MS;
/** The fraction of a chart's width that a finger cannot resolve. */
const TOUCH_TOLERANCE_FRACTION = 0.02;
/** Covers what was polled less often than the values, or was in transit, when updates stopped. */
const CATCH_UP_OVERLAP_MS = 30 * SECOND_MS;
const ALARM_CONTEXT_MS = 30 * MINUTE_MS;

/** Which times a chart shows. `trailing` and `growing` end now and follow live values. */
export type TrendView =
  | { type: 'trailing'; durationMs: number }
  | { type: 'growing'; fromMs: number }
  | ({ type: 'fixed' } & TimeRange);

export const LAST_HOUR_VIEW: TrendView = { type: 'trailing', durationMs: HOUR_MS };

export interface TrendQuery extends TimeRange {
  bucketMs: number;
}

export function getVisibleRange(view: TrendView, currentTimeMs: number): TimeRange {
  switch (view.type) {
    case 'trailing':
      return { fromMs: currentTimeMs - view.durationMs, toMs: currentTimeMs };
    case 'growing':
      return {
        fromMs: Math.min(view.fromMs, currentTimeMs - MIN_VIEW_DURATION_MS),
        toMs: currentTimeMs,
      };
    case 'fixed':
      return { fromMs: view.fromMs, toMs: view.toMs };
  }
}

/** The controller accepts no time before 1970, where a clock that was never set starts. */
export function getQueryRange(view: TrendView, currentTimeMs: number): TimeRange {
  const { fromMs, toMs } = getVisibleRange(view, currentTimeMs);
  return { fromMs: Math.max(0, fromMs), toMs: Math.max(0, toMs) };
}

/** Covers the time since `data` ended, or returns null if loading the whole view is cheaper. */
export function createCatchUpQuery(
  { endMs, bucketMs }: { endMs: number; bucketMs: number },
  currentTimeMs: number,
): TrendQuery | null {
  const fromMs = Math.floor(Math.max(0, endMs - CATCH_UP_OVERLAP_MS) / bucketMs) * bucketMs;
  const bucketCount = (currentTimeMs - fromMs) / bucketMs;
  return bucketCount >= 0 && bucketCount < VISIBLE_BUCKET_COUNT
    ? { fromMs, toMs: currentTimeMs, bucketMs }
    : null;
}

/** Covers `range` and a margin with at most 1,600 buckets, whatever its duration. */
export function createTrendQuery({ fromMs, toMs }: TimeRange, currentTimeMs: number): TrendQuery {
  const bucketMs = Math.max(SECOND_MS, Math.ceil((toMs - fromMs) / VISIBLE_BUCKET_COUNT));
  const marginMs = Math.max(MIN_MARGIN_MS, 2 * bucketMs);
  return {
    fromMs: Math.floor(Math.max(0, fromMs - marginMs)),
    toMs: Math.ceil(Math.max(0, toMs, Math.min(toMs + marginMs, currentTimeMs))),
    bucketMs,
  };
}

/** A gesture that ends at the right edge of the data keeps following live values. */
export function createViewFromRange(range: TimeRange, currentTimeMs: number): TrendView {
  const durationMs = range.toMs - range.fromMs;
  const endsNow = currentTimeMs - range.toMs <= TOUCH_TOLERANCE_FRACTION * durationMs;
  return endsNow ? { type: 'trailing', durationMs } : { type: 'fixed', ...range };
}

/** Returns the times that a tap at `crosshairMs` may have aimed at. */
export function getCrosshairRange(crosshairMs: number, { fromMs, toMs }: TimeRange): TimeRange {
  const toleranceMs = TOUCH_TOLERANCE_FRACTION * (toMs - fromMs);
  return { fromMs: crosshairMs - toleranceMs, toMs: crosshairMs + toleranceMs };
}

export function createViewAroundTime(timeMs: number, currentTimeMs: number): TrendView {
  const fromMs = timeMs - ALARM_CONTEXT_MS;
  const toMs = timeMs + ALARM_CONTEXT_MS;
  return toMs > currentTimeMs ? { type: 'growing', fromMs } : { type: 'fixed', fromMs, toMs };
}

/** Moves `range` by a `fraction` of its duration, but not past `currentTimeMs`. */
export function panRange(
  { fromMs, toMs }: TimeRange,
  fraction: number,
  currentTimeMs: number,
): TimeRange {
  'worklet';
  const shiftMs = Math.min(fraction * (toMs - fromMs), currentTimeMs - toMs);
  return { fromMs: fromMs + shiftMs, toMs: toMs + shiftMs };
}

/** Magnifies `range` by `scale`. The time at `focalFraction` of its width keeps its position. */
export function zoomRange(
  { fromMs, toMs }: TimeRange,
  scale: number,
  focalFraction: number,
  currentTimeMs: number,
): TimeRange {
  'worklet';
  const durationMs = Math.min(
    Math.max((toMs - fromMs) / scale, MIN_VIEW_DURATION_MS),
    MAX_VIEW_DURATION_MS,
  );
  const focalTimeMs = fromMs + focalFraction * (toMs - fromMs);
  const newToMs = Math.min(focalTimeMs + (1 - focalFraction) * durationMs, currentTimeMs);
  return { fromMs: newToMs - durationMs, toMs: newToMs };
}
