import type { ControlMode, ParameterKey, PumpKey } from '../../../src/domain/parameters/parameter';

interface BaseModel {
  label: string;
  unit: string;
  /** The minimum number of decimals of a setpoint or an alarm limit in an event's text. */
  decimalCount: number;
  modes: readonly ControlMode[];
  outputLabel: string;
}

/** A quantity that follows a setpoint. An output of 100 % drives it to the vessel's maximum. */
export interface ContinuousModel extends BaseModel {
  kind: 'continuous';
  /** The actuator that lowers the value, if there is one. */
  reverseOutputLabel?: string;
  /** The steady-state value at an output of 0. */
  idleValue: number;
  /** Replaces `idleValue` while no run is in progress and the control loop is off. */
  valueWithoutCulture?: number;
  timeConstantSec: number;
  /** How strongly the output reacts to the difference between setpoint and reading. */
  feedbackGain: number;
  /** Peak noise as a fraction of the value, so that a stopped stirrer reads exactly 0. */
  noiseFraction: number;
}

/** A sensor that reads 1 on contact and then runs a pump. It has no setpoint. */
interface ContactModel extends BaseModel {
  kind: 'contact';
}

type ParameterModel = ContinuousModel | ContactModel;

const SUBSTRATE_PUMP_MODEL: Omit<ContinuousModel, 'label'> = {
  kind: 'continuous',
  unit: '%',
  decimalCount: 1,
  modes: ['off', 'auto', 'manual', 'profile'],
  outputLabel: '',
  idleValue: 0,
  timeConstantSec: 0.2,
  feedbackGain: 0,
  noiseFraction: 0,
};

/** Time constants are shorter than a real vessel's, so that a change is visible within seconds. */
export const PARAMETER_MODELS: Record<ParameterKey, ParameterModel> = {
  temp: {
    kind: 'continuous',
    label: 'Temperature',
    unit: '°C',
    decimalCount: 1,
    modes: ['off', 'auto'],
    outputLabel: 'Heat',
    reverseOutputLabel: 'Cool',
    idleValue: 25,
    timeConstantSec: 90,
    feedbackGain: 4,
    noiseFraction: 0.0025,
  },
  stirrer: {
    kind: 'continuous',
    label: 'Stirrer',
    unit: 'rpm',
    decimalCount: 0,
    modes: ['off', 'auto', 'manual'],
    outputLabel: '',
    idleValue: 0,
    timeConstantSec: 4,
    feedbackGain: 0,
    noiseFraction: 0.003,
  },
  pH: {
    kind: 'continuous',
    label: 'pH',
    unit: '',
    decimalCount: 2,
    modes: ['off', 'auto'],
    outputLabel: 'Base',
    reverseOutputLabel: 'Acid',
    idleValue: 6.3,
    timeConstantSec: 60,
    feedbackGain: 4,
    noiseFraction: 0.002,
  },
  DO: {
    kind: 'continuous',
    label: 'DO',
    unit: '%',
    decimalCount: 1,
    modes: ['off', 'auto', 'manual'],
    outputLabel: 'Oxygen',
    idleValue: 2,
    valueWithoutCulture: 100,
    timeConstantSec: 30,
    feedbackGain: 4,
    noiseFraction: 0.012,
  },
  gasFlow: {
    kind: 'continuous',
    label: 'Gas flow',
    unit: 'L/min',
    decimalCount: 2,
    modes: ['off', 'auto', 'manual'],
    outputLabel: '',
    idleValue: 0,
    timeConstantSec: 3,
    feedbackGain: 0,
    noiseFraction: 0.007,
  },
  foam: {
    kind: 'contact',
    label: 'Foam',
    unit: '',
    decimalCount: 0,
    modes: ['off', 'auto'],
    outputLabel: 'Antifoam pump',
  },
  substrateA: { ...SUBSTRATE_PUMP_MODEL, label: 'Substrate A' },
  substrateB: { ...SUBSTRATE_PUMP_MODEL, label: 'Substrate B' },
  level: {
    kind: 'contact',
    label: 'Level',
    unit: '',
    decimalCount: 0,
    modes: ['off', 'auto'],
    outputLabel: 'Harvest pump',
  },
};

export const PARAMETER_KEYS = Object.keys(PARAMETER_MODELS) as readonly ParameterKey[];
export const PUMP_KEYS: readonly PumpKey[] = ['substrateA', 'substrateB'];

export function isParameterKey(text: string): text is ParameterKey {
  return Object.hasOwn(PARAMETER_MODELS, text);
}

export function isPumpKey(text: string): text is PumpKey {
  return PUMP_KEYS.some((key) => key === text);
}

/** Returns the value at which the parameter settles with no run and its control loop off. */
export function getValueWithoutRun(key: ParameterKey): number {
  const model = PARAMETER_MODELS[key];
  return model.kind === 'contact' ? 0 : (model.valueWithoutCulture ?? model.idleValue);
}
