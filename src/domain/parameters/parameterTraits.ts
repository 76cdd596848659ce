import type { QuantityFormat, QuantityRange } from '../quantity';
import { type ControlMode, type Parameter, PARAMETER_KEYS, type ParameterKey } from './parameter';

/** What is fixed about a parameter and is not reported by the controller. */
interface ParameterTraits {
  kind: 'pidLoop' | 'contactSensor' | 'substratePump';
  /** The parameter's name in the middle of a sentence. */
  noun: string;
  decimalCount: number;
  /** The highest value that the sensor can report. */
  maxAlarmLimit: number;
  modes: readonly ControlMode[];
}

const BASIC_MODES = ['off', 'auto'] as const;
const MODES_WITH_MANUAL = ['off', 'auto', 'manual'] as const;

const PUMP_MODES = ['off', 'auto', 'manual', 'profile'] as const;

// Temperature and pH have no manual mode: one output cannot select heat or cool, acid or base.
export const PARAMETER_TRAITS: Record<ParameterKey, ParameterTraits> = {
  temp: {
    kind: 'pidLoop',
    noun: 'temperature',
    maxAlarmLimit: 150,
    decimalCount: 1,
    modes: BASIC_MODES,
  },
  stirrer: {
    kind: 'pidLoop',
    noun: 'stirrer',
    maxAlarmLimit: 2000,
    decimalCount: 0,
    modes: MODES_WITH_MANUAL,
  },
  pH: { kind: 'pidLoop', noun: 'pH', maxAlarmLimit: 14, decimalCount: 2, modes: BASIC_MODES },
  DO: {
    kind: 'pidLoop',
    noun: 'DO',
    maxAlarmLimit: 200,
    decimalCount: 1,
    modes: MODES_WITH_MANUAL,
  },
  gasFlow: {
    kind: 'pidLoop',
    noun: 'gas flow',
    maxAlarmLimit: 20,
    decimalCount: 2,
    modes: MODES_WITH_MANUAL,
  },
  foam: {
    kind: 'contactSensor',
    noun: 'foam',
    maxAlarmLimit: 1,
    decimalCount: 0,
    modes: BASIC_MODES,
  },
  level: {
    kind: 'contactSensor',
    noun: 'level',
    maxAlarmLimit: 1,
    decimalCount: 0,
    modes: BASIC_MODES,
  },
  substrateA: {
    kind: 'substratePump',
    noun: 'substrate A',
    maxAlarmLimit: 100,
    decimalCount: 1,
    modes: PUMP_MODES,
  },
  substrateB: {
    kind: 'substratePump',
    noun: 'substrate B',
    maxAlarmLimit: 100,
    decimalCount: 1,
    modes: PUMP_MODES,
  },
};

export function getOutputRange(key: ParameterKey): QuantityRange {
  return {
    min: 0,
    max: 100,
    decimalCount: PARAMETER_TRAITS[key].kind === 'substratePump' ? 1 : 0,
    unit: '%',
  };
}

export function listKeysOfKind(kind: ParameterTraits['kind']): ParameterKey[] {
  return PARAMETER_KEYS.filter((key) => PARAMETER_TRAITS[key].kind === kind);
}

export function isContactSensor(key: ParameterKey): boolean {
  return PARAMETER_TRAITS[key].kind === 'contactSensor';
}

export function getValueFormat({
  key,
  unit,
  max,
}: Pick<Parameter, 'key' | 'unit' | 'max'>): QuantityFormat {
  // A cell culture gets about 0.01 L/min, where a step in the second decimal doubles the flow.
  const extraDecimalCount = key === 'gasFlow' && max < 1 ? 1 : 0;
  return { decimalCount: PARAMETER_TRAITS[key].decimalCount + extraDecimalCount, unit };
}

/** Returns the smallest range of a chart's scale, at which sensor noise still looks flat. */
export function getMinChartSpan({ key, max }: Pick<Parameter, 'key' | 'max'>): number {
  const spans = {
    temp: 1,
    stirrer: 50,
    pH: 0.2,
    DO: 10,
    gasFlow: max / 10,
    foam: 1,
    level: 1,
    substrateA: 5,
    substrateB: 5,
  };
  return spans[key];
}
