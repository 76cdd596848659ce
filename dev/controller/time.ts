// The stand-in shares no code with the app, so that one defect cannot be on both sides of a test.
import type { Timestamp } from '../../src/domain/time';
import type { TimeRange } from '../../src/domain/trend/trend';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** The results compare as strings in the order of their times. */
export function formatTimestamp(timeMs: number): Timestamp {
  return new Date(timeMs).toISOString();
}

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
