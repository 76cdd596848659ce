import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { PARAMETERS } from '../parameters';
import { describeChanges } from '../records/describeChanges';
import { recordChange } from '../records/events';
import { isRunInProgress } from '../records/runs';
import type { ControllerState } from '../state';
import { SECOND_MS } from '../time';
import type { ControlLoop, ParameterChange } from './controlLoop';
import { readParameter } from './readParameter';
import { beginStartupSuppression } from './updateAlarms';

export function applyChange(
  state: ControllerState,
  key: ParameterKey,
  change: ParameterChange,
): void {
  const controlLoop = state.controlLoops[key];
  if ('setpoint' in change) {
    controlLoop.isApproaching ||= change.setpoint !== controlLoop.setpoint;
    controlLoop.setpoint = change.setpoint;
  } else if ('output' in change) {
    controlLoop.manualOutput = change.output;
  } else if ('doseTimeSec' in change) {
    controlLoop.doseTimeSec = change.doseTimeSec;
  } else if ('mode' in change) {
    if (!isRunInProgress(state) && controlLoop.mode === 'off' && change.mode !== 'off') {
      beginStartupSuppression(controlLoop, state.currentTimeMs);
    }
    // Bumpless transfer: manual mode starts from the output of the previous mode.
    controlLoop.manualOutput = readParameter(state, key).output;
    controlLoop.mode = change.mode;
  } else if (controlLoop.pump && 'bottleVolumeMl' in change) {
    controlLoop.pump.bottleVolumeMl = change.bottleVolumeMl;
  } else if (controlLoop.pump && 'profileElapsedSec' in change) {
    controlLoop.pump.profileElapsedMs = Math.round(change.profileElapsedSec * SECOND_MS);
  }
}

/** Applies a user's change and records its event. */
export function writeParameter(
  state: ControllerState,
  userName: string,
  key: ParameterKey,
  change: ParameterChange,
): void {
  const text = describeParameterChange(state.controlLoops[key], change);
  applyChange(state, key, change);
  recordChange(state, userName, text, { parameterKey: key });
}

/** Takes the control loop before the change, and returns null if nothing changes. */
function describeParameterChange(controlLoop: ControlLoop, change: ParameterChange): string | null {
  const { label, unit, decimalCount } = PARAMETERS[controlLoop.key];
  const { manualOutput, pump } = controlLoop;
  const oldValues = {
    ...controlLoop,
    output: manualOutput,
    profileElapsedSec: pump && pump.profileElapsedMs / SECOND_MS,
    bottleVolumeMl: pump?.bottleVolumeMl,
  };
  return describeChanges(label, oldValues, change, {
    setpoint: { unit, decimalCount },
    mode: {},
    output: { unit: '%', decimalCount: 1, isRounded: true },
    doseTimeSec: { label: 'dose time', unit: 's' },
    profileElapsedSec: { label: 'profile time', unit: 's', isRounded: true },
    bottleVolumeMl: { label: 'bottle volume', unit: 'mL', decimalCount: 1, isRounded: true },
  });
}
