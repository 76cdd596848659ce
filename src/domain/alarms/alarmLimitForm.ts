import { combineFields, type FormResult, rejectField } from '../input/formResult';
import { parseEditedQuantity } from '../input/numberInput';
import type { ParameterDescriptor } from '../parameters/parameter';
import { getValueFormat, isContactSensor, PARAMETER_TRAITS } from '../parameters/parameterTraits';
import { formatExactNumber, formatExactQuantity } from '../quantity';
import type { SettingsDescription } from '../settings/settingChange';
import type { AlarmLimit } from './alarmLimit';

export interface AlarmLimitDraft {
  low: string;
  high: string;
  lowEnabled: boolean;
  highEnabled: boolean;
  overshootBand: string;
}

export function createAlarmLimitDraft(
  limit: AlarmLimit,
  parameter: ParameterDescriptor,
): AlarmLimitDraft {
  const { decimalCount } = getValueFormat(parameter);
  return {
    low: formatExactNumber(limit.low, decimalCount),
    high: formatExactNumber(limit.high, decimalCount),
    lowEnabled: limit.lowEnabled,
    highEnabled: limit.highEnabled,
    overshootBand: formatExactNumber(limit.overshootBand, decimalCount),
  };
}

export function parseAlarmLimitDraft(
  draft: AlarmLimitDraft,
  savedLimit: AlarmLimit,
  parameter: ParameterDescriptor,
): FormResult<AlarmLimit> {
  const range = {
    ...getValueFormat(parameter),
    min: 0,
    max: PARAMETER_TRAITS[parameter.key].maxAlarmLimit,
  };
  const numbers = combineFields({
    low: parseEditedQuantity(draft.low, savedLimit.low, range),
    high: parseEditedQuantity(draft.high, savedLimit.high, range),
    overshootBand: parseEditedQuantity(draft.overshootBand, savedLimit.overshootBand, range),
  });
  if (!numbers.isValid) {
    return numbers;
  }
  if (numbers.value.low >= numbers.value.high && !isContactSensor(parameter.key)) {
    return numbers.value.low === savedLimit.low
      ? rejectField('high', 'The high limit must be above the low limit.')
      : rejectField('low', 'The low limit must be below the high limit.');
  }
  return { isValid: true, value: { parameterKey: parameter.key, ...draft, ...numbers.value } };
}

export function describeAlarmLimit(
  limit: AlarmLimit,
  parameter: ParameterDescriptor,
): SettingsDescription {
  const format = getValueFormat(parameter);
  return {
    'Low alarm': limit.lowEnabled ? 'On' : 'Off',
    'Low limit': formatExactQuantity(limit.low, format),
    'High alarm': limit.highEnabled ? 'On' : 'Off',
    'High limit': formatExactQuantity(limit.high, format),
    'Overshoot band': formatOvershootBand(limit, parameter),
  };
}

/** Formats the enabled limits as "36.0 to 38.0 °C", "Below 15.0 %" or "Off". */
export function summarizeAlarmLimit(
  { low, high, lowEnabled, highEnabled }: AlarmLimit,
  parameter: ParameterDescriptor,
): string {
  const format = getValueFormat(parameter);
  if (isContactSensor(parameter.key)) {
    return highEnabled ? 'On contact' : 'Off';
  }
  if (lowEnabled && highEnabled) {
    return `${formatExactNumber(low, format.decimalCount)} to ${formatExactQuantity(high, format)}`;
  }
  if (lowEnabled) {
    return `Below ${formatExactQuantity(low, format)}`;
  }
  return highEnabled ? `Above ${formatExactQuantity(high, format)}` : 'Off';
}

export function formatOvershootBand(
  { overshootBand }: AlarmLimit,
  parameter: ParameterDescriptor,
): string {
  return overshootBand === 0
    ? 'Off'
    : formatExactQuantity(overshootBand, getValueFormat(parameter));
}
