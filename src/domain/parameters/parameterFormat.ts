import { appendUnit, formatNumber, formatQuantity } from '../quantity';
import type { AlarmState, DegradableField, Parameter } from './parameter';
import { getOutputRange, getValueFormat } from './parameterTraits';

export const MODE_LABELS: Record<Parameter['mode'], string> = {
  off: 'Off',
  auto: 'Auto',
  manual: 'Manual',
  profile: 'Profile',
  unknown: 'Unknown',
};

export const ALARM_LABELS: Record<Exclude<AlarmState, 'none'>, string> = {
  low: 'Low',
  high: 'High',
  overshoot: 'Overshoot',
  sensorFault: 'Sensor fault',
};

const DEGRADABLE_FIELD_NOUNS: Record<DegradableField, string> = {
  value: 'value',
  output: 'output',
  mode: 'mode',
  alarmState: 'alarm state',
};

/** A measurement for display. `unit` is empty when `text` is a word. */
export interface Reading {
  text: string;
  unit: string;
}

type Measurement = Pick<Parameter, 'key' | 'unit' | 'max' | 'value' | 'unreadableFields'>;

export function formatReading(measurement: Measurement): Reading {
  const { key, unit, value } = measurement;
  if (value === null) {
    return { text: hasSensorFault(measurement) ? ALARM_LABELS.sensorFault : '–', unit: '' };
  }
  if (key === 'foam') {
    return { text: value === 0 ? 'None' : 'Detected', unit: '' };
  }
  if (key === 'level') {
    return { text: value === 0 ? 'Normal' : 'Reached', unit: '' };
  }
  return { text: formatNumber(value, getValueFormat(measurement).decimalCount), unit };
}

export function formatReadingWithUnit(measurement: Measurement): string {
  const { text, unit } = formatReading(measurement);
  return appendUnit(text, unit);
}

/** A faulty sensor raises no alarm while the controller is idle, but is always shown as faulty. */
export function getDisplayedAlarmState(parameter: Parameter): AlarmState {
  return hasSensorFault(parameter) ? 'sensorFault' : parameter.alarmState;
}

/** Formats as "Cannot read mode", or returns null if every field was readable. */
export function formatUnreadableFields({ unreadableFields = [] }: Parameter): string | null {
  const nouns = unreadableFields.map((field) => DEGRADABLE_FIELD_NOUNS[field]);
  return nouns.length === 0 ? null : `Cannot read ${nouns.join(', ')}`;
}

/** Formats as "Heat 24 %", or "70 %" when the output has no label. */
export function formatOutput(parameter: Parameter): string {
  const outputText = parameter.unreadableFields?.includes('output')
    ? '–'
    : formatQuantity(parameter.output, getOutputRange(parameter.key));
  return `${parameter.outputLabel} ${outputText}`.trim();
}

/** A volume from a pump that was never calibrated is an estimate. */
export function formatVolume(volumeMl: number, { isEstimate = false } = {}): string {
  const text = formatQuantity(volumeMl, { decimalCount: volumeMl < 100 ? 1 : 0, unit: 'mL' });
  return isEstimate && volumeMl > 0 ? `about ${text}` : text;
}

export function formatFlow(flowMlPerHour: number): string {
  return formatQuantity(flowMlPerHour, { decimalCount: flowMlPerHour < 1 ? 2 : 1, unit: 'mL/h' });
}

export function formatLabels(parameters: readonly Parameter[]): string {
  return parameters.map(({ label }) => label).join(', ');
}

function hasSensorFault({ value, unreadableFields = [] }: Measurement): boolean {
  return value === null && !unreadableFields.includes('value');
}

export function formatPumpedVolume(volumeMl: number, { isCalibrated }: Parameter): string {
  return formatVolume(volumeMl, { isEstimate: isCalibrated === false });
}
