import { nice, ticks } from 'd3-array';
import { scaleLog } from 'd3-scale';

import type { Extent } from '../trend/trend';
import { PLOT_PADDING } from './timeScale';

const MIN_TICK_SPACING = 36;
const FINE_TICK_COUNT = 10;

export interface ValueTick {
  y: number;
  label: string;
}

/** Maps the values from `min` to `max` to points from the top of a plot. */
export interface ValueScale extends Extent {
  ticks: ValueTick[];
  getY: (value: number) => number;
}

/** Covers `values` and at least `minSpan`, so that noise does not fill the plot. */
export function createLinearScale(
  values: readonly number[],
  minSpan: number,
  height: number,
): ValueScale {
  const tickCount = Math.floor(height / MIN_TICK_SPACING);
  // A low plot is labelled at its ends only, so these can be rounded more finely.
  const hasInnerTicks = tickCount >= 3;
  const [min, max] = nice(
    ...calculateDomain(values, minSpan),
    hasInnerTicks ? tickCount : FINE_TICK_COUNT,
  );
  const getY = (value: number): number =>
    PLOT_PADDING + ((max - value) / (max - min)) * (height - 2 * PLOT_PADDING);
  return {
    min,
    max,
    ticks: createTicks(hasInnerTicks ? ticks(min, max, tickCount) : [min, max], getY),
    getY,
  };
}

/** Covers the positive `values` with whole decades. */
export function createLogScale(values: readonly number[], height: number): ValueScale {
  const positiveValues = values.filter((value) => value > 0);
  const minValue = positiveValues.length === 0 ? 1 : Math.min(...positiveValues);
  const scale = scaleLog(
    [minValue, Math.max(2 * minValue, ...positiveValues)],
    [height - PLOT_PADDING, PLOT_PADDING],
  ).nice();
  const [min = 1, max = 10] = scale.domain();
  const hasInnerTicks = height >= 2 * MIN_TICK_SPACING;
  return {
    min,
    max,
    ticks: createTicks(
      hasInnerTicks ? scale.ticks(Math.round(Math.log10(max / min))) : [min, max],
      scale,
    ),
    getY: scale,
  };
}

function createTicks(values: readonly number[], getY: ValueScale['getY']): ValueTick[] {
  return values.map((value) => ({ y: getY(value), label: String(value) }));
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
