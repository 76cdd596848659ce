import type { CalibrationResult, ProbeKey } from '../../../src/domain/calibration/calibration';
import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { recordSystemEvent } from '../records/recordEvent';
import { findRunInProgress } from '../records/runRecord';
import type { ControllerState } from '../state';
import { formatTimestamp, MINUTE_MS } from '../time';
import { getLabel, isProbeKey, isPumpKey, PROBE_KEYS } from './parameterModels';
import { stopDose } from './pumps';
import { convertPhToPotential, convertPotentialToPh, readRawSignal } from './rawSignal';
import { recordReading } from './sensor';

const INACTIVITY_TIMEOUT_MS = 10 * MINUTE_MS;

/** Returns null unless the parameter has a calibration in progress. */
export function getCalibratingUserName(state: ControllerState, key: ParameterKey): string | null {
  return isProbeKey(key) ? (state.probes[key].inProgress?.userName ?? null) : null;
}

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
    stepStartRaw: readRawSignal(state, key)?.raw ?? null,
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
  const potentialMv = convertPhToPotential(state, state.controlLoops.pH.processValue);
  const performedAt = formatTimestamp(state.currentTimeMs);
  probe.saved = { ...result, probeKey: key, status: 'saved', performedBy: userName, performedAt };
  findRunInProgress(state)?.calibrations.push(probe.saved);
  if (result.type !== 'pH1pt') {
    probe.calibratedAt = performedAt;
  }
  if (isPumpKey(key)) {
    state.controlLoops[key].pump.maxFlowMlPerHour = result.slope;
  } else if (key === 'pH') {
    setReportedPh(state, convertPotentialToPh(state, potentialMv));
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

/** Ends the calibration in progress, if any, without a user's request, and records `reason`. */
export function abortCalibration(state: ControllerState, key: ProbeKey, reason: string): void {
  if (state.probes[key].inProgress) {
    endCalibration(state, key);
    recordSystemEvent(state, `${getLabel(key)} calibration cancelled: ${reason}`, key);
  }
}

export function endUserCalibrations(state: ControllerState, userName: string): void {
  for (const key of PROBE_KEYS) {
    if (getCalibratingUserName(state, key) === userName) {
      abortCalibration(state, key, `${userName} was signed out`);
    }
  }
}

export function endExpiredCalibrations(state: ControllerState): void {
  for (const key of PROBE_KEYS) {
    if (state.currentTimeMs >= getCalibrationExpiryMs(state, key)) {
      abortCalibration(state, key, `no activity for ${INACTIVITY_TIMEOUT_MS / MINUTE_MS} min`);
    }
  }
}

/** Returns `Infinity` unless the probe has a calibration in progress. */
export function getCalibrationExpiryMs(state: ControllerState, key: ProbeKey): number {
  return state.probes[key].inProgress?.expiresAtMs ?? Infinity;
}

function setReportedPh(state: ControllerState, ph: number): void {
  const controlLoop = state.controlLoops.pH;
  controlLoop.calibrationOffset += ph - controlLoop.processValue;
  controlLoop.processValue = ph;
  recordReading(state, controlLoop);
}
