import type { ProbeKey } from '../../src/domain/calibration/calibration';
import type { ControlMode, ParameterKey, PumpKey } from '../../src/domain/parameters/parameter';

interface ParameterDefinition {
  label: string;
  unit: string;
  /** The minimum number of decimals of a setpoint or an alarm limit in an event's text. */
  decimalCount: number;
  modes: readonly ControlMode[];
}

export const ALL_MODES = ['off', 'auto', 'manual', 'profile'] as const;

export const PARAMETERS: Record<ParameterKey, ParameterDefinition> = {
  temp: { label: 'Temperature', unit: '°C', decimalCount: 1, modes: ['off', 'auto'] },
  stirrer: { label: 'Stirrer', unit: 'rpm', decimalCount: 0, modes: ['off', 'auto', 'manual'] },
  pH: { label: 'pH', unit: '', decimalCount: 2, modes: ['off', 'auto'] },
  DO: { label: 'DO', unit: '%', decimalCount: 1, modes: ['off', 'auto', 'manual'] },
  gasFlow: { label: 'Gas flow', unit: 'L/min', decimalCount: 2, modes: ['off', 'auto', 'manual'] },
  foam: { label: 'Foam', unit: '', decimalCount: 0, modes: ['off', 'auto'] },
  substrateA: { label: 'Substrate A', unit: '%', decimalCount: 1, modes: ALL_MODES },
  substrateB: { label: 'Substrate B', unit: '%', decimalCount: 1, modes: ALL_MODES },
  level: { label: 'Level', unit: '', decimalCount: 0, modes: ['off', 'auto'] },
};

export const PARAMETER_KEYS = Object.keys(PARAMETERS) as readonly ParameterKey[];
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

/** Such a sensor reads 1 on contact and then runs a pump. It has no setpoint. */
export function isContactSensor(key: string): boolean {
  return key === 'foam' || key === 'level';
}

export function getLabel(key: ParameterKey): string {
  return PARAMETERS[key].label;
}
