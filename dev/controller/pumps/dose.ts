import type { PumpKey } from '../../../src/domain/parameters/parameter';
import { recordReading } from '../history/recordReading';
import { PUMP_KEYS } from '../simulation/parameterModels';
import type { ControllerState } from '../state';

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

/** Returns when the earliest running dose ends; `Infinity` if none is running. */
export function getNextDoseEndMs(state: ControllerState): number {
  return Math.min(...PUMP_KEYS.map((key) => getDoseEndMs(state, key)));
}

function getDoseEndMs(state: ControllerState, key: PumpKey): number {
  const { lastDose } = state.controlLoops[key].pump;
  return lastDose?.isRunning ? lastDose.endsAtMs : Infinity;
}

/** Skips the first-order response, so that the history shows a dose's exact start and end. */
function setRate(state: ControllerState, key: PumpKey, ratePercent: number): void {
  const controlLoop = state.controlLoops[key];
  controlLoop.processValue = ratePercent;
  recordReading(state, controlLoop);
}
