import type { ParameterKey, Pump, PumpKey } from '../parameters/parameter';
import { type QuantityRange, roundNumber } from '../quantity';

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

export function getProfileSteps(profiles: readonly FeedProfile[], key: ParameterKey): FeedStep[] {
  return profiles.find(({ pumpKey }) => pumpKey === key)?.steps ?? [];
}

/** Multiplies the rate of the step at `minute` and of all later ones, up to 100 %. */
export function scaleRemainingSteps(
  steps: readonly FeedStep[],
  minute: number,
  factor: number,
): FeedStep[] {
  const currentIndex = findStepIndex(steps, minute);
  return steps.map((step, index) =>
    index < currentIndex
      ? step
      : {
          ...step,
          ratePercent: Math.min(
            100,
            roundNumber(factor * step.ratePercent, STEP_RATE_RANGE.decimalCount),
          ),
        },
  );
}

/** A profile that is not running is edited and previewed from its beginning. */
export function rewindIdleProfile(pump: Pump): Pump {
  return pump.mode === 'profile' ? pump : { ...pump, profileElapsedSec: 0 };
}
