import { PROBE_KEYS, PUMP_KEYS } from '../parameters';
import type { ControllerState } from '../state';
import { SECOND_MS } from '../time';
import { writeParameter } from './applyChange';
import { abortExpiredCalibrations } from './calibration';
import { advanceControlLoops, isInSteadyState } from './process';
import { getNextRateChangeMs, stopCompletedDoses } from './pumps';
import { updateAlarms } from './updateAlarms';

/** The resolution of the history and of an alarm's times while a value is changing. */
const TRANSIENT_STEP_MS = SECOND_MS;

export function advanceSimulation(state: ControllerState, timeMs: number): void {
  // A request or a test control may have changed the state since the last step, at that step's time.
  applyDueChanges(state);
  while (state.currentTimeMs < timeMs) {
    const elapsedMs = Math.min(getNextStepTimeMs(state), timeMs) - state.currentTimeMs;
    state.currentTimeMs += elapsedMs;
    advanceControlLoops(state, elapsedMs);
    applyDueChanges(state);
  }
}

/** Returns the next time at which `applyDueChanges` can have an effect; `Infinity` is never. */
function getNextStepTimeMs(state: ControllerState): number {
  const monitors = Object.values(state.controlLoops).flatMap((loop) => loop.alarmMonitors);
  return Math.min(
    isInSteadyState(state) ? Infinity : state.currentTimeMs + TRANSIENT_STEP_MS,
    ...state.pendingWrites.map(({ dueAtMs }) => dueAtMs),
    ...monitors.map(({ suppressedUntilMs, dueAtMs }) => suppressedUntilMs ?? dueAtMs ?? Infinity),
    ...PUMP_KEYS.map((key) => getNextRateChangeMs(state, key)),
    ...PROBE_KEYS.map((key) => state.probes[key].inProgress?.expiresAtMs ?? Infinity),
  );
}

function applyDueChanges(state: ControllerState): void {
  stopCompletedDoses(state);
  abortExpiredCalibrations(state);
  const dueWrites = state.pendingWrites.filter(({ dueAtMs }) => dueAtMs <= state.currentTimeMs);
  state.pendingWrites = state.pendingWrites.filter((write) => !dueWrites.includes(write));
  dueWrites.forEach(({ userName, key, change }) => writeParameter(state, userName, key, change));
  updateAlarms(state);
}
