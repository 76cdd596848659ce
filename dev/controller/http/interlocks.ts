// The checks of a valid write against the controller's state that several routes share.

import type { ProbeKey } from '../../../src/domain/calibration/calibration';
import type { ControlMode, ParameterKey } from '../../../src/domain/parameters/parameter';
import { getCalibratingUserName } from '../simulation/calibration';
import { getLabel } from '../simulation/parameterModels';
import type { ControllerState } from '../state';
import { RefusalError } from './RefusalError';

export function assertNotCalibrating(state: ControllerState, key: ParameterKey): void {
  const userName = getCalibratingUserName(state, key);
  if (userName !== null) {
    throw new RefusalError(
      'CALIBRATION_IN_PROGRESS',
      `${getLabel(key)} is being calibrated by ${userName}.`,
    );
  }
}

export function assertNoOtherUserCalibrating(
  state: ControllerState,
  key: ProbeKey,
  userName: string,
): void {
  if (getCalibratingUserName(state, key) !== userName) {
    assertNotCalibrating(state, key);
  }
}

export function assertNotDosing(state: ControllerState, key: ParameterKey): void {
  if (state.controlLoops[key].pump?.lastDose?.isRunning) {
    throw new RefusalError('PUMP_RUNNING', `${getLabel(key)} is dosing.`);
  }
}

export function isControlLoopOff(state: ControllerState, key: ParameterKey): boolean {
  return listCurrentAndPendingModes(state, key).every((mode) => mode === 'off');
}

/** An accepted write can no longer be refused, so its mode counts before it is applied. */
export function listCurrentAndPendingModes(
  state: ControllerState,
  key: ParameterKey,
): ControlMode[] {
  const pendingModes = state.pendingWrites
    .filter((write) => write.key === key)
    .flatMap(({ change }) => ('mode' in change ? [change.mode] : []));
  return [state.controlLoops[key].mode, ...pendingModes];
}
