import type {
  Calibration,
  CalibrationEvaluation,
  CalibrationPoint,
} from '../../domain/calibration/calibration';
import { evaluateLevelCheck } from '../../domain/calibration/levelCalibration';
import {
  calculateOxygenPercent,
  evaluateOxygenCalibration,
  getMaxOxygenDriftNa,
  TYPICAL_OXYGEN_PROBE,
} from '../../domain/calibration/oxygenCalibration';
import {
  calculatePh,
  evaluatePhCalibration,
  getMaxPhDriftMv,
  IDEAL_PH_PROBE,
} from '../../domain/calibration/phCalibration';
import type { Reading } from '../../domain/parameters/parameterFormat';
import { appendUnit, formatNumber } from '../../domain/quantity';

export const DEFAULT_BUFFER_CELSIUS = 25;

export type TwoPointProbeKey = 'pH' | 'DO' | 'level';

export interface PointInstructions {
  title: string;
  instruction: string;
  measureTitle: string;
  /** The point's reference value; for pH, the buffer that is suggested. */
  ref: number;
}

/** What differs between the probes that are calibrated at two points. */
export interface ProbeProcedure {
  points: [PointInstructions, PointInstructions];
  /** In the unit of the raw reading. */
  maxDrift: number;
  formatRaw: (raw: number) => Reading;
  /** Converts `raw` with the calibration in force. */
  formatEstimate?: (raw: number) => string;
  evaluatePoints: (first: CalibrationPoint, second: CalibrationPoint) => CalibrationEvaluation;
}

export function createProbeProcedure(
  probeKey: TwoPointProbeKey,
  saved: Calibration | null,
  bufferCelsius: number,
): ProbeProcedure {
  switch (probeKey) {
    case 'pH':
      return createPhProcedure(saved, bufferCelsius);
    case 'DO':
      return createOxygenProcedure(saved);
    case 'level':
      return LEVEL_PROCEDURE;
  }
}

function createPhProcedure(saved: Calibration | null, bufferCelsius: number): ProbeProcedure {
  return {
    points: [
      {
        title: 'Buffer 1',
        instruction: 'Rinse the probe and put it in the first buffer.',
        measureTitle: 'Measure buffer 1',
        ref: 7,
      },
      {
        title: 'Buffer 2',
        instruction: 'Rinse the probe and put it in the second buffer.',
        measureTitle: 'Measure buffer 2',
        ref: 4.01,
      },
    ],
    maxDrift: getMaxPhDriftMv(bufferCelsius),
    formatRaw: (raw) => ({ text: formatNumber(raw, 1), unit: 'mV' }),
    formatEstimate: (raw) =>
      `about pH ${formatNumber(calculatePh(raw, saved ?? IDEAL_PH_PROBE, bufferCelsius), 2)}`,
    evaluatePoints: (first, second) => evaluatePhCalibration(first, second, bufferCelsius),
  };
}

function createOxygenProcedure(saved: Calibration | null): ProbeProcedure {
  const coefficients = saved ?? TYPICAL_OXYGEN_PROBE;
  return {
    points: [
      {
        title: 'Zero point',
        instruction:
          'Once the autoclaved probe has been connected for 2 h, sparge the vessel with nitrogen.',
        measureTitle: 'Measure the zero point',
        ref: 0,
      },
      {
        title: '100 % air saturation',
        instruction:
          'Sparge with air, at the temperature, stirrer speed and gas flow of your process.',
        measureTitle: 'Measure air saturation',
        ref: 100,
      },
    ],
    maxDrift: getMaxOxygenDriftNa(coefficients),
    formatRaw: (raw) => ({ text: formatNumber(raw, 1), unit: 'nA' }),
    formatEstimate: (raw) =>
      `about ${appendUnit(formatNumber(calculateOxygenPercent(raw, coefficients), 0), '%')}`,
    evaluatePoints: evaluateOxygenCalibration,
  };
}

const LEVEL_PROCEDURE: ProbeProcedure = {
  points: [
    {
      title: 'Dry check',
      instruction: 'Lift the level sensor out of the liquid.',
      measureTitle: 'Measure dry',
      ref: 0,
    },
    {
      title: 'Wet check',
      instruction: 'Lower the sensor until its tip is in the medium.',
      measureTitle: 'Measure wet',
      ref: 1,
    },
  ],
  // The reading is 0 or 1, so any change exceeds this.
  maxDrift: 0.2,
  formatRaw: (raw) => ({ text: raw === 0 ? 'No contact' : 'Contact', unit: '' }),
  evaluatePoints: evaluateLevelCheck,
};
