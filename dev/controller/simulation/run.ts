import type { RunStart } from '../../../src/domain/run/runForm';
import { PARAMETER_KEYS, PUMP_KEYS } from '../parameters';
import { recordEvent } from '../records/events';
import { createRun, findRunInProgress, isRunInProgress, readRunRecord } from '../records/runs';
import type { ControllerState } from '../state';
import { formatTimestamp } from '../time';
import { applyChange } from './applyChange';
import { stopDose } from './pumps';

/** Also stops the doses, and discards the pending writes, which could restart a control loop. */
export function stopControlLoops(state: ControllerState): void {
  state.pendingWrites = [];
  PUMP_KEYS.forEach((key) => stopDose(state, key));
  PARAMETER_KEYS.forEach((key) => applyChange(state, key, { mode: 'off' }));
}

/** Has no effect during a run. */
export function startRun(state: ControllerState, userName: string, start: Partial<RunStart>): void {
  if (isRunInProgress(state)) {
    return;
  }
  state.runs.push(createRun(state, userName, start));
  for (const key of PUMP_KEYS) {
    const { pump } = state.controlLoops[key];
    pump.totalVolumeMl = 0;
    pump.profileElapsedMs = 0;
  }
  state.logger.startLogging(state.currentTimeMs);
  recordEvent(state, userName, 'Run started');
}

/** Has no effect unless a run is in progress. */
export function endRun(state: ControllerState, userName: string): void {
  const run = findRunInProgress(state);
  if (!run) {
    return;
  }
  run.record = { ...readRunRecord(state, run), endedAt: formatTimestamp(state.currentTimeMs) };
  stopControlLoops(state);
  state.logger.stopLogging(state.currentTimeMs);
  recordEvent(state, userName, 'Run ended');
}
