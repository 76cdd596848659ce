import { scaleLinear } from 'd3-scale';

import type { TimeRange } from '../trend/trend';

/** Keeps a line on the edge of a plot from being clipped. */
export const PLOT_PADDING = 4;

/** Returns the position in points at which `timeMs` is drawn. */
export function getTimeX(timeMs: number, { fromMs, toMs }: TimeRange, width: number): number {
  'worklet';
  return PLOT_PADDING + ((timeMs - fromMs) / (toMs - fromMs)) * (width - 2 * PLOT_PADDING);
}

/** The inverse of `getTimeX`, limited to `range`. */
export function getTimeAtX(x: number, { fromMs, toMs }: TimeRange, width: number): number {
  return scaleLinear([PLOT_PADDING, width - PLOT_PADDING], [fromMs, toMs]).clamp(true)(x);
}

/** Returns `range` plus the times that are drawn in the plot's padding. */
export function getDrawnRange({ fromMs, toMs }: TimeRange, width: number): TimeRange {
  const paddingMs = (PLOT_PADDING * (toMs - fromMs)) / (width - 2 * PLOT_PADDING);
  return { fromMs: fromMs - paddingMs, toMs: toMs + paddingMs };
}
