import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { describeChanges } from '../records/describeChanges';
import { isRunInProgress } from '../records/runRecord';
import type { ControllerState } from '../state';
import type { ControlLoop, ParameterChange } from './controlLoop';
import { PARAMETER_MODELS } from './parameterModels';
import { readParameter } from './readParameter';
import { beginStartupSuppression } from './updateAlarms';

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
    if (!isRunInProgress(state) && controlLoop.mode === 'off' && change.mode !== 'off') {
      beginStartupSuppression(controlLoop, state.currentTimeMs);
    }
    // Bumpless transfer: manual mode starts from the output of the previous mode.
    controlLoop.manualOutput = readParameter(state, key).output;
    controlLoop.mode = change.mode;
  }
}

/** Takes the control loop before the change, and returns null if nothing changes. */
export function describeParameterChange(
  controlLoop: ControlLoop,
  change: ParameterChange,
): string | null {
  const { label, unit, decimalCount } = PARAMETER_MODELS[controlLoop.key];
  return describeChanges(label, { ...controlLoop, output: controlLoop.manualOutput }, change, {
    setpoint: { unit, decimalCount },
    mode: {},
    output: { unit: '%', decimalCount: 1, isRounded: true },
    doseTimeSec: { label: 'dose time', unit: 's' },
  });
}
