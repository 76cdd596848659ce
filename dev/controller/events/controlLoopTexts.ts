// Each function takes the control loop before the write, and returns null if nothing changes.
import type { AlarmLimit } from '../../../src/domain/alarms/alarmLimit';
import type { ControlMode } from '../../../src/domain/parameters/parameter';
import type { PidSettings } from '../../../src/domain/parameters/pid';
import type { ControlLoop, ParameterChange } from '../simulation/controlLoop';
import { PARAMETER_MODELS } from '../simulation/parameterModels';
import { describeChangedFields } from './describeChangedFields';
import { formatNumber, formatOnOff } from './valueFormat';

const MODE_LABELS: Record<ControlMode, string> = {
  off: 'Off',
  auto: 'Auto',
  manual: 'Manual',
  profile: 'Profile',
};

export function describeParameterChange(
  controlLoop: ControlLoop,
  change: ParameterChange,
): string | null {
  const { label, unit, decimalCount } = PARAMETER_MODELS[controlLoop.key];
  const changedFields = 'output' in change ? { manualOutput: change.output } : change;
  return describeChangedFields(label, controlLoop, { ...controlLoop, ...changedFields }, [
    { name: 'setpoint', formatValue: ({ setpoint }) => formatNumber(setpoint, decimalCount), unit },
    { name: 'mode', formatValue: ({ mode }) => MODE_LABELS[mode] },
    // Rounded, because manual mode starts from a calculated output.
    { name: 'output', formatValue: ({ manualOutput }) => manualOutput.toFixed(1), unit: '%' },
    { name: 'dose time', formatValue: ({ doseTimeSec }) => String(doseTimeSec), unit: 's' },
  ]);
}

export function describeAlarmLimitChange(
  { key, alarmLimit }: ControlLoop,
  newLimit: AlarmLimit,
): string | null {
  const { label, unit, decimalCount } = PARAMETER_MODELS[key];
  return describeChangedFields(label, alarmLimit, newLimit, [
    { name: 'low alarm', formatValue: ({ lowEnabled }) => formatOnOff(lowEnabled) },
    { name: 'low alarm limit', formatValue: ({ low }) => formatNumber(low, decimalCount), unit },
    { name: 'high alarm', formatValue: ({ highEnabled }) => formatOnOff(highEnabled) },
    { name: 'high alarm limit', formatValue: ({ high }) => formatNumber(high, decimalCount), unit },
    {
      name: 'overshoot band',
      formatValue: ({ overshootBand }) => formatNumber(overshootBand, decimalCount),
      unit,
    },
  ]);
}

export function describePidChange(
  { key, pidSettings }: ControlLoop,
  newSettings: PidSettings,
): string | null {
  if (!pidSettings) {
    throw new Error(`key must name a control loop with PID settings, got "${key}"`);
  }
  const { label, unit } = PARAMETER_MODELS[key];
  return describeChangedFields(`${label} PID:`, pidSettings, newSettings, [
    { name: 'P', formatValue: ({ p }) => String(p), unit: `% per ${unit || label}` },
    { name: 'I', formatValue: ({ i }) => String(i), unit: 's' },
    { name: 'D', formatValue: ({ d }) => String(d), unit: 's' },
    { name: 'deadband', formatValue: ({ deadband }) => String(deadband), unit },
  ]);
}
