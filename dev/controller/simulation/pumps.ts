import type { ControlMode, PumpKey } from '../../../src/domain/parameters/parameter';
import type { ControllerState } from '../state';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { PumpState } from './controlLoop';
import { PUMP_KEYS } from './parameterModels';
import { recordReading } from './sensor';

export const DOSE_RATE_PERCENT = 100;

export function startDose(state: ControllerState, key: PumpKey, durationMs: number): void {
  const { pump } = state.controlLoops[key];
  pump.lastDose = {
    startedAtMs: state.currentTimeMs,
    endsAtMs: state.currentTimeMs + durationMs,
    flowMlPerHour: state.probes[key].inProgress ? 0 : pump.maxFlowMlPerHour,
    isRunning: true,
  };
  setRate(state, key, DOSE_RATE_PERCENT);
}

/** Has no effect unless a dose is running. */
export function stopDose(state: ControllerState, key: PumpKey): void {
  const { lastDose } = state.controlLoops[key].pump;
  if (lastDose?.isRunning) {
    lastDose.isRunning = false;
    lastDose.endsAtMs = state.currentTimeMs;
    setRate(state, key, 0);
  }
}

export function stopCompletedDoses(state: ControllerState): void {
  for (const key of PUMP_KEYS) {
    if (state.currentTimeMs >= getDoseEndMs(state, key)) {
      stopDose(state, key);
    }
  }
}

export function getProfileRatePercent({ feedSteps, profileElapsedMs }: PumpState): number {
  const currentStep = feedSteps.findLast(
    ({ atMinute }) => atMinute * MINUTE_MS <= profileElapsedMs,
  );
  return currentStep?.ratePercent ?? 0;
}

/** `outputPercent` must have been constant during `elapsedMs`. */
export function advancePump(
  pump: PumpState,
  mode: ControlMode,
  outputPercent: number,
  elapsedMs: number,
): void {
  const { lastDose, maxFlowMlPerHour } = pump;
  const fullFlowHours = (outputPercent / 100) * (elapsedMs / HOUR_MS);
  const vesselFlowMlPerHour = lastDose?.isRunning ? lastDose.flowMlPerHour : maxFlowMlPerHour;
  pump.totalVolumeMl += vesselFlowMlPerHour * fullFlowHours;
  if (pump.bottleVolumeMl !== null) {
    pump.bottleVolumeMl = Math.max(pump.bottleVolumeMl - maxFlowMlPerHour * fullFlowHours, 0);
  }
  if (mode === 'profile') {
    pump.profileElapsedMs += elapsedMs;
  }
}

/** Returns when the pump's running feed profile next changes its step; `Infinity` is never. */
export function getNextFeedStepTimeMs(state: ControllerState, key: PumpKey): number {
  const { mode, pump } = state.controlLoops[key];
  const nextStep = pump.feedSteps.find((step) => step.atMinute * MINUTE_MS > pump.profileElapsedMs);
  return mode === 'profile' && nextStep
    ? state.currentTimeMs + nextStep.atMinute * MINUTE_MS - pump.profileElapsedMs
    : Infinity;
}

/** Returns `Infinity` unless a dose is running. */
export function getDoseEndMs(state: ControllerState, key: PumpKey): number {
  const { lastDose } = state.controlLoops[key].pump;
  return lastDose?.isRunning ? lastDose.endsAtMs : Infinity;
}

/** Skips the first-order response, so that the history shows a dose's exact start and end. */
function setRate(state: ControllerState, key: PumpKey, ratePercent: number): void {
  const controlLoop = state.controlLoops[key];
  controlLoop.processValue = ratePercent;
  recordReading(state, controlLoop);
}
