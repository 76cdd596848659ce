import { recordChange } from '../records/recordEvent';
import {
  createRunRecord,
  findRunInProgress,
  isRunInProgress,
  readFeed,
  type RunOptions,
} from '../records/runRecord';
import type { ControllerState } from '../state';
import { applyChange } from './applyChange';
import { PARAMETER_KEYS, PUMP_KEYS } from './parameterModels';
import { stopDose } from './pumps';

/** Also stops the doses, and discards the pending writes, which could restart a control loop. */
export function stopControlLoops(state: ControllerState): void {
  state.pendingWrites = [];
  PUMP_KEYS.forEach((key) => stopDose(state, key));
  PARAMETER_KEYS.forEach((key) => applyChange(state, key, { mode: 'off' }));
}

/** Has no effect during a run. */
export function startRun(state: ControllerState, userName: string, options: RunOptions): void {
  if (isRunInProgress(state)) {
    return;
  }
  state.runs.push(createRunRecord(state, userName, options));
  for (const key of PUMP_KEYS) {
    const { pump } = state.controlLoops[key];
    pump.totalVolumeMl = 0;
    pump.profileElapsedMs = 0;
  }
  state.logger.startLogging(state.currentTimeMs);
  recordChange(state, userName, 'Run started');
}

/** Has no effect unless a run is in progress. */
export function endRun(state: ControllerState, userName: string): void {
  const run = findRunInProgress(state);
  if (!run) {
    return;
  }
  run.endedAtMs = state.currentTimeMs;
  run.finalFeed = readFeed(state.controlLoops);
  stopControlLoops(state);
  state.logger.stopLogging(state.currentTimeMs);
  recordChange(state, userName, 'Run ended');
}
