import type {
  CalibrationPoint,
  CalibrationResult,
} from '../../../src/domain/calibration/calibration';
import { assertWithinLimits } from './limits';

type CalibrationType = CalibrationResult['type'];

function createPoints(...pairs: [ref: number, raw: number][]): CalibrationPoint[] {
  return pairs.map(([ref, raw]) => ({ ref, raw }));
}

const VALID_FIELDS: Record<CalibrationType, Omit<CalibrationResult, 'type'>> = {
  pH2pt: { points: createPoints([7, 0], [4, 177.48]), slope: 100, zero: 0 },
  pH1pt: { points: createPoints([7, 0]), slope: 100, zero: 0 },
  DO2pt: { points: createPoints([0, 0], [100, 60]), slope: 60, zero: 0 },
  level: { points: createPoints([0, 0], [1, 1]), slope: 1, zero: 0 },
  pump: { points: createPoints([4, 120]), slope: 120, zero: 0 },
};

test.each<[CalibrationType, Partial<CalibrationResult>]>([
  ['pH2pt', { slope: 84.96, zero: -30 }],
  ['pH2pt', { slope: 105.04, zero: 30 }],
  ['pH2pt', { points: createPoints([4.01, 177], [6.01, 59]) }],
  ['pH1pt', { zero: -60 }],
  ['pH1pt', { zero: 60 }],
  ['DO2pt', { slope: 20, zero: -1 }],
  ['DO2pt', { slope: 200, zero: 22 }],
  ['level', {}],
  ['pump', { slope: 0.01 }],
])('accepts %s %j', (type, fields) => {
  const result = { type, ...VALID_FIELDS[type], ...fields };

  expect(() => assertWithinLimits(result, null)).not.toThrow();
});

test.each<[CalibrationType, Partial<CalibrationResult>, string]>([
  ['pH2pt', { slope: 84.9 }, 'slope must be from 85 to 105, got 84.9'],
  ['pH2pt', { zero: 30.1 }, 'zero must be from -30 to 30, got 30.1'],
  ['pH2pt', { points: [] }, 'points.length must be 2, got 0'],
  ['pH2pt', { points: createPoints([7, 0], [6, 59]) }, 'points must be at least 2 pH apart, got 1'],
  ['pH1pt', { slope: 99 }, 'slope must be 100, got 99'],
  ['pH1pt', { zero: -60.1 }, 'zero must be from -60 to 60, got -60.1'],
  ['DO2pt', { slope: 19.9 }, 'slope must be from 20 to 200, got 19.9'],
  ['DO2pt', { zero: 7 }, 'zero must be from -1 to 6.7, got 7'],
  ['level', { points: createPoints([0, 0], [1, 0]) }, 'points[1].raw must be 1, got 0'],
  ['pump', { slope: 0 }, 'slope must be positive, got 0'],
])('refuses %s %j', (type, fields, expectedMessage) => {
  const result = { type, ...VALID_FIELDS[type], ...fields };

  expect(() => assertWithinLimits(result, null)).toThrow(expectedMessage);
});
