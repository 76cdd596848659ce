import { SECOND_MS } from '../time';
import type { Sample } from '../trend/trend';

export const STABILITY_WINDOW_MS = 30 * SECOND_MS;

/** Readings arrive every 2 s; a single failed poll leaves a gap of at least 7 s. */
const MAX_READING_GAP_MS = 5 * SECOND_MS;

/**
 * Returns for how long, up to the newest of `samples`, the readings have had no gap and have stayed
 * within `maxDrift` of each other. Returns 0 if the newest is not fresh.
 */
export function calculateSteadyDurationMs(
  samples: readonly Sample[],
  maxDrift: number,
  currentTimeMs: number,
): number {
  const newestTimeMs = samples.at(-1)?.timeMs ?? 0;
  let steadyDurationMs = 0;
  let laterTimeMs = currentTimeMs;
  let min = Infinity;
  let max = -Infinity;
  for (const { timeMs, value } of samples.toReversed()) {
    min = Math.min(min, value);
    max = Math.max(max, value);
    if (!isReadingFresh(timeMs, laterTimeMs) || max - min >= maxDrift) {
      break;
    }
    steadyDurationMs = newestTimeMs - timeMs;
    laterTimeMs = timeMs;
  }
  return steadyDurationMs;
}

export function isReadingFresh(measuredAtMs: number, currentTimeMs: number): boolean {
  return currentTimeMs - measuredAtMs <= MAX_READING_GAP_MS;
}
