import type { TimeRange } from '../trend/trend';
import { getTimeX } from './timeScale';

/** Closer markers overlap completely enough to be drawn as one. */
const MIN_MARKER_SPACING = 3;

/** Returns an SVG path of triangles that point down from the top edge, in points. */
export function buildMarkerPath(
  timesMs: readonly number[],
  range: TimeRange,
  width: number,
): string {
  let path = '';
  let nextX = 0;
  for (const timeMs of timesMs) {
    const x = Math.round(getTimeX(timeMs, range, width));
    if (x >= nextX && x <= width) {
      path += `M${x} 8l-5 -8h10z`;
      nextX = x + MIN_MARKER_SPACING;
    }
  }
  return path;
}
