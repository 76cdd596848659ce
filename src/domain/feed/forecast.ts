import { pairs, sort, sum } from 'd3-array';

import type { Pump } from '../parameters/parameter';
import { formatVolume } from '../parameters/parameterFormat';
import { getCommandedValue } from '../parameters/parameterState';
import { HOUR_MS, MINUTE_MS } from '../time';
import { formatClockTime, formatDay, formatDuration } from '../timeFormat';
import {
  calculateFlowMlPerHour,
  type FeedStep,
  getProfileMinute,
  getRatePercentAt,
} from './feedProfile';

/** Short enough to concern today, long enough to act before going home. */
export const FORECAST_WARNING_MS = 12 * HOUR_MS;
const MIN_OVERFILL_HORIZON_MS = 24 * HOUR_MS;

/** A pump with its saved profile. */
export interface PumpPlan {
  pump: Pump;
  steps: readonly FeedStep[];
}

/** The vessel's content and everything that will be added to it. */
export interface FillPlan {
  volumeMl: number;
  capacityMl: number;
  pumpPlans: readonly PumpPlan[];
}

/** Returns how long the pumps together take to deliver `volumeMl`, or null if they never do. */
export function calculateDeliveryMs(
  pumpPlans: readonly PumpPlan[],
  volumeMl: number,
): number | null {
  let remainingMl = Math.max(0, volumeMl);
  for (const [fromMinute, toMinute] of pairs([0, ...listChangeMinutes(pumpPlans), Infinity])) {
    // The middle avoids a rounding error at the step's edge.
    const minute = Math.min(fromMinute + 1, (fromMinute + toMinute) / 2);
    const flowMlPerMinute = sum(pumpPlans, (plan) => getPlannedFlowMlPerHour(plan, minute)) / 60;
    if (flowMlPerMinute > 0) {
      const endMinute = fromMinute + remainingMl / flowMlPerMinute;
      if (endMinute <= toMinute) {
        return Math.round(endMinute * MINUTE_MS);
      }
      remainingMl -= flowMlPerMinute * (toMinute - fromMinute);
    }
  }
  return null;
}

export function calculateTimeUntilFullMs({
  volumeMl,
  capacityMl,
  pumpPlans,
}: FillPlan): number | null {
  return volumeMl > capacityMl ? 0 : calculateDeliveryMs(pumpPlans, capacityMl - volumeMl);
}

/** Warns if the vessel fills within a day or the profiles, and much sooner than before the change. */
export function getOverfillWarning(oldPlan: FillPlan, newPlan: FillPlan): string | null {
  const { volumeMl, capacityMl, pumpPlans } = newPlan;
  if (volumeMl > capacityMl && volumeMl > oldPlan.volumeMl) {
    return `This overfills the vessel: about ${formatVolume(volumeMl)} of ${formatVolume(capacityMl)}.`;
  }
  const fullInMs = calculateDeliveryMs(pumpPlans, capacityMl - volumeMl) ?? Infinity;
  const horizonMs = Math.max(
    MIN_OVERFILL_HORIZON_MS,
    (listChangeMinutes(pumpPlans).at(-1) ?? 0) * MINUTE_MS,
  );
  if (fullInMs > horizonMs || fullInMs > 0.75 * (calculateTimeUntilFullMs(oldPlan) ?? Infinity)) {
    return null;
  }
  return `The feed will fill the vessel in ${formatDuration(fullInMs)}. It holds about ${formatVolume(volumeMl)} of ${formatVolume(capacityMl)}.`;
}

/** Formats as "at about 04:10", with the day if the time alone would be ambiguous. */
export function formatForecastTime(remainingMs: number, currentTimeMs: number): string {
  const timeMs = currentTimeMs + remainingMs;
  if (remainingMs === 0) {
    return 'now';
  }
  return remainingMs < 20 * HOUR_MS
    ? `at about ${formatClockTime(timeMs)}`
    : `on ${formatDay(timeMs)} at about ${formatClockTime(timeMs)}`;
}

/** Returns the minutes from now at which a running profile takes a step, in ascending order. */
function listChangeMinutes(pumpPlans: readonly PumpPlan[]): number[] {
  const minutes = pumpPlans
    .filter(({ pump }) => pump.mode === 'profile')
    .flatMap(({ pump, steps }) => steps.map(({ atMinute }) => atMinute - getProfileMinute(pump)));
  return sort(minutes.filter((minute) => minute > 0));
}

function getPlannedFlowMlPerHour({ pump, steps }: PumpPlan, minutesFromNow: number): number {
  const ratePercent =
    pump.mode === 'profile'
      ? getRatePercentAt(steps, getProfileMinute(pump) + minutesFromNow)
      : getCommandedValue(pump);
  return calculateFlowMlPerHour(ratePercent, pump.maxFlowMlPerHour);
}
