import { parseClockTime, parseDate } from '../input/dateTimeInput';
import { combineFields, type FormResult, rejectField } from '../input/formResult';
import { parseQuantity } from '../input/numberInput';
import { acceptInput, type ParseResult } from '../input/parseResult';
import type { QuantityRange } from '../quantity';
import { MINUTE_MS, toTimestamp } from '../time';
import { formatClockTime, formatFullDateTime, formatIsoDate } from '../timeFormat';
import type { TimeRange } from '../trend/trend';
import { type CultureSample, SAMPLE_QUANTITIES } from './cultureSample';

export const SAMPLE_RANGES = {
  od600: { min: 0, max: 500, decimalCount: 3, unit: SAMPLE_QUANTITIES.od600.unit },
  dilutionFactor: { min: 1, max: 10_000, decimalCount: 2, unit: 'fold' },
  cellDensity: { min: 0, max: 500, decimalCount: 3, unit: SAMPLE_QUANTITIES.cellDensity.unit },
  glucose: { min: 0, max: 500, decimalCount: 3, unit: SAMPLE_QUANTITIES.glucose.unit },
  volumeMl: { min: 0, max: 5000, decimalCount: 2, unit: 'mL' },
} satisfies Record<string, QuantityRange>;

type NumericName = keyof typeof SAMPLE_RANGES;

export type SampleDraft = Record<NumericName | 'date' | 'time', string>;

export function createEmptySample(drawnAtMs: number): CultureSample {
  return {
    drawnAt: toTimestamp(drawnAtMs),
    od600: null,
    dilutionFactor: 1,
    cellDensity: null,
    glucose: null,
    volumeMl: null,
  };
}

export function createSampleDraft(sample: CultureSample): SampleDraft {
  const drawnAtMs = Date.parse(sample.drawnAt);
  const formatValue = (name: NumericName): string => String(sample[name] ?? '');
  return {
    date: formatIsoDate(drawnAtMs),
    time: formatClockTime(drawnAtMs),
    od600: formatValue('od600'),
    dilutionFactor: formatValue('dilutionFactor'),
    cellDensity: formatValue('cellDensity'),
    glucose: formatValue('glucose'),
    volumeMl: formatValue('volumeMl'),
  };
}

/** An unchanged date and time keep `initialSample`'s seconds. */
export function parseSampleDraft(
  draft: SampleDraft,
  initialSample: CultureSample,
  runRange: TimeRange,
): FormResult<CultureSample> {
  const parseOptional = <Default>(
    name: NumericName,
    defaultValue: Default,
  ): ParseResult<number | Default> =>
    draft[name].trim() === ''
      ? acceptInput(defaultValue)
      : parseQuantity(draft[name], SAMPLE_RANGES[name]);
  const fields = combineFields({
    date: parseDate(draft.date),
    time: parseClockTime(draft.time),
    od600: parseOptional('od600', null),
    dilutionFactor: parseOptional('dilutionFactor', 1),
    cellDensity: parseOptional('cellDensity', null),
    glucose: parseOptional('glucose', null),
    volumeMl: parseOptional('volumeMl', null),
  });
  if (!fields.isValid) {
    return fields;
  }
  const { date, time, ...values } = fields.value;
  const initialDraft = createSampleDraft(initialSample);
  if (draft.date === initialDraft.date && draft.time === initialDraft.time) {
    return { isValid: true, value: { ...values, drawnAt: initialSample.drawnAt } };
  }

  const { fromMs, toMs } = runRange;
  const drawnAtMs = date.setHours(time.hours, time.minutes);
  if (drawnAtMs <= fromMs - MINUTE_MS || drawnAtMs > toMs) {
    return rejectField(
      'time',
      `Enter a time within the run: ${formatFullDateTime(fromMs)} to ${formatFullDateTime(toMs)}.`,
    );
  }
  return { isValid: true, value: { ...values, drawnAt: toTimestamp(Math.max(fromMs, drawnAtMs)) } };
}
