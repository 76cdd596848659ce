import type { TimeRange } from '../../../src/domain/trend/trend';

/** Sorts `ranges` and merges those that overlap or are adjacent. */
export function mergeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const range of ranges.toSorted((first, second) => first.fromMs - second.fromMs)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.fromMs <= previousRange.toMs) {
      previousRange.toMs = Math.max(previousRange.toMs, range.toMs);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}
