import type { Pump, PumpKey } from '../parameters/parameter';
import type { QuantityRange } from '../quantity';

export const MAX_STEP_COUNT = 50;
export const STEP_RATE_RANGE: QuantityRange = { min: 0, max: 100, decimalCount: 2, unit: '%' };

export interface FeedStep {
  atMinute: number;
  ratePercent: number;
}

/** The rate is 0 before the first step. Each step holds until the next, the last one indefinitely. */
export interface FeedProfile {
  pumpKey: PumpKey;
  /** In ascending order of `atMinute`; empty if no profile is saved. */
  steps: FeedStep[];
}

/** Returns -1 before the first step. */
export function findStepIndex(steps: readonly FeedStep[], minute: number): number {
  return steps.findLastIndex((step) => step.atMinute <= minute);
}

export function getRatePercentAt(steps: readonly FeedStep[], minute: number): number {
  return steps[findStepIndex(steps, minute)]?.ratePercent ?? 0;
}

export function calculateFlowMlPerHour(ratePercent: number, maxFlowMlPerHour: number): number {
  return (ratePercent / 100) * maxFlowMlPerHour;
}

export function calculateFeedVolumeMl(
  steps: readonly FeedStep[],
  maxFlowMlPerHour: number,
  fromMinute: number,
  toMinute: number,
): number {
  let volumeMl = 0;
  for (const [index, { atMinute, ratePercent }] of steps.entries()) {
    const endMinute = Math.min(steps[index + 1]?.atMinute ?? Infinity, toMinute);
    const hours = Math.max(0, endMinute - Math.max(atMinute, fromMinute)) / 60;
    volumeMl += hours * calculateFlowMlPerHour(ratePercent, maxFlowMlPerHour);
  }
  return volumeMl;
}

export function getProfileMinute({ profileElapsedSec }: Pump): number {
  return profileElapsedSec / 60;
}

/** Returns what `steps` feed in the 24 h from the profile's current minute. */
export function calculateDailyVolumeMl(steps: readonly FeedStep[], pump: Pump): number {
  const minute = getProfileMinute(pump);
  return calculateFeedVolumeMl(steps, pump.maxFlowMlPerHour, minute, minute + 24 * 60);
}

/** Applies the differences between `baseSteps` and `editedSteps` to `savedSteps`, minute by minute. */
export function mergeSteps(
  baseSteps: readonly FeedStep[],
  editedSteps: readonly FeedStep[],
  savedSteps: readonly FeedStep[],
): FeedStep[] {
  const isEdited = ({ atMinute }: FeedStep): boolean =>
    findStep(baseSteps, atMinute)?.ratePercent !== findStep(editedSteps, atMinute)?.ratePercent;
  return [...editedSteps.filter(isEdited), ...savedSteps.filter((step) => !isEdited(step))].sort(
    (first, second) => first.atMinute - second.atMinute,
  );
}

export function findStep(steps: readonly FeedStep[], minute: number): FeedStep | undefined {
  return steps.find(({ atMinute }) => atMinute === minute);
}
