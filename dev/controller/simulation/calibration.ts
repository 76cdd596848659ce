import type { Calibration, ProbeKey } from '../../../src/domain/calibration/calibration';
import { getLabel, isProbeKey, isPumpKey, PROBE_KEYS } from '../parameters';
import { recordEvent } from '../records/events';
import { findRunInProgress } from '../records/runs';
import type { CalibrationInProgress, ControllerState } from '../state';
import { MINUTE_MS } from '../time';
import { stopDose } from './pumps';
import { convertPhToPotential, convertPotentialToPh } from './rawSignal';
import { setProcessValue } from './sensor';

export const CALIBRATION_TIMEOUT_MS = 10 * MINUTE_MS;

/** Returns null unless the parameter has a calibration in progress. */
export function getCalibratingUserName(state: ControllerState, key: string): string | null {
  return isProbeKey(key) ? (state.probes[key].inProgress?.userName ?? null) : null;
}

export function saveCalibration(state: ControllerState, calibration: Calibration): void {
  const { probeKey, type, slope, performedAt } = calibration;
  const { pH } = state.controlLoops;
  const potentialMv = convertPhToPotential(state, pH.processValue);
  endCalibration(state, probeKey);
  state.probes[probeKey].saved = calibration;
  findRunInProgress(state)?.calibrations.push(calibration);
  if (type !== 'pH1pt') {
    state.probes[probeKey].calibratedAt = performedAt;
  }
  if (isPumpKey(probeKey)) {
    state.controlLoops[probeKey].pump.maxFlowMlPerHour = slope;
  } else if (probeKey === 'pH') {
    const reportedPh = convertPotentialToPh(state, potentialMv);
    pH.calibrationOffset += reportedPh - pH.processValue;
    setProcessValue(state, pH, reportedPh);
  }
}

/** Ends the calibration in progress, if any, and its dose. The saved calibration remains. */
export function endCalibration(state: ControllerState, key: ProbeKey): void {
  if (state.probes[key].inProgress && isPumpKey(key)) {
    stopDose(state, key);
  }
  state.probes[key].inProgress = undefined;
}

/** Ends the matching calibrations in progress without a user's request, and records `reason`. */
export function abortCalibrations(
  state: ControllerState,
  reason: string,
  isMatch: (calibration: CalibrationInProgress) => boolean,
): void {
  for (const parameterKey of PROBE_KEYS) {
    const { inProgress } = state.probes[parameterKey];
    if (inProgress && isMatch(inProgress)) {
      endCalibration(state, parameterKey);
      const text = `${getLabel(parameterKey)} calibration cancelled: ${reason}`;
      recordEvent(state, null, text, { type: 'system', parameterKey });
    }
  }
}

export function abortUserCalibrations(state: ControllerState, name: string): void {
  abortCalibrations(state, `${name} was signed out`, ({ userName }) => userName === name);
}

export function abortExpiredCalibrations(state: ControllerState): void {
  const reason = `no activity for ${CALIBRATION_TIMEOUT_MS / MINUTE_MS} min`;
  abortCalibrations(state, reason, ({ expiresAtMs }) => expiresAtMs <= state.currentTimeMs);
}
