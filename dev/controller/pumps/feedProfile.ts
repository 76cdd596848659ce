import type { PumpControlLoop } from '../simulation/controlLoop';
import { PUMP_KEYS } from '../simulation/parameterModels';
import type { ControllerState } from '../state';
import { MINUTE_MS } from '../time';
import type { PumpState } from './pump';

export function getProfileRatePercent({ feedSteps, profileElapsedMs }: PumpState): number {
  const currentStep = feedSteps.findLast(
    ({ atMinute }) => atMinute * MINUTE_MS <= profileElapsedMs,
  );
  return currentStep?.ratePercent ?? 0;
}

/** Returns when a running feed profile next changes its step; `Infinity` is never. */
export function getNextFeedStepTimeMs({ controlLoops, currentTimeMs }: ControllerState): number {
  const delaysMs = PUMP_KEYS.map((key) => getNextStepDelayMs(controlLoops[key]));
  return currentTimeMs + Math.min(...delaysMs);
}

function getNextStepDelayMs({ mode, pump }: PumpControlLoop): number {
  const { feedSteps, profileElapsedMs } = pump;
  const nextStep = feedSteps.find(({ atMinute }) => atMinute * MINUTE_MS > profileElapsedMs);
  return mode === 'profile' && nextStep
    ? nextStep.atMinute * MINUTE_MS - profileElapsedMs
    : Infinity;
}
