import type { Timestamp } from '../time';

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

export const DEGRADABLE_FIELDS = ['value', 'output', 'mode', 'alarmState'] as const;

export type DegradableField = (typeof DEGRADABLE_FIELDS)[number];
export type ParameterKey = (typeof PARAMETER_KEYS)[number];
export type ControlMode = (typeof CONTROL_MODES)[number];
export type AlarmState = (typeof ALARM_STATES)[number];

export const PUMP_KEYS = ['substrateA', 'substrateB'] as const;

export type PumpKey = (typeof PUMP_KEYS)[number];

export interface Dose {
  startedAt: Timestamp;
  /** Stopping a dose early moves `endsAt` and reduces `volumeMl`. */
  endsAt: Timestamp;
  /** 0 for a run during a pump calibration, which feeds nothing into the vessel. */
  volumeMl: number;
}

/** The fields that only substrate pumps have. */
interface PumpFields {
  totalVolumeMl: number;
  /** The flow at 100 %; nominal until the pump is calibrated. */
  maxFlowMlPerHour: number;
  /** Advances only in `profile` mode. */
  profileElapsedSec: number;
  lastDose: Dose | null;
  /** What is left in the feed bottle; null until a user enters it. */
  bottleVolumeMl?: number | null;
  isCalibrated?: boolean;
}

export interface Parameter extends Partial<PumpFields> {
  key: ParameterKey;
  label: string;
  unit: string;
  /** Null is a sensor fault. Foam and level report 1 for contact, otherwise 0. */
  value: number | null;
  setpoint: number;
  /** `min` and `max` limit the setpoint, never the measured value. */
  min: number;
  max: number;
  mode: ControlMode | 'unknown';
  /** 0 to 100 %. */
  output: number;
  /** What the output drives now, such as "Heat"; may be empty. */
  outputLabel: string;
  /** In manual mode, the output as written; `output` is 0 during a sensor fault. */
  manualOutput?: number;
  /** The owner of a calibration in progress, during which the parameter raises no alarms. */
  calibratingUserName?: string | null;
  alarmState: AlarmState;
  updatedAt: Timestamp;
  /** Foam and level only: how long their pump runs on contact. */
  doseTimeSec?: number;
  /** Fields that the app could not read, and that hold null, 0, `unknown` or `none` instead. */
  unreadableFields?: DegradableField[];
}

export type Pump = Parameter & PumpFields & { key: PumpKey };

/** The fields of a parameter that do not change between polls. */
export type ParameterDescriptor = Pick<Parameter, 'key' | 'label' | 'unit' | 'max'>;

export function isParameterKey(key: unknown): key is ParameterKey {
  return PARAMETER_KEYS.some((knownKey) => knownKey === key);
}

export function isPumpKey(key: unknown): key is PumpKey {
  return PUMP_KEYS.some((pumpKey) => pumpKey === key);
}

/** The API's schema guarantees the pump fields for these keys. */
export function isPump(parameter: Parameter): parameter is Pump {
  return isPumpKey(parameter.key);
}
