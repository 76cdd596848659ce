import type { Timestamp } from './time';

/** In display order. */
export const PARAMETER_KEYS = [
  'temp',
  'stirrer',
  'pH',
  'DO',
  'gasFlow',
  'foam',
  'substrateA',
  'substrateB',
  'level',
] as const;
export const CONTROL_MODES = ['off', 'auto', 'manual', 'profile'] as const;
export const ALARM_STATES = ['none', 'low', 'high', 'overshoot', 'sensorFault'] as const;

export type ParameterKey = (typeof PARAMETER_KEYS)[number];
export type ControlMode = (typeof CONTROL_MODES)[number];
export type AlarmState = (typeof ALARM_STATES)[number];

export interface Parameter {
  key: ParameterKey;
  label: string;
  unit: string;
  /** Null is a sensor fault. Foam and level report 1 for contact, otherwise 0. */
  value: number | null;
  setpoint: number;
  /** `min` and `max` limit the setpoint, never the measured value. */
  min: number;
  max: number;
  mode: ControlMode;
  /** 0 to 100 %. */
  output: number;
  /** What the output drives now, such as "Heat"; may be empty. */
  outputLabel: string;
  alarmState: AlarmState;
  updatedAt: Timestamp;
  /** Substrate pumps only. */
  totalVolumeMl?: number;
}

/** The fields of a parameter that do not change between polls. */
export type ParameterDescriptor = Pick<Parameter, 'key' | 'label' | 'unit' | 'max'>;

export function isParameterKey(key: unknown): key is ParameterKey {
  return PARAMETER_KEYS.some((knownKey) => knownKey === key);
}
