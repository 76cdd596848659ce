import type { Calibration, ProbeKey } from '../../../src/domain/calibration/calibration';
import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { Timestamp } from '../../../src/domain/time';
import type { ControllerState } from '../state';

export const PROBE_KEYS: readonly ProbeKey[] = ['pH', 'DO', 'level', 'substrateA', 'substrateB'];

export interface CalibrationInProgress {
  userName: string;
  expiresAtMs: number;
  /** The reference value of the current step. */
  ref: number;
  stepStartedAtMs: number;
  /** The raw reading at `stepStartedAtMs`; null if there was none. */
  stepStartRaw: number | null;
}

export interface Probe {
  saved: Calibration | null;
  /** The time of the latest saved result other than a pH correction. */
  calibratedAt: Timestamp | null;
  inProgress: CalibrationInProgress | null;
  /** Replaces the simulated raw reading, unless null. */
  heldRaw: number | null;
}

export function isProbeKey(text: string): text is ProbeKey {
  return PROBE_KEYS.some((key) => key === text);
}

/** Returns null unless the parameter has a calibration in progress. */
export function getCalibratingUserName(state: ControllerState, key: ParameterKey): string | null {
  return isProbeKey(key) ? (state.probes[key].inProgress?.userName ?? null) : null;
}
