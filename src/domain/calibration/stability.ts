import { SECOND_MS } from '../time';
import type { Sample } from '../trend/trend';

export const STABILITY_WINDOW_MS = 30 * SECOND_MS;

/** Readings arrive every 2 s; one that times out leaves a gap of up to 9 s. */
const MAX_READING_GAP_MS = 10 * SECOND_MS;

/**
 * Returns for how long, up to the newest of `samples`, the readings have had no gap and have stayed
 * within `maxDrift` of each other.
 */
export function calculateSteadyDurationMs(samples: readonly Sample[], maxDrift: number): number {
  const newestTimeMs = samples.at(-1)?.timeMs ?? 0;
  let steadyDurationMs = 0;
  let laterTimeMs = newestTimeMs;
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
  return Math.abs(currentTimeMs - measuredAtMs) <= MAX_READING_GAP_MS;
}
