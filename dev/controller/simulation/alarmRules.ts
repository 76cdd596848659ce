import type { AlarmType } from '../../../src/domain/alarms/alarm';
import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { AlarmCause } from '../records/AlarmLog';
import { MINUTE_MS } from '../time';
import type { AlarmMonitor, ControlLoop } from './controlLoop';
import { PARAMETER_MODELS } from './parameterModels';
import { readSensorWithoutNoise } from './sensor';

/** Most severe first. */
export const ALARM_TYPES: readonly AlarmType[] = ['sensorFault', 'low', 'high', 'overshoot'];

const CONTACT_VALUE = 1;
const DEADBANDS: Partial<Record<ParameterKey, number>> = {
  temp: 0.2,
  stirrer: 10,
  pH: 0.03,
  DO: 2,
};
const DEFAULT_DEADBAND_RANGE_FRACTION = 0.01;

export function isAlarmEnabled(controlLoop: ControlLoop, type: AlarmType): boolean {
  const { lowEnabled, highEnabled, overshootBand } = controlLoop.alarmLimit;
  switch (type) {
    case 'sensorFault':
      return true;
    case 'low':
      return lowEnabled && !hasContactSensor(controlLoop);
    case 'high':
      return highEnabled;
    case 'overshoot':
      return overshootBand > 0 && controlLoop.mode === 'auto' && !hasContactSensor(controlLoop);
  }
}

/** Ignores sensor noise, so that the result is constant while the process is in steady state. */
export function isAlarmConditionMet(controlLoop: ControlLoop, monitor: AlarmMonitor): boolean {
  const value = readSensorWithoutNoise(controlLoop);
  const isActive = monitor.activeAlarm !== null;
  if (value === null) {
    // Without a value, nothing shows that the condition of an active alarm has ended.
    return monitor.type === 'sensorFault' || isActive;
  }

  const { low, high } = controlLoop.alarmLimit;
  const deadband = isActive ? getDeadband(controlLoop) : 0;
  switch (monitor.type) {
    case 'sensorFault':
      return false;
    case 'low':
      return value < low + deadband;
    case 'high':
      return hasContactSensor(controlLoop) ? value === CONTACT_VALUE : value > high - deadband;
    case 'overshoot':
      return !isInsideBand(controlLoop, value);
  }
}

export function isInsideBand({ setpoint, alarmLimit }: ControlLoop, value: number | null): boolean {
  const { overshootBand } = alarmLimit;
  return value !== null && value >= setpoint - overshootBand && value <= setpoint + overshootBand;
}

/** Returns how long the condition must persist before the alarm is raised. */
export function getAlarmDelayMs(controlLoop: ControlLoop, type: AlarmType): number {
  const isDelayed = type === 'overshoot' || (type === 'high' && hasContactSensor(controlLoop));
  return isDelayed ? MINUTE_MS : 0;
}

export function getAlarmCause(controlLoop: ControlLoop, type: AlarmType): AlarmCause {
  const value = readSensorWithoutNoise(controlLoop);
  const limit = value === null ? null : getCrossedLimit(controlLoop, type, value);
  const { key, setpoint, isApproaching } = controlLoop;
  const cause = { parameterKey: key, type, value, limit };
  return type === 'overshoot' ? { ...cause, setpoint, isApproaching } : cause;
}

function getCrossedLimit(controlLoop: ControlLoop, type: AlarmType, value: number): number {
  const { setpoint } = controlLoop;
  const { low, high, overshootBand } = controlLoop.alarmLimit;
  if (hasContactSensor(controlLoop)) {
    return CONTACT_VALUE;
  }
  if (type === 'overshoot') {
    return value < setpoint ? setpoint - overshootBand : setpoint + overshootBand;
  }
  return type === 'low' ? low : high;
}

function getDeadband({ key, min, max }: ControlLoop): number {
  return DEADBANDS[key] ?? DEFAULT_DEADBAND_RANGE_FRACTION * (max - min);
}

function hasContactSensor({ key }: ControlLoop): boolean {
  return PARAMETER_MODELS[key].isContactSensor;
}
