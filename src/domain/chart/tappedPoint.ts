import { least } from 'd3-array';

import { clampValue } from '../trend/extent';
import type { Sample, Trace } from '../trend/trend';
import { listBuckets, sliceSeries } from '../trend/trendSeries';
import type { SubplotInput } from './subplotGeometry';
import { getTimeAtX, getTimeX } from './timeScale';
import type { ValueScale } from './valueScale';

/** Half a gloved finger's width, in points. */
const SNAP_DISTANCE = 24;

export interface TappedPoint {
  timeMs: number;
  /** Null if no bucket is under the finger. */
  value: number | null;
  isComparison: boolean;
}

/** Returns the bucket minimum or maximum that is nearest to a tap at `x`, `y` in the plot. */
export function findTappedPoint(
  input: SubplotInput,
  scale: ValueScale,
  x: number,
  y: number,
): TappedPoint {
  const { comparison, range, width } = input;
  const fingerRange = {
    fromMs: getTimeAtX(x - SNAP_DISTANCE, range, width),
    toMs: getTimeAtX(x + SNAP_DISTANCE, range, width),
  };

  function listCandidates(
    { series, bucketMs }: Trace,
    isComparison: boolean,
  ): (TappedPoint & Sample)[] {
    return listBuckets(sliceSeries(series, bucketMs, fingerRange, 0)).flatMap(
      ({ startMs, min, max }) =>
        [min, max]
          .filter((value) => Number.isFinite(scale.getY(value)))
          .map((value) => ({ timeMs: Math.max(startMs, range.fromMs), value, isComparison })),
    );
  }

  const nearestPoint = least(
    [...listCandidates(input, false), ...(comparison ? listCandidates(comparison, true) : [])],
    ({ timeMs, value }) =>
      Math.hypot(getTimeX(timeMs, range, width) - x, getDrawnY(value, scale) - y),
  );
  return nearestPoint ?? { timeMs: getTimeAtX(x, range, width), value: null, isComparison: false };
}

/** A value beyond a fitted scale is drawn at the scale's end. */
export function getDrawnY(value: number, scale: ValueScale): number {
  return scale.getY(clampValue(value, scale));
}
