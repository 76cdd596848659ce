import { combineFields, type FormResult } from '../input/formResult';
import { parseEditedQuantity } from '../input/numberInput';
import { acceptInput } from '../input/parseResult';
import { getFactorWarning } from '../input/plausibility';
import {
  appendUnit,
  formatExactNumber,
  formatExactQuantity,
  type QuantityRange,
} from '../quantity';
import type { SettingsDescription } from '../settings/settingChange';
import type { Parameter, ParameterDescriptor } from './parameter';
import { getMinChartSpan, getValueFormat } from './parameterTraits';
import type { PidSettings } from './pid';

export const PID_TERMS = ['p', 'i', 'd', 'deadband'] as const;

export type PidTerm = (typeof PID_TERMS)[number];
export type PidRanges = Record<PidTerm, QuantityRange>;

export const PID_LABELS: Record<PidTerm, string> = { p: 'P', i: 'I', d: 'D', deadband: 'Deadband' };

export function getPidRanges({ label, unit, max }: ParameterDescriptor): PidRanges {
  return {
    p: { min: 0.001, max: 10_000, decimalCount: 3, unit: `% per ${unit || label}` },
    i: { min: 0, max: 86_400, decimalCount: 1, unit: 's' },
    d: { min: 0, max: 3600, decimalCount: 1, unit: 's' },
    deadband: { min: 0, max, decimalCount: 3, unit },
  };
}

/** Pads no decimals, because 25.000 reads as twenty-five thousand in some regions. */
export function createPidDraft(settings: PidSettings): Record<PidTerm, string> {
  const formatTerm = (term: PidTerm): string => formatExactNumber(settings[term], 0);
  return {
    p: formatTerm('p'),
    i: formatTerm('i'),
    d: formatTerm('d'),
    deadband: formatTerm('deadband'),
  };
}

export function parsePidDraft(
  draft: Record<PidTerm, string>,
  saved: PidSettings,
  ranges: PidRanges,
): FormResult<PidSettings> {
  return combineFields<PidSettings>({
    parameterKey: acceptInput(saved.parameterKey),
    p: parseEditedQuantity(draft.p, saved.p, ranges.p),
    i: parseEditedQuantity(draft.i, saved.i, ranges.i),
    d: parseEditedQuantity(draft.d, saved.d, ranges.d),
    deadband: parseEditedQuantity(draft.deadband, saved.deadband, ranges.deadband),
  });
}

export function describePid(settings: PidSettings, ranges: PidRanges): SettingsDescription {
  return Object.fromEntries(
    PID_TERMS.map((term) => [
      PID_LABELS[term],
      formatExactQuantity(settings[term], { ...ranges[term], decimalCount: 0 }),
    ]),
  );
}

export function listPidWarnings(
  parameter: Parameter,
  saved: PidSettings,
  settings: PidSettings,
): (string | null)[] {
  const isDeadbandWide =
    settings.deadband !== saved.deadband && settings.deadband > getMinChartSpan(parameter);
  return [
    ...(['p', 'i', 'd'] as const).map((term) =>
      getFactorWarning(PID_LABELS[term], saved[term], settings[term], 5),
    ),
    isDeadbandWide
      ? `The control loop will not act until the value is ${formatExactQuantity(settings.deadband, getValueFormat(parameter))} from the setpoint.`
      : null,
  ];
}

export function summarizePid({ p, i, d }: PidSettings): string {
  return `P ${formatExactNumber(p, 0)} · I ${appendUnit(formatExactNumber(i, 0), 's')} · D ${appendUnit(formatExactNumber(d, 0), 's')}`;
}
