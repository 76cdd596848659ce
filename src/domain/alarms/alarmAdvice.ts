import type { Parameter, ParameterKey } from '../parameters/parameter';
import { isPumpDosing } from '../parameters/parameterState';
import { type Alarm, getAlarmDirection } from './alarm';

const PUMP_CHECKS = {
  low: ['Are the mode, the setpoint and the feed profile as you intend?'],
  high: ['Is a dose running, or has the feed profile reached a higher step?'],
};

const LIMIT_CHECKS: Record<ParameterKey, { low?: string[]; high: string[] }> = {
  temp: {
    low: ['Is the heater plugged in?', 'Is the probe in its well?'],
    high: ['Is the cooling water on?', 'Is the probe in its well?'],
  },
  stirrer: {
    low: ['Is the motor seated and connected?', 'Is anything blocking the shaft?'],
    high: ['Is the setpoint or the manual output too high?'],
  },
  pH: {
    low: ['Is the base bottle empty?', 'Is the base tubing clamped or not primed?'],
    high: ['Is the substrate used up?', 'Is base siphoning into the vessel?'],
  },
  DO: {
    low: [
      'Is the feed too fast?',
      'Can the stirrer or the gas flow go higher?',
      'Is a gas filter wet?',
    ],
    high: [
      'Is the substrate used up? A sudden rise marks the end of the batch.',
      'Is the feed bottle empty?',
    ],
  },
  gasFlow: {
    low: ['Is the gas supply open?', 'Is a filter wet, or the tubing clamped?'],
    high: ['Is the supply pressure or the manual output too high?'],
  },
  foam: {
    high: [
      'Is the antifoam bottle empty, or its tubing clamped?',
      'Does the sensor touch the liquid?',
    ],
  },
  level: { high: ['Is the harvest tubing clamped?', 'Is the feed too fast?'] },
  substrateA: PUMP_CHECKS,
  substrateB: PUMP_CHECKS,
};

/** Returns what `parameter`'s present state implies about the cause of an active `alarm`, or null. */
export function describeControlState(alarm: Alarm, parameter: Parameter): string | null {
  const { label, mode, output } = parameter;
  if (alarm.clearedAt !== null || alarm.type === 'sensorFault') {
    return null;
  }
  if (isPumpDosing(parameter)) {
    return 'A dose is running.';
  }
  if (mode === 'off') {
    return `${label} control is off, so nothing corrects this.`;
  }
  if (mode === 'manual') {
    return `${label} is in Manual, so the output does not follow the value.`;
  }
  return Math.round(output) >= 100 ? describeSaturation(parameter) : null;
}

/** Returns the usual causes of `alarm`, as questions. */
export function listAlarmChecks(alarm: Alarm, key: ParameterKey): string[] {
  const direction = getAlarmDirection(alarm);
  const directionChecks = (direction && LIMIT_CHECKS[key][direction]) ?? [];
  switch (alarm.type) {
    case 'low':
    case 'high':
      return directionChecks;
    case 'overshoot':
      return [
        'Was the setpoint just changed, or control just switched on? The value needs time to follow.',
        ...directionChecks,
        'Does the chart oscillate? Ask an administrator to check the PID settings.',
      ];
    case 'sensorFault':
      return ['Was the cable reconnected after autoclaving?', 'Is the connector wet?'];
    default:
      return [];
  }
}

/** Names the actuator, because "oxygen is at 100 %" would contradict a low DO. */
function describeSaturation({ key, outputLabel }: Parameter): string {
  switch (key) {
    case 'DO':
      return 'The oxygen valve is fully open.';
    case 'gasFlow':
      return 'The gas valve is fully open.';
    case 'stirrer':
      return 'The motor is at full power.';
    case 'temp':
      return `Temperature control is at full power (${outputLabel}).`;
    case 'pH':
      return `The ${outputLabel.toLowerCase()} pump is at full speed.`;
    default:
      return 'The pump is at full speed.';
  }
}
