import type { ProbeKey } from '../../../src/domain/calibration/calibration';
import type { ControlMode, ParameterKey, PumpKey } from '../../../src/domain/parameters/parameter';

interface ParameterModel {
  label: string;
  unit: string;
  /** The minimum number of decimals of a setpoint or an alarm limit in an event's text. */
  decimalCount: number;
  modes: readonly ControlMode[];
  /** Such a sensor reads 1 on contact and then runs a pump. It has no setpoint. */
  isContactSensor: boolean;
  outputLabel: string;
  /** The actuator that lowers the value, if there is one. */
  reverseOutputLabel?: string;
  /** The steady-state value at an output of 0. At 100 %, it is the vessel's maximum. */
  idleValue: number;
  /** Replaces `idleValue` while no run is in progress and the control loop is off. */
  valueWithoutCulture?: number;
  /** Shorter than a real vessel's, so that a change is visible within seconds. */
  timeConstantSec: number;
  /** How strongly the output reacts to the difference between setpoint and reading. */
  feedbackGain: number;
  /** Peak noise as a fraction of the value, so that a stopped stirrer reads exactly 0. */
  noiseFraction: number;
}

const DEFAULT_MODEL: Omit<ParameterModel, 'label'> = {
  unit: '',
  decimalCount: 1,
  modes: ['off', 'auto'],
  isContactSensor: false,
  outputLabel: '',
  idleValue: 0,
  timeConstantSec: 0.2,
  feedbackGain: 0,
  noiseFraction: 0,
};
const CONTACT_MODEL = { ...DEFAULT_MODEL, decimalCount: 0, isContactSensor: true };
const PUMP_MODES: readonly ControlMode[] = ['off', 'auto', 'manual', 'profile'];

export const PARAMETER_MODELS: Record<ParameterKey, ParameterModel> = {
  temp: {
    ...DEFAULT_MODEL,
    label: 'Temperature',
    unit: '°C',
    outputLabel: 'Heat',
    reverseOutputLabel: 'Cool',
    idleValue: 25,
    timeConstantSec: 90,
    feedbackGain: 4,
    noiseFraction: 0.0025,
  },
  stirrer: {
    ...DEFAULT_MODEL,
    label: 'Stirrer',
    unit: 'rpm',
    decimalCount: 0,
    modes: ['off', 'auto', 'manual'],
    timeConstantSec: 4,
    noiseFraction: 0.003,
  },
  pH: {
    ...DEFAULT_MODEL,
    label: 'pH',
    decimalCount: 2,
    outputLabel: 'Base',
    reverseOutputLabel: 'Acid',
    idleValue: 6.3,
    timeConstantSec: 60,
    feedbackGain: 4,
    noiseFraction: 0.002,
  },
  DO: {
    ...DEFAULT_MODEL,
    label: 'DO',
    unit: '%',
    modes: ['off', 'auto', 'manual'],
    outputLabel: 'Oxygen',
    idleValue: 2,
    valueWithoutCulture: 100,
    timeConstantSec: 30,
    feedbackGain: 4,
    noiseFraction: 0.012,
  },
  gasFlow: {
    ...DEFAULT_MODEL,
    label: 'Gas flow',
    unit: 'L/min',
    decimalCount: 2,
    modes: ['off', 'auto', 'manual'],
    timeConstantSec: 3,
    noiseFraction: 0.007,
  },
  foam: { ...CONTACT_MODEL, label: 'Foam', outputLabel: 'Antifoam pump' },
  substrateA: { ...DEFAULT_MODEL, label: 'Substrate A', unit: '%', modes: PUMP_MODES },
  substrateB: { ...DEFAULT_MODEL, label: 'Substrate B', unit: '%', modes: PUMP_MODES },
  level: { ...CONTACT_MODEL, label: 'Level', outputLabel: 'Harvest pump' },
};

export const PARAMETER_KEYS = Object.keys(PARAMETER_MODELS) as readonly ParameterKey[];
export const PID_KEYS = ['temp', 'stirrer', 'pH', 'DO', 'gasFlow'] as const;
export const PUMP_KEYS: readonly PumpKey[] = ['substrateA', 'substrateB'];
/** The probes that have a raw reading. */
export const SENSOR_KEYS = ['pH', 'DO', 'level'] as const;
export const PROBE_KEYS: readonly ProbeKey[] = [...SENSOR_KEYS, ...PUMP_KEYS];

export type PidKey = (typeof PID_KEYS)[number];
export type SensorKey = (typeof SENSOR_KEYS)[number];

export function isPumpKey(text: string): text is PumpKey {
  return PUMP_KEYS.some((key) => key === text);
}

export function isProbeKey(text: string): text is ProbeKey {
  return PROBE_KEYS.some((key) => key === text);
}

export function getLabel(key: ParameterKey): string {
  return PARAMETER_MODELS[key].label;
}

/** Returns the value at which the parameter settles with no run and its control loop off. */
export function getValueWithoutRun(key: ParameterKey): number {
  const { valueWithoutCulture, idleValue } = PARAMETER_MODELS[key];
  return valueWithoutCulture ?? idleValue;
}
