import { formatQuantity } from '../quantity';
import { HOUR_MS } from '../time';
import type { Sample } from '../trend/trend';

/** Returns the apparent growth rate per hour, or null for a value of 0 or two equal times. */
export function calculateGrowthRate(earlier: Sample, later: Sample): number | null {
  const growthRate =
    Math.log(later.value / earlier.value) / ((later.timeMs - earlier.timeMs) / HOUR_MS);
  return Number.isFinite(growthRate) ? growthRate : null;
}

/** Formats as "69 min" or "23.1 h". Returns null unless the culture grows. */
export function formatDoublingTime(growthRatePerHour: number): string | null {
  if (growthRatePerHour <= 0) {
    return null;
  }
  const hours = Math.LN2 / growthRatePerHour;
  return Math.round(60 * hours) < 100
    ? formatQuantity(60 * hours, { decimalCount: 0, unit: 'min' })
    : formatQuantity(hours, { decimalCount: 1, unit: 'h' });
}
