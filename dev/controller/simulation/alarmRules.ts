import type { AlarmType } from '../../../src/domain/alarms/alarm';
import { isContactSensor } from '../parameters';
import { MINUTE_MS } from '../time';
import type { ControlLoop } from './controlLoop';

/** Most severe first. */
export const ALARM_TYPES: readonly AlarmType[] = ['sensorFault', 'low', 'high', 'overshoot'];

const DEADBANDS: Partial<Record<string, number>> = { temp: 0.2, stirrer: 10, pH: 0.03, DO: 2 };
const DEFAULT_DEADBAND_RANGE_FRACTION = 0.01;

export interface AlarmRule {
  isEnabled: boolean;
  /** The range of values that raise no alarm. */
  min?: number;
  max?: number;
  /** How far inside that range the value must be to clear the alarm. */
  deadband?: number;
  /** The alarm's `limit`; the crossed end of the range by default. */
  reportedLimit?: number;
  /** How long the condition must persist before the alarm is raised. */
  delayMs?: number;
}

export function getAlarmRules(controlLoop: ControlLoop): Record<AlarmType, AlarmRule> {
  const { key, mode, setpoint, min, max } = controlLoop;
  const { low, high, lowEnabled, highEnabled, overshootBand } = controlLoop.alarmLimit;
  const deadband = DEADBANDS[key] ?? DEFAULT_DEADBAND_RANGE_FRACTION * (max - min);
  return {
    sensorFault: { isEnabled: true },
    low: { isEnabled: lowEnabled && !isContactSensor(key), min: low, deadband },
    // A contact sensor reads 0 or 1.
    high: isContactSensor(key)
      ? { isEnabled: highEnabled, max: 0, reportedLimit: 1, delayMs: MINUTE_MS }
      : { isEnabled: highEnabled, max: high, deadband },
    overshoot: {
      isEnabled: overshootBand > 0 && mode === 'auto' && !isContactSensor(key),
      min: setpoint - overshootBand,
      max: setpoint + overshootBand,
      delayMs: MINUTE_MS,
    },
  };
}

/** Returns whether `value` is at least `margin` inside the rule's range. */
export function isInsideRange(rule: AlarmRule, value: number | null, margin = 0): boolean {
  const { min = -Infinity, max = Infinity } = rule;
  return value !== null && value >= min + margin && value <= max - margin;
}
