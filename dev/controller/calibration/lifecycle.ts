import type { CalibrationResult, ProbeKey } from '../../../src/domain/calibration/calibration';
import { stopDose } from '../pumps/dose';
import { isPumpKey } from '../simulation/parameterModels';
import type { ControllerState } from '../state';
import { formatTimestamp, MINUTE_MS } from '../time';
import { getCalibratingUserName, PROBE_KEYS } from './probe';
import { readProbe } from './readProbe';

const INACTIVITY_TIMEOUT_MS = 10 * MINUTE_MS;

/** The first step also starts the calibration. Repeating the current step has no effect. */
export function startCalibrationStep(
  state: ControllerState,
  key: ProbeKey,
  userName: string,
  ref: number,
): void {
  if (state.probes[key].inProgress?.ref === ref) {
    return;
  }
  state.probes[key].inProgress = {
    userName,
    expiresAtMs: state.currentTimeMs + INACTIVITY_TIMEOUT_MS,
    ref,
    stepStartedAtMs: state.currentTimeMs,
    stepStartRaw: readProbe(state, key).reading?.raw ?? null,
  };
}

/** Has no effect unless `userName` is calibrating the probe. */
export function restartCalibrationTimeout(
  state: ControllerState,
  key: ProbeKey,
  userName: string,
): void {
  const { inProgress } = state.probes[key];
  if (inProgress?.userName === userName) {
    inProgress.expiresAtMs = state.currentTimeMs + INACTIVITY_TIMEOUT_MS;
  }
}

export function saveCalibration(
  state: ControllerState,
  key: ProbeKey,
  userName: string,
  result: CalibrationResult,
): void {
  endCalibration(state, key);
  const probe = state.probes[key];
  const performedAt = formatTimestamp(state.currentTimeMs);
  probe.saved = { ...result, probeKey: key, status: 'saved', performedBy: userName, performedAt };
  if (result.type !== 'pH1pt') {
    probe.calibratedAt = performedAt;
  }
  if (isPumpKey(key)) {
    state.controlLoops[key].pump.maxFlowMlPerHour = result.slope;
  }
}

/** Ends the calibration in progress, if any, and its dose. The saved calibration remains. */
export function endCalibration(state: ControllerState, key: ProbeKey): void {
  const probe = state.probes[key];
  if (probe.inProgress && isPumpKey(key)) {
    stopDose(state, key);
  }
  probe.inProgress = null;
}

export function endUserCalibrations(state: ControllerState, userName: string): void {
  for (const key of PROBE_KEYS) {
    if (getCalibratingUserName(state, key) === userName) {
      endCalibration(state, key);
    }
  }
}

export function endExpiredCalibrations(state: ControllerState): void {
  for (const key of PROBE_KEYS) {
    if (state.currentTimeMs >= getExpiryMs(state, key)) {
      endCalibration(state, key);
    }
  }
}

/** Returns when the earliest calibration in progress expires; `Infinity` if there is none. */
export function getNextCalibrationExpiryMs(state: ControllerState): number {
  return Math.min(...PROBE_KEYS.map((key) => getExpiryMs(state, key)));
}

function getExpiryMs(state: ControllerState, key: ProbeKey): number {
  return state.probes[key].inProgress?.expiresAtMs ?? Infinity;
}
