import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { beginStartupSuppression } from '../alarms/startupSuppression';
import type { ControllerState } from '../state';
import type { ParameterChange } from './controlLoop';
import { readParameter } from './readParameter';

export function applyChange(
  state: ControllerState,
  key: ParameterKey,
  change: ParameterChange,
): void {
  const controlLoop = state.controlLoops[key];
  if ('setpoint' in change) {
    controlLoop.setpoint = change.setpoint;
  } else if ('output' in change) {
    controlLoop.manualOutput = change.output;
  } else if ('doseTimeSec' in change) {
    controlLoop.doseTimeSec = change.doseTimeSec;
  } else {
    if (state.run.state === 'idle' && controlLoop.mode === 'off' && change.mode !== 'off') {
      beginStartupSuppression(controlLoop, state.currentTimeMs);
    }
    // Bumpless transfer: manual mode starts from the output of the previous mode.
    controlLoop.manualOutput = readParameter(state, controlLoop).output;
    controlLoop.mode = change.mode;
  }
}
