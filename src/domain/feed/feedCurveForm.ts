import { combineFields, type FormResult, rejectField } from '../input/formResult';
import { parseQuantity } from '../input/numberInput';
import { acceptInput, type ParseResult } from '../input/parseResult';
import { formatFlow } from '../parameters/parameterFormat';
import type { QuantityRange } from '../quantity';
import { calculateStartRate, type FeedCurve, type FeedShape } from './feedGenerator';

const FLOW_RANGE: QuantityRange = { min: 0, max: 100_000, decimalCount: 3, unit: 'mL/h' };
const DURATION_RANGE: QuantityRange = { min: 0.1, max: 720, decimalCount: 2, unit: 'h' };
const GROWTH_RATE_RANGE: QuantityRange = { min: 0.001, max: 2, decimalCount: 3, unit: 'per h' };
const SLOPE_RANGE: QuantityRange = { min: 0, max: 1000, decimalCount: 2, unit: 'mL/h per h' };
/** Below this fraction of the pump's maximum, rounding a step's rate changes it by over 5 %. */
const MIN_FLOW_FRACTION = 0.001;

/** What the start rate of an exponential feed can be calculated from. */
export const CULTURE_RANGES = {
  od600: { min: 0.01, max: 500, decimalCount: 2, unit: '' },
  volumeMl: { min: 1, max: 100_000, decimalCount: 0, unit: 'mL' },
  feedConcentration: { min: 1, max: 1000, decimalCount: 1, unit: 'g/L' },
  biomassPerOd: { min: 0.01, max: 2, decimalCount: 2, unit: 'g/L' },
  biomassYield: { min: 0.01, max: 1, decimalCount: 2, unit: 'g/g' },
} satisfies Record<string, QuantityRange>;

export type CultureDraft = Record<keyof typeof CULTURE_RANGES, string>;

/** Returns the start rate in mL/h. */
export function parseCultureDraft(draft: CultureDraft, growthRateText: string): FormResult<number> {
  const parseField = (name: keyof CultureDraft): ParseResult<number> =>
    parseQuantity(draft[name], CULTURE_RANGES[name]);
  const fields = combineFields({
    growthRate: parseQuantity(growthRateText, GROWTH_RATE_RANGE),
    od600: parseField('od600'),
    volumeMl: parseField('volumeMl'),
    feedConcentration: parseField('feedConcentration'),
    biomassPerOd: parseField('biomassPerOd'),
    biomassYield: parseField('biomassYield'),
  });
  return fields.isValid ? { isValid: true, value: calculateStartRate(fields.value) } : fields;
}

export interface FeedCurveDraft {
  shape: FeedShape;
  startRate: string;
  growthRate: string;
  slope: string;
  duration: string;
  maxRate: string;
}

export const EMPTY_CURVE_DRAFT: FeedCurveDraft = {
  shape: 'exponential',
  startRate: '',
  growthRate: '',
  slope: '',
  duration: '',
  maxRate: '',
};

export function parseFeedCurveDraft(
  draft: FeedCurveDraft,
  pumpMaxMlPerHour: number,
): FormResult<FeedCurve> {
  const isExponential = draft.shape === 'exponential';
  const fields = combineFields({
    startRate: parseQuantity(draft.startRate, { ...FLOW_RANGE, max: pumpMaxMlPerHour }),
    growthRate: isExponential ? parseQuantity(draft.growthRate, GROWTH_RATE_RANGE) : acceptInput(0),
    slope: isExponential ? acceptInput(0) : parseQuantity(draft.slope, SLOPE_RANGE),
    duration: parseQuantity(draft.duration, DURATION_RANGE),
    maxRate:
      draft.maxRate.trim() === ''
        ? acceptInput(Infinity)
        : parseQuantity(draft.maxRate, FLOW_RANGE),
  });
  if (!fields.isValid) {
    return fields;
  }

  const { startRate, growthRate, slope, duration, maxRate } = fields.value;
  const minFlow = MIN_FLOW_FRACTION * pumpMaxMlPerHour;
  if (isExponential && startRate < minFlow) {
    return rejectField(
      'startRate',
      `The pump cannot reach this rate. It delivers ${formatFlow(minFlow)} to ${formatFlow(pumpMaxMlPerHour)}.`,
    );
  }
  if (maxRate < startRate) {
    return rejectField('maxRate', 'The maximum rate cannot be below the start rate.');
  }
  const baseCurve = { startMlPerHour: startRate, durationHours: duration, maxMlPerHour: maxRate };
  return {
    isValid: true,
    value: isExponential
      ? { ...baseCurve, shape: 'exponential', growthRatePerHour: growthRate }
      : { ...baseCurve, shape: 'linear', slopeMlPerHourSquared: slope },
  };
}
