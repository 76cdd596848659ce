import type { QuantityRange } from '../quantity';
import { SECONDS_PER_HOUR } from '../time';
import type { CalibrationEvaluation } from './calibration';
import { evaluateResult } from './calibrationLimits';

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
    slope: (SECONDS_PER_HOUR * volumeMl) / durationSec,
    zero: 0,
  });
}
