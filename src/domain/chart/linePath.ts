import { bisectRight, pairs } from 'd3-array';

import type { TimeRange, TrendSeries } from '../trend/trend';

/** Maps times and values to device pixels, with y growing downward. */
export interface PixelMapping {
  range: TimeRange;
  leftX: number;
  rightX: number;
  minValue: number;
  maxValue: number;
  bottomY: number;
  topY: number;
  strokeWidth: number;
}

/** Returns an SVG path through every bucket's minimum and maximum, interrupted at gaps. */
export function buildLinePath(series: TrendSeries, mapping: PixelMapping): string {
  const { bucketStartsMs, gaps } = series;
  const breakIndexes = gaps.map((gap) => bisectRight(bucketStartsMs, gap.fromMs));
  return pairs([0, ...breakIndexes, bucketStartsMs.length])
    .filter(([startIndex, endIndex]) => startIndex < endIndex)
    .map(([startIndex, endIndex]) => buildSegment(series, startIndex, endIndex, mapping))
    .join('');
}

/**
 * Draws the minimum and the maximum of each column of buckets, or one point if the stroke covers both.
 * This loop dominates a redraw, so it calls no scale and formats only integers.
 */
function buildSegment(
  { bucketStartsMs, minValues, maxValues, lastValues }: TrendSeries,
  startIndex: number,
  endIndex: number,
  { range, leftX, rightX, minValue, maxValue, bottomY, topY, strokeWidth }: PixelMapping,
): string {
  const pixelsPerMs = (rightX - leftX) / (range.toMs - range.fromMs);
  const pixelsPerUnit = (topY - bottomY) / (maxValue - minValue);
  const columnMs = strokeWidth / pixelsPerMs;
  // Adding 0.5 makes the truncation by `| 0` round to the nearest pixel.
  const xOffset = leftX - range.fromMs * pixelsPerMs + 0.5;
  const yOffset = bottomY - minValue * pixelsPerUnit + 0.5;

  const coordinates: number[] = [];
  let index = startIndex;
  while (index < endIndex) {
    const columnStartMs = bucketStartsMs[index] as number;
    const columnEndMs = columnStartMs + columnMs;
    let min = minValues[index] as number;
    let max = maxValues[index] as number;
    while (++index < endIndex && (bucketStartsMs[index] as number) < columnEndMs) {
      const bucketMin = minValues[index] as number;
      const bucketMax = maxValues[index] as number;
      if (bucketMin < min) {
        min = bucketMin;
      }
      if (bucketMax > max) {
        max = bucketMax;
      }
    }

    const centerMs = (columnStartMs + (bucketStartsMs[index - 1] as number)) / 2;
    const x = (xOffset + centerMs * pixelsPerMs) | 0;
    const minY = (yOffset + min * pixelsPerUnit) | 0;
    const maxY = (yOffset + max * pixelsPerUnit) | 0;
    if (minY - maxY < strokeWidth) {
      coordinates.push(x, ((minY + maxY) / 2) | 0);
    } else {
      // The line leaves the column from the extreme that is nearer to its last value.
      const endsNearMin = 2 * (lastValues[index - 1] as number) < min + max;
      coordinates.push(x, endsNearMin ? maxY : minY, x, endsNearMin ? minY : maxY);
    }
  }
  // This formats a list of integers faster than `join`.
  return `M${JSON.stringify(coordinates).slice(1, -1)}`;
}
