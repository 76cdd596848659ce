import type { CalibrationResult, ProbeKey } from '../../../src/domain/calibration/calibration';
import type { Probe } from '../state';
import { formatTimestamp, HOUR_MS } from '../time';

const PH_RESULT: CalibrationResult = {
  type: 'pH2pt',
  points: [
    { ref: 7, raw: -2 },
    { ref: 4.01, raw: 172.2 },
  ],
  slope: 98.5,
  zero: -2,
};
const DO_RESULT: CalibrationResult = {
  type: 'DO2pt',
  points: [
    { ref: 0, raw: 0.4 },
    { ref: 100, raw: 62.4 },
  ],
  slope: 62,
  zero: 0.4,
};
const PUMP_RESULT: CalibrationResult = {
  type: 'pump',
  points: [{ ref: 5, raw: 180 }],
  slope: 100,
  zero: 0,
};

/** pH, DO and substrate A were calibrated 1 h before the run, if there is one. */
export function createProbes(runStartedAtMs: number | null): Record<ProbeKey, Probe> {
  function createProbe(probeKey: ProbeKey, result?: CalibrationResult): Probe {
    if (!result || runStartedAtMs === null) {
      return { saved: null, calibratedAt: null };
    }
    const performedAt = formatTimestamp(runStartedAtMs - HOUR_MS);
    return {
      saved: { ...result, probeKey, status: 'saved', performedBy: 'operator', performedAt },
      calibratedAt: performedAt,
    };
  }

  return {
    pH: createProbe('pH', PH_RESULT),
    DO: createProbe('DO', DO_RESULT),
    level: createProbe('level'),
    substrateA: createProbe('substrateA', PUMP_RESULT),
    substrateB: createProbe('substrateB'),
  };
}
