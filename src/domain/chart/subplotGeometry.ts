import { scaleLinear } from 'd3-scale';

import { ALL_TIME, type TimeRange, type TrendSeries } from '../trend/trend';
import { calculateExtent, sliceSeries } from '../trend/trendSeries';
import { buildLinePath } from './linePath';

export const LINE_WIDTH = 1.5;

/** Keeps a line on the edge, and a bucket that starts just before the range, from being clipped. */
const PLOT_PADDING = 4;
const MIN_TICK_SPACING = 36;

export interface SubplotInput {
  series: TrendSeries;
  bucketMs: number;
  range: TimeRange;
  /** The smallest range of the scale, so that noise does not fill the plot. */
  minSpan: number;
  /** Values that the scale must include, such as the setpoint. */
  referenceValues: readonly number[];
  /** `width` and `height` are in points. */
  width: number;
  height: number;
  pixelRatio: number;
}

export interface SubplotGeometry {
  /** In device pixels; everything else is in points. */
  path: string;
  ticks: { y: number; label: string }[];
  getY: (value: number) => number;
}

export function calculateSubplotGeometry(input: SubplotInput): SubplotGeometry {
  const { bucketMs, range, minSpan, referenceValues, width, height, pixelRatio } = input;
  const series = sliceSeries(input.series, bucketMs, range, 1);
  // The buckets outside the range count only if the line between them is all there is to see.
  const extent =
    calculateExtent(series, bucketMs, range) ?? calculateExtent(series, bucketMs, ALL_TIME);
  const valuesToShow = extent ? [extent.min, extent.max, ...referenceValues] : referenceValues;
  const tickCount = Math.floor(height / MIN_TICK_SPACING);
  // A low plot is labelled at its ends only, so these can be rounded more finely.
  const hasInnerTicks = tickCount >= 3;
  const scale = scaleLinear(calculateDomain(valuesToShow, minSpan), [
    height - PLOT_PADDING,
    PLOT_PADDING,
  ]).nice(hasInnerTicks ? tickCount : undefined);
  const [minValue = 0, maxValue = minSpan] = scale.domain();
  const tickValues = hasInnerTicks ? scale.ticks(tickCount) : [minValue, maxValue];
  return {
    path: buildLinePath(series, {
      range,
      leftX: PLOT_PADDING * pixelRatio,
      rightX: (width - PLOT_PADDING) * pixelRatio,
      minValue,
      maxValue,
      bottomY: scale(minValue) * pixelRatio,
      topY: scale(maxValue) * pixelRatio,
      strokeWidth: LINE_WIDTH * pixelRatio,
    }),
    ticks: tickValues.map((value) => ({ y: scale(value), label: String(value) })),
    getY: scale,
  };
}

/** Returns the position in points at which `timeMs` is drawn. */
export function getTimeX(timeMs: number, { fromMs, toMs }: TimeRange, width: number): number {
  'worklet';
  return PLOT_PADDING + ((timeMs - fromMs) / (toMs - fromMs)) * (width - 2 * PLOT_PADDING);
}

/** The inverse of `getTimeX`, limited to `range`. */
export function getTimeAtX(x: number, { fromMs, toMs }: TimeRange, width: number): number {
  return scaleLinear([PLOT_PADDING, width - PLOT_PADDING], [fromMs, toMs]).clamp(true)(x);
}

function calculateDomain(values: readonly number[], minSpan: number): [number, number] {
  if (values.length === 0) {
    return [0, minSpan];
  }
  const min = Math.min(...values);
  const max = Math.max(...values);
  if (max - min >= minSpan) {
    return [min, max];
  }
  const centeredMin = (min + max - minSpan) / 2;
  // A stopped pump or stirrer gets no negative scale.
  const domainMin = min >= 0 ? Math.max(0, centeredMin) : centeredMin;
  return [domainMin, domainMin + minSpan];
}
