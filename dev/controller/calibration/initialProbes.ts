import type { CalibrationResult, ProbeKey } from '../../../src/domain/calibration/calibration';
import { formatTimestamp, HOUR_MS } from '../time';
import type { Probe } from './probe';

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

export function createUncalibratedProbes(): Record<ProbeKey, Probe> {
  return {
    pH: createProbe(),
    DO: createProbe(),
    level: createProbe(),
    substrateA: createProbe(),
    substrateB: createProbe(),
  };
}

/** Returns the probes of a run for which pH, DO and substrate A were calibrated. */
export function createCalibratedProbes(runStartedAtMs: number): Record<ProbeKey, Probe> {
  const commonFields = {
    status: 'saved',
    performedBy: 'operator',
    performedAt: formatTimestamp(runStartedAtMs - HOUR_MS),
  } as const;
  const probes = createUncalibratedProbes();
  probes.pH.saved = { ...commonFields, ...PH_RESULT, probeKey: 'pH' };
  probes.DO.saved = { ...commonFields, ...DO_RESULT, probeKey: 'DO' };
  probes.substrateA.saved = { ...commonFields, ...PUMP_RESULT, probeKey: 'substrateA' };
  for (const probe of Object.values(probes)) {
    probe.calibratedAt = probe.saved?.performedAt ?? null;
  }
  return probes;
}

function createProbe(): Probe {
  return { saved: null, calibratedAt: null, inProgress: null, heldRaw: null };
}
