import type {
  Calibration,
  CalibrationPoint,
  CalibrationResult,
} from '../../../src/domain/calibration/calibration';
import { RefusalError } from '../http/RefusalError';

const UNCALIBRATED_PH_SLOPE_PERCENT = 100;
const MIN_BUFFER_DISTANCE_PH = 2;
/** Of the reading in air, which is `slope + zero`. */
const MAX_DO_ZERO_FRACTION = 0.1;

/** Throws a RefusalError unless `result` may replace the probe's `saved` calibration. */
export function assertWithinLimits(result: CalibrationResult, saved: Calibration | null): void {
  const { type, points, slope, zero } = result;
  assertEqual('points.length', points.length, type === 'pH1pt' || type === 'pump' ? 1 : 2);
  switch (type) {
    case 'pH2pt':
      assertBufferDistance(points);
      assertInRange('slope', slope, 85, 105);
      assertInRange('zero', zero, -30, 30);
      break;
    case 'pH1pt':
      assertEqual('slope', slope, saved?.slope ?? UNCALIBRATED_PH_SLOPE_PERCENT);
      assertInRange('zero', zero, -60, 60);
      break;
    case 'DO2pt':
      assertInRange('slope', slope, 20, 200);
      assertInRange('zero', zero, -1, Number((MAX_DO_ZERO_FRACTION * (slope + zero)).toFixed(1)));
      break;
    case 'level':
      assertEqual('slope', slope, 1);
      assertEqual('zero', zero, 0);
      points.forEach(({ ref, raw }, index) => assertEqual(`points[${index}].raw`, raw, ref));
      break;
    case 'pump':
      assertPositive('slope', slope);
      assertEqual('zero', zero, 0);
      break;
  }
}

function assertBufferDistance(points: readonly CalibrationPoint[]): void {
  const refs = points.map(({ ref }) => ref);
  const distancePh = Number((Math.max(...refs) - Math.min(...refs)).toFixed(2));
  if (distancePh < MIN_BUFFER_DISTANCE_PH) {
    throw new RefusalError(
      'INVALID_REQUEST',
      `points must be at least ${MIN_BUFFER_DISTANCE_PH} pH apart, got ${distancePh}`,
    );
  }
}

/** Compares at one decimal, so that a value that is displayed as the limit is accepted. */
function assertInRange(fieldName: string, value: number, min: number, max: number): void {
  const displayedValue = Number(value.toFixed(1));
  if (displayedValue < min || displayedValue > max) {
    throw new RefusalError(
      'INVALID_REQUEST',
      `${fieldName} must be from ${min} to ${max}, got ${displayedValue}`,
    );
  }
}

function assertEqual(fieldName: string, value: number, expectedValue: number): void {
  if (value !== expectedValue) {
    throw new RefusalError(
      'INVALID_REQUEST',
      `${fieldName} must be ${expectedValue}, got ${value}`,
    );
  }
}

function assertPositive(fieldName: string, value: number): void {
  if (value <= 0) {
    throw new RefusalError('INVALID_REQUEST', `${fieldName} must be positive, got ${value}`);
  }
}
