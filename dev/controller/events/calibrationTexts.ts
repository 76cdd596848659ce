import type {
  CalibrationCoefficients,
  CalibrationResult,
  CalibrationWrite,
  ProbeKey,
} from '../../../src/domain/calibration/calibration';
import type { Probe } from '../calibration/probe';
import { PARAMETER_MODELS } from '../simulation/parameterModels';
import { describeChangedFields, type Field } from './describeChangedFields';

const COEFFICIENT_FIELDS: Record<
  CalibrationResult['type'],
  Field<CalibrationCoefficients | null>[]
> = {
  pH2pt: [
    { name: 'slope', formatValue: formatSlope, unit: '%' },
    { name: 'zero', formatValue: formatZero, unit: 'mV' },
  ],
  pH1pt: [{ name: 'zero', formatValue: formatZero, unit: 'mV' }],
  DO2pt: [
    { name: 'slope', formatValue: formatSlope, unit: 'nA' },
    { name: 'zero', formatValue: formatZero, unit: 'nA' },
  ],
  level: [],
  pump: [{ name: 'maximum flow', formatValue: formatSlope, unit: 'mL/h' }],
};

/** Takes the probe before the write. Returns null for a later step, and if nothing is cancelled. */
export function describeCalibrationWrite(
  key: ProbeKey,
  { saved, inProgress }: Probe,
  write: CalibrationWrite,
): string | null {
  const subject = `${PARAMETER_MODELS[key].label} calibration`;
  switch (write.status) {
    case 'inProgress':
      return inProgress ? null : `${subject} started`;
    case 'saved': {
      const fields = COEFFICIENT_FIELDS[write.type];
      return describeChangedFields(`${subject} saved:`, saved, write, fields) ?? `${subject} saved`;
    }
    case 'cancelled':
      return inProgress ? `${subject} cancelled` : null;
  }
}

function formatSlope(coefficients: CalibrationCoefficients | null): string {
  return coefficients?.slope.toFixed(1) ?? 'none';
}

function formatZero(coefficients: CalibrationCoefficients | null): string {
  return coefficients?.zero.toFixed(1) ?? 'none';
}
