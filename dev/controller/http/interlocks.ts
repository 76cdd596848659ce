// Each function throws a RefusalError if a valid write conflicts with the controller's state.
import type { CalibrationWrite, ProbeKey } from '../../../src/domain/calibration/calibration';
import type { FeedProfile } from '../../../src/domain/feed/feedProfile';
import type { ControlMode, ParameterKey, PumpKey } from '../../../src/domain/parameters/parameter';
import { getCalibratingUserName } from '../calibration/probe';
import { PARAMETER_KEYS, PARAMETER_MODELS } from '../simulation/parameterModels';
import type { ControllerState } from '../state';
import type { User } from '../users/user';
import { RefusalError } from './RefusalError';

export function assertModeAllowed(
  state: ControllerState,
  key: ParameterKey,
  mode: ControlMode,
): void {
  if (mode !== 'off') {
    assertNotCalibrating(state, key);
  }
  assertNotDosing(state, key);
  if (mode === 'profile' && state.controlLoops[key].pump?.feedSteps.length === 0) {
    throw new RefusalError('INVALID_REQUEST', `${getLabel(key)} has no feed profile.`);
  }
}

export function assertDoseAllowed(state: ControllerState, key: PumpKey, userName: string): void {
  assertNoOtherUserCalibrating(state, key, userName);
  assertNotDosing(state, key);
  if (!isControlLoopOff(state, key)) {
    throw new RefusalError('PUMP_RUNNING', `Switch ${getLabel(key)} off before dosing.`);
  }
}

export function assertFeedProfileAllowed(
  state: ControllerState,
  { pumpKey, steps }: FeedProfile,
): void {
  if (steps.length === 0 && listCurrentAndPendingModes(state, pumpKey).includes('profile')) {
    throw new RefusalError(
      'INVALID_REQUEST',
      `${getLabel(pumpKey)} is in profile mode and needs at least one step.`,
    );
  }
}

export function assertCalibrationWriteAllowed(
  state: ControllerState,
  key: ProbeKey,
  user: User,
  write: CalibrationWrite,
): void {
  if (write.status === 'cancelled' && user.role === 'admin') {
    return;
  }
  assertNoOtherUserCalibrating(state, key, user.name);
  const { inProgress } = state.probes[key];
  if (write.status === 'inProgress' && !inProgress) {
    assertNotDosing(state, key);
    if (!isControlLoopOff(state, key)) {
      throw new RefusalError(
        'LOOPS_RUNNING',
        `Switch ${getLabel(key)} control off before calibrating.`,
      );
    }
  } else if (write.status === 'saved' && write.type === 'pH1pt') {
    assertNotCalibrating(state, key);
  } else if (write.status === 'saved' && !inProgress) {
    throw new RefusalError(
      'INVALID_REQUEST',
      `No ${getLabel(key)} calibration is in progress. Start it again.`,
    );
  }
}

export function assertAllControlLoopsOff(state: ControllerState): void {
  const runningKeys = PARAMETER_KEYS.filter((key) => !isControlLoopOff(state, key));
  if (runningKeys.length > 0) {
    const labels = runningKeys.map(getLabel).join(', ');
    throw new RefusalError('LOOPS_RUNNING', `Control loops are still running: ${labels}.`);
  }
}

function assertNotCalibrating(state: ControllerState, key: ParameterKey): void {
  const userName = getCalibratingUserName(state, key);
  if (userName !== null) {
    throw new RefusalError(
      'CALIBRATION_IN_PROGRESS',
      `${getLabel(key)} is being calibrated by ${userName}.`,
    );
  }
}

function assertNoOtherUserCalibrating(
  state: ControllerState,
  key: ProbeKey,
  userName: string,
): void {
  if (getCalibratingUserName(state, key) !== userName) {
    assertNotCalibrating(state, key);
  }
}

function assertNotDosing(state: ControllerState, key: ParameterKey): void {
  if (state.controlLoops[key].pump?.lastDose?.isRunning) {
    throw new RefusalError('PUMP_RUNNING', `${getLabel(key)} is dosing.`);
  }
}

function isControlLoopOff(state: ControllerState, key: ParameterKey): boolean {
  return listCurrentAndPendingModes(state, key).every((mode) => mode === 'off');
}

/** An accepted write can no longer be refused, so its mode counts before it is applied. */
function listCurrentAndPendingModes(state: ControllerState, key: ParameterKey): ControlMode[] {
  const pendingModes = state.pendingWrites
    .filter((write) => write.key === key)
    .flatMap(({ change }) => ('mode' in change ? [change.mode] : []));
  return [state.controlLoops[key].mode, ...pendingModes];
}

function getLabel(key: ParameterKey): string {
  return PARAMETER_MODELS[key].label;
}
