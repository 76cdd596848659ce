import type { CalibrationEvaluation, CalibrationPoint } from './calibration';

export function evaluateLevelCheck(
  dryPoint: CalibrationPoint,
  wetPoint: CalibrationPoint,
): CalibrationEvaluation {
  if (dryPoint.raw !== 0) {
    return {
      result: null,
      problem: {
        title: 'The sensor had contact while dry',
        detail: 'Wipe the sensor and its insulation, and check that it touches no metal.',
      },
    };
  }
  if (wetPoint.raw === 0) {
    return {
      result: null,
      problem: {
        title: 'The sensor had no contact while wet',
        detail: 'Check both cables, and use medium: pure water does not conduct.',
      },
    };
  }
  return {
    result: { type: 'level', points: [dryPoint, wetPoint], slope: 1, zero: 0 },
    problem: null,
  };
}
