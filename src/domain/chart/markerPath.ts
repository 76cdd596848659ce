import type { TimeRange } from '../trend/trend';
import { getTimeX } from './timeScale';

/** Closer markers overlap completely enough to be drawn as one. */
const MIN_MARKER_SPACING = 3;

/** Returns an SVG path of triangles that point down into a plot at `top`, in points. */
export function buildMarkerPath(
  timesMs: readonly number[],
  range: TimeRange,
  width: number,
  top: number,
): string {
  let path = '';
  let nextX = 0;
  for (const timeMs of timesMs) {
    const x = Math.round(getTimeX(timeMs, range, width));
    if (x >= nextX && x <= width) {
      path += `M${x} ${top + 3}l-5 -8h10z`;
      nextX = x + MIN_MARKER_SPACING;
    }
  }
  return path;
}

/** Returns an SVG path of diamonds below `top`, in points. */
export function buildEventPath(
  timesMs: readonly number[],
  range: TimeRange,
  width: number,
  top: number,
): string {
  return timesMs
    .map((timeMs) => `M${Math.round(getTimeX(timeMs, range, width))} ${top}l4 4l-4 4l-4 -4z`)
    .join('');
}
