import type { Timestamp } from '../time';

export const PROBE_KEYS = ['pH', 'DO', 'level', 'substrateA', 'substrateB'] as const;
export const CALIBRATION_TYPES = ['pH2pt', 'pH1pt', 'DO2pt', 'pump', 'level'] as const;

export type ProbeKey = (typeof PROBE_KEYS)[number];

export interface CalibrationPoint {
  /** A buffer's or a sample's pH, 0 or 100 for DO, 0 (dry) or 1 (wet) for level, or a pump's mL. */
  ref: number;
  /** mV for pH, nA for DO, 0 or 1 for level, or the seconds that a pump ran. */
  raw: number;
}

export interface CalibrationResult {
  type: (typeof CALIBRATION_TYPES)[number];
  points: CalibrationPoint[];
  /** Percent of the Nernst slope for pH, nA for DO, 1 for level, or a pump's mL/h at 100 %. */
  slope: number;
  /** mV for pH, nA for DO, otherwise 0. */
  zero: number;
}

export type CalibrationCoefficients = Pick<CalibrationResult, 'slope' | 'zero'>;

export interface Calibration extends CalibrationResult {
  probeKey: ProbeKey;
  performedBy: string;
  performedAt: Timestamp;
  status: 'saved';
}

export interface ProbeReading {
  raw: number;
  unit: string;
  measuredAt: Timestamp;
}

export interface ProbeState {
  saved: Calibration | null;
  /** When the probe was last calibrated; a correction against a sample does not count. */
  calibratedAt: Timestamp | null;
  calibratingUserName: string | null;
  /** Null for a pump and during a sensor fault. */
  reading: ProbeReading | null;
}

export type CalibrationWrite =
  | { status: 'inProgress'; ref: number }
  | ({ status: 'saved' } & CalibrationResult)
  | { status: 'cancelled' };

export interface CalibrationEvaluation {
  /** Null if the points allow no calculation. */
  result: CalibrationResult | null;
  /** Why `result` cannot be saved, and what to check; null if it can. */
  problem: { title: string; detail: string } | null;
}

export function isProbeKey(key: string): key is ProbeKey {
  return PROBE_KEYS.some((probeKey) => probeKey === key);
}
