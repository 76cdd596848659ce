import type {
  CalibrationCoefficients,
  CalibrationEvaluation,
  CalibrationPoint,
  CalibrationResult,
} from './calibration';
import { evaluateResult } from './calibrationLimits';

const MAX_DRIFT_FRACTION = 0.005;
const MAX_USUAL_ZERO_FRACTION = 0.02;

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

export function getOxygenZeroWarning({ type, slope, zero }: CalibrationResult): string | null {
  return type === 'DO2pt' && zero > MAX_USUAL_ZERO_FRACTION * (slope + zero)
    ? 'The zero is over 2 % of the reading in air. Sparge with nitrogen for longer, or DO will read too low.'
    : null;
}
