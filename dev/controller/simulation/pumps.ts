import type { FeedStep } from '../../../src/domain/feed/feedProfile';
import type { PumpKey } from '../../../src/domain/parameters/parameter';
import { PUMP_KEYS } from '../parameters';
import type { ControllerState } from '../state';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { PumpState } from './controlLoop';
import { setProcessValue } from './sensor';

export const DOSE_RATE_PERCENT = 100;

/** A dose skips the first-order response, so that the history shows its exact start and end. */
export function startDose(state: ControllerState, key: PumpKey, durationMs: number): void {
  const { pump } = state.controlLoops[key];
  pump.lastDose = {
    startedAtMs: state.currentTimeMs,
    endsAtMs: state.currentTimeMs + durationMs,
    flowMlPerHour: state.probes[key].inProgress ? 0 : pump.maxFlowMlPerHour,
    isRunning: true,
  };
  setProcessValue(state, state.controlLoops[key], DOSE_RATE_PERCENT);
}

/** Has no effect unless a dose is running. */
export function stopDose(state: ControllerState, key: PumpKey): void {
  const { lastDose } = state.controlLoops[key].pump;
  if (lastDose?.isRunning) {
    lastDose.isRunning = false;
    lastDose.endsAtMs = state.currentTimeMs;
    setProcessValue(state, state.controlLoops[key], 0);
  }
}

export function stopCompletedDoses(state: ControllerState): void {
  for (const key of PUMP_KEYS) {
    if (state.currentTimeMs >= (state.controlLoops[key].pump.lastDose?.endsAtMs ?? Infinity)) {
      stopDose(state, key);
    }
  }
}

export function getProfileRatePercent(feedSteps: FeedStep[], elapsedMs: number): number {
  return feedSteps.findLast(({ atMinute }) => atMinute * MINUTE_MS <= elapsedMs)?.ratePercent ?? 0;
}

/** Moves the volume that the pump delivers in `fullFlowMs` at 100 %. */
export function advancePump(pump: PumpState, fullFlowMs: number): void {
  const { lastDose, maxFlowMlPerHour } = pump;
  const fullFlowHours = fullFlowMs / HOUR_MS;
  const vesselFlowMlPerHour = lastDose?.isRunning ? lastDose.flowMlPerHour : maxFlowMlPerHour;
  pump.totalVolumeMl += vesselFlowMlPerHour * fullFlowHours;
  if (pump.bottleVolumeMl !== null) {
    pump.bottleVolumeMl = Math.max(pump.bottleVolumeMl - maxFlowMlPerHour * fullFlowHours, 0);
  }
}

/** Returns when the pump's running dose or feed step ends; `Infinity` is never. */
export function getNextRateChangeMs(state: ControllerState, key: PumpKey): number {
  const { mode, pump } = state.controlLoops[key];
  if (pump.lastDose?.isRunning) {
    return pump.lastDose.endsAtMs;
  }
  const nextStep = pump.feedSteps.find((step) => step.atMinute * MINUTE_MS > pump.profileElapsedMs);
  return mode === 'profile' && nextStep
    ? state.currentTimeMs + nextStep.atMinute * MINUTE_MS - pump.profileElapsedMs
    : Infinity;
}
