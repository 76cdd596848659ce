import type {
  CalibrationCoefficients,
  CalibrationEvaluation,
  CalibrationPoint,
} from './calibration';
import { evaluateResult } from './calibrationLimits';

const MAX_DRIFT_FRACTION = 0.005;

/** The default for a probe that was never calibrated. */
export const TYPICAL_OXYGEN_PROBE: CalibrationCoefficients = { slope: 60, zero: 0 };

/** Refers to air saturation, because the reading itself is near 0 at the zero point. */
export function getMaxOxygenDriftNa({ slope }: CalibrationCoefficients): number {
  return MAX_DRIFT_FRACTION * slope;
}

export function calculateOxygenPercent(
  currentNa: number,
  { slope, zero }: CalibrationCoefficients,
): number {
  return (100 * (currentNa - zero)) / slope;
}

export function evaluateOxygenCalibration(
  zeroPoint: CalibrationPoint,
  airPoint: CalibrationPoint,
): CalibrationEvaluation {
  return evaluateResult({
    type: 'DO2pt',
    points: [zeroPoint, airPoint],
    slope: airPoint.raw - zeroPoint.raw,
    zero: zeroPoint.raw,
  });
}
