import { formatRange, type QuantityRange, roundNumber } from '../quantity';
import type { CalibrationEvaluation, CalibrationResult } from './calibration';

/** A figure of a calibration, and the range in which it can be saved. */
export interface CalibrationLimit extends QuantityRange {
  field: 'slope' | 'zero';
  label: string;
  /** What to check when the figure is outside the range. */
  advice: string;
}

export const PH_SLOPE_LIMIT: CalibrationLimit = {
  field: 'slope',
  label: 'Slope',
  min: 85,
  max: 105,
  decimalCount: 1,
  unit: '%',
  advice:
    'Check the buffer values and their temperature, use fresh buffers and clean the probe. If it fails again, replace the probe.',
};

/** Of the reading in air. */
const MAX_OXYGEN_ZERO_FRACTION = 0.1;

const PH_ZERO = { field: 'zero', label: 'Zero', decimalCount: 1, unit: 'mV' } as const;

const CALIBRATION_LIMITS: Record<CalibrationResult['type'], readonly CalibrationLimit[]> = {
  pH2pt: [
    PH_SLOPE_LIMIT,
    {
      ...PH_ZERO,
      min: -30,
      max: 30,
      advice: 'Use fresh buffers, and check the probe’s electrolyte and that its connector is dry.',
    },
  ],
  pH1pt: [
    {
      ...PH_ZERO,
      min: -60,
      max: 60,
      advice: 'Check the value that you entered and the bench meter, then take a fresh sample.',
    },
  ],
  DO2pt: [
    {
      field: 'slope',
      label: 'Slope',
      min: 20,
      max: 200,
      decimalCount: 1,
      unit: 'nA',
      advice:
        'Check that air is flowing, that the probe has polarised for 2 h, and its membrane and electrolyte.',
    },
  ],
  pump: [
    {
      field: 'slope',
      label: 'Maximum flow',
      min: 1,
      max: 20_000,
      decimalCount: 1,
      unit: 'mL/h',
      advice: 'Check the volume that you entered, and that the tubing is full and not clamped.',
    },
  ],
  level: [],
};

export function listLimits({ type, slope, zero }: CalibrationResult): readonly CalibrationLimit[] {
  if (type !== 'DO2pt') {
    return CALIBRATION_LIMITS[type];
  }
  const zeroLimit: CalibrationLimit = {
    field: 'zero',
    label: 'Zero',
    min: -1,
    max: roundNumber(MAX_OXYGEN_ZERO_FRACTION * (slope + zero), 1),
    decimalCount: 1,
    unit: 'nA',
    advice: 'Sparge with nitrogen for longer, and check for air leaks and a damaged membrane.',
  };
  return [zeroLimit, ...CALIBRATION_LIMITS.DO2pt];
}

/** Compares as displayed, so that a result shown as 85.0 % is never refused. */
export function evaluateResult(result: CalibrationResult): CalibrationEvaluation {
  const violatedLimit = listLimits(result).find((limit) => {
    const value = roundNumber(result[limit.field], limit.decimalCount);
    return value < limit.min || value > limit.max;
  });
  if (!violatedLimit) {
    return { result, problem: null };
  }
  return {
    result,
    problem: {
      title: `${violatedLimit.label} is outside ${formatRange(violatedLimit)}`,
      detail: violatedLimit.advice,
    },
  };
}
