// The checks of a valid write against the controller's state that several routes share.

import type { ControlMode, ParameterKey } from '../../../src/domain/parameters/parameter';
import { getLabel } from '../parameters';
import { getCalibratingUserName } from '../simulation/calibration';
import type { ControllerState } from '../state';
import { RefusalError } from './RefusalError';

export function assertNotCalibrating(
  state: ControllerState,
  key: ParameterKey,
  { exceptBy }: { exceptBy?: string } = {},
): void {
  const userName = getCalibratingUserName(state, key);
  if (userName !== null && userName !== exceptBy) {
    const message = `${getLabel(key)} is being calibrated by ${userName}.`;
    throw new RefusalError('CALIBRATION_IN_PROGRESS', message);
  }
}

export function assertNotDosing(state: ControllerState, key: ParameterKey): void {
  if (state.controlLoops[key].pump?.lastDose?.isRunning) {
    throw new RefusalError('PUMP_RUNNING', `${getLabel(key)} is dosing.`);
  }
}

export function isControlLoopOff(state: ControllerState, key: ParameterKey): boolean {
  return listAcceptedModes(state, key).every((mode) => mode === 'off');
}

/** Returns the current mode and the pending ones, whose writes can no longer be refused. */
export function listAcceptedModes(state: ControllerState, key: ParameterKey): ControlMode[] {
  const pendingModes = state.pendingWrites
    .filter((write) => write.key === key)
    .flatMap(({ change }) => ('mode' in change ? [change.mode] : []));
  return [state.controlLoops[key].mode, ...pendingModes];
}
