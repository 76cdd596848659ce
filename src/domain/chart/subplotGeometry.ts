import { calculateExtent } from '../trend/extent';
import { interpolateValue } from '../trend/traceValues';
import type { TimeRange, Trace } from '../trend/trend';
import { clampSeries, listBuckets, sliceSeries } from '../trend/trendSeries';
import { buildLinePath } from './linePath';
import { getDrawnRange, getTimeX, PLOT_PADDING } from './timeScale';
import { createLinearScale, createLogScale, type ValueScale } from './valueScale';

export const LINE_WIDTH = 2;

export interface SubplotContent extends Trace {
  /** Another run's values, at this run's times. */
  comparison?: Trace;
  /** A line by default. `logPoints` omits values of 0. */
  drawing?: 'points' | 'logPoints';
  /** The smallest range of the scale. */
  minSpan: number;
  /** Replaces the drawn values as what the scale must include. The line is cut off at the scale's ends. */
  fittedValues?: readonly number[];
}

export interface SubplotInput extends SubplotContent {
  range: TimeRange;
  /** Further values that the scale must include, such as the setpoint. */
  referenceValues: readonly number[];
  /** `width`, `height` and `lineWidth` are in points. */
  width: number;
  height: number;
  lineWidth?: number;
  pixelRatio: number;
}

export interface SubplotGeometry extends ValueScale {
  /** The paths are in device pixels; everything else is in points. */
  path: string;
  comparisonPath: string | undefined;
}

export function calculateSubplotGeometry(input: SubplotInput): SubplotGeometry {
  const { comparison, drawing, fittedValues, minSpan, referenceValues, height } = input;
  const traces = comparison ? [input, comparison] : [input];
  const values = referenceValues.concat(
    fittedValues ?? traces.flatMap((trace) => listDrawnValues(trace, input)),
  );
  const scale =
    drawing === 'logPoints'
      ? createLogScale(values, height)
      : createLinearScale(values, minSpan, height);
  return {
    ...scale,
    path: buildPath(input, scale, input),
    comparisonPath: comparison && buildPath(comparison, scale, input),
  };
}

/** Returns every point or, for a line, its extremes and the values at which it leaves the plot. */
function listDrawnValues(
  { series, bucketMs }: Trace,
  { drawing, range, width }: SubplotInput,
): number[] {
  const drawnRange = getDrawnRange(range, width);
  const drawnSeries = sliceSeries(series, bucketMs, drawnRange, 0);
  if (drawing) {
    return drawnSeries.lastValues;
  }
  const extent = calculateExtent(drawnSeries);
  return [
    extent?.min,
    extent?.max,
    interpolateValue(series, drawnRange.fromMs),
    interpolateValue(series, drawnRange.toMs),
  ].filter((value) => typeof value === 'number');
}

function buildPath(
  { series, bucketMs }: Trace,
  { min, max, getY }: ValueScale,
  { drawing, fittedValues, range, width, lineWidth = LINE_WIDTH, pixelRatio }: SubplotInput,
): string {
  if (drawing) {
    // A round line cap turns each short segment into a dot.
    return listBuckets(sliceSeries(series, bucketMs, range, 0))
      .filter(({ last }) => Number.isFinite(getY(last)))
      .map(
        ({ startMs, last }) =>
          `M${Math.round(getTimeX(startMs, range, width) * pixelRatio)} ${Math.round(getY(last) * pixelRatio)}h0.1`,
      )
      .join('');
  }
  const drawnSeries = sliceSeries(series, bucketMs, range, 1);
  return buildLinePath(fittedValues ? clampSeries(drawnSeries, { min, max }) : drawnSeries, {
    range,
    leftX: PLOT_PADDING * pixelRatio,
    rightX: (width - PLOT_PADDING) * pixelRatio,
    minValue: min,
    maxValue: max,
    bottomY: getY(min) * pixelRatio,
    topY: getY(max) * pixelRatio,
    strokeWidth: lineWidth * pixelRatio,
  });
}
