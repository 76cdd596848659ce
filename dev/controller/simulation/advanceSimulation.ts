import type { ControllerState } from '../state';
import { SECOND_MS } from '../time';
import { writeParameter } from './applyChange';
import { endExpiredCalibrations, getCalibrationExpiryMs } from './calibration';
import { PROBE_KEYS, PUMP_KEYS } from './parameterModels';
import { advanceControlLoop, isInSteadyState } from './processResponse';
import { getDoseEndMs, getNextFeedStepTimeMs, stopCompletedDoses } from './pumps';
import { readSensorWithoutNoise, recordReading } from './sensor';
import { getNextAlarmTimeoutMs, updateAlarms } from './updateAlarms';

/** The resolution of the history and of an alarm's times while a value is changing. */
const TRANSIENT_STEP_MS = SECOND_MS;

/** Advances the state to `timeMs`, applying each pending write at the time it is due. */
export function advanceSimulation(state: ControllerState, timeMs: number): void {
  const dueWrites = state.pendingWrites
    .filter((write) => write.dueAtMs <= timeMs)
    .sort((first, second) => first.dueAtMs - second.dueAtMs);
  state.pendingWrites = state.pendingWrites.filter((write) => write.dueAtMs > timeMs);

  for (const { key, change, userName, dueAtMs } of dueWrites) {
    advanceProcess(state, dueAtMs);
    writeParameter(state, userName, key, change);
  }
  advanceProcess(state, timeMs);
}

function advanceProcess(state: ControllerState, timeMs: number): void {
  // A write or a test control may have changed the state since the last step, at that step's time.
  updateAlarms(state);
  while (state.currentTimeMs !== timeMs) {
    runStep(state, Math.min(getNextStepTimeMs(state), timeMs));
  }
}

/** Returns the next time at which an alarm, an output or a calibration can change; `Infinity` is never. */
function getNextStepTimeMs(state: ControllerState): number {
  const maxStepMs = isInSteadyState(state) ? Infinity : TRANSIENT_STEP_MS;
  return Math.min(
    state.currentTimeMs + maxStepMs,
    getNextAlarmTimeoutMs(state),
    ...PUMP_KEYS.map((key) => getDoseEndMs(state, key)),
    ...PUMP_KEYS.map((key) => getNextFeedStepTimeMs(state, key)),
    ...PROBE_KEYS.map((key) => getCalibrationExpiryMs(state, key)),
  );
}

function runStep(state: ControllerState, timeMs: number): void {
  // The system clock can be set back; a negative interval would make the response diverge.
  const elapsedMs = Math.max(timeMs - state.currentTimeMs, 0);
  state.currentTimeMs = timeMs;
  for (const controlLoop of Object.values(state.controlLoops)) {
    const previousReading = readSensorWithoutNoise(controlLoop);
    advanceControlLoop(state, controlLoop, elapsedMs);
    if (readSensorWithoutNoise(controlLoop) !== previousReading) {
      recordReading(state, controlLoop);
    }
  }
  stopCompletedDoses(state);
  endExpiredCalibrations(state);
  updateAlarms(state);
}
