import type { Run } from '../../../src/domain/run/status';
import { recordChange } from '../records/recordEvent';
import type { ControllerState } from '../state';
import { applyChange } from './applyChange';
import { PARAMETER_KEYS, PUMP_KEYS } from './parameterModels';
import { stopDose } from './pumps';

/** Has no effect if `runState` is the current state. */
export function setRunState(
  state: ControllerState,
  runState: Run['state'],
  userName: string,
): void {
  if (runState === state.run.state) {
    return;
  }
  if (runState === 'running') {
    startRun(state, userName);
  } else {
    endRun(state, userName);
  }
}

/** Also stops the doses, and discards the pending writes, which could restart a control loop. */
export function stopControlLoops(state: ControllerState): void {
  state.pendingWrites = [];
  PUMP_KEYS.forEach((key) => stopDose(state, key));
  PARAMETER_KEYS.forEach((key) => applyChange(state, key, { mode: 'off' }));
}

function startRun(state: ControllerState, userName: string): void {
  state.run = { state: 'running', startedAtMs: state.currentTimeMs, endedAtMs: null };
  for (const key of PUMP_KEYS) {
    const { pump } = state.controlLoops[key];
    pump.totalVolumeMl = 0;
    pump.profileElapsedMs = 0;
  }
  state.logger.startLogging(state.currentTimeMs);
  recordChange(state, userName, 'Run started');
}

function endRun(state: ControllerState, userName: string): void {
  state.run = { ...state.run, state: 'idle', endedAtMs: state.currentTimeMs };
  stopControlLoops(state);
  state.logger.stopLogging(state.currentTimeMs);
  recordChange(state, userName, 'Run ended');
}
