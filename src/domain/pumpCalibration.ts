import type { CalibrationEvaluation } from './calibration';
import { evaluateResult } from './calibrationLimits';
import type { QuantityRange } from './quantity';

export const MEASURED_VOLUME_RANGE: QuantityRange = {
  min: 0.01,
  max: 5000,
  decimalCount: 2,
  unit: 'mL',
};

export function evaluatePumpCalibration(
  volumeMl: number,
  durationSec: number,
): CalibrationEvaluation {
  return evaluateResult({
    type: 'pump',
    points: [{ ref: volumeMl, raw: durationSec }],
    slope: (3600 * volumeMl) / durationSec,
    zero: 0,
  });
}
