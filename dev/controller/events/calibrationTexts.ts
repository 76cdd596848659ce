import type {
  CalibrationCoefficients,
  CalibrationPoint,
  CalibrationResult,
  CalibrationWrite,
  ProbeKey,
} from '../../../src/domain/calibration/calibration';
import { calculatePh } from '../calibration/probeModels';
import { PARAMETER_MODELS } from '../simulation/parameterModels';
import type { ControllerState } from '../state';
import { describeChangedFields, type Field } from './describeChangedFields';

const COEFFICIENT_FIELDS: Record<
  Exclude<CalibrationResult['type'], 'pH1pt'>,
  Field<CalibrationCoefficients | null>[]
> = {
  pH2pt: [
    { name: 'slope', formatValue: formatSlope, unit: '%' },
    { name: 'zero', formatValue: formatZero, unit: 'mV' },
  ],
  DO2pt: [
    { name: 'slope', formatValue: formatSlope, unit: 'nA' },
    { name: 'zero', formatValue: formatZero, unit: 'nA' },
  ],
  level: [],
  pump: [{ name: 'maximum flow', formatValue: formatSlope, unit: 'mL/h' }],
};

/** Takes the probe before the write. Returns null for a later step, and if nothing is cancelled. */
export function describeCalibrationWrite(
  state: ControllerState,
  key: ProbeKey,
  write: CalibrationWrite,
): string | null {
  const { saved, inProgress } = state.probes[key];
  const subject = `${PARAMETER_MODELS[key].label} calibration`;
  switch (write.status) {
    case 'inProgress':
      return inProgress ? null : `${subject} started`;
    case 'saved': {
      if (write.type === 'pH1pt') {
        const [{ ref, raw }] = write.points as [CalibrationPoint];
        const probePh = calculatePh(raw, state.controlLoops.temp.processValue, saved);
        return `pH correction saved: the probe read ${probePh.toFixed(2)}, and the sample was ${ref.toFixed(2)}`;
      }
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
