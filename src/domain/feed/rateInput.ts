import { parseQuantity } from '../input/numberInput';
import { acceptInput, type ParseResult, rejectInput } from '../input/parseResult';
import { formatFlow } from '../parameters/parameterFormat';
import { formatExactNumber, type QuantityRange, roundNumber } from '../quantity';
import { calculateFlowMlPerHour, STEP_RATE_RANGE } from './feedProfile';
import { formatStepRate } from './feedProfileFormat';

export const RATE_UNITS = ['%', 'mL/h'] as const;

export type RateUnit = (typeof RATE_UNITS)[number];

/** The unit in which a pump's rates are typed. */
export interface RateScale {
  unit: RateUnit;
  maxFlowMlPerHour: number;
}

export function getRateRange({ unit, maxFlowMlPerHour }: RateScale): QuantityRange {
  return unit === '%'
    ? STEP_RATE_RANGE
    : { min: 0, max: roundNumber(maxFlowMlPerHour, 3), decimalCount: 3, unit };
}

/** Returns the rate in percent. */
export function parseRate(text: string, scale: RateScale): ParseResult<number> {
  const result = parseQuantity(text, getRateRange(scale));
  if (!result.isValid || scale.unit === '%') {
    return result;
  }
  const ratePercent = Math.min(
    100,
    roundNumber((100 * result.value) / scale.maxFlowMlPerHour, STEP_RATE_RANGE.decimalCount),
  );
  return ratePercent === 0 && result.value > 0
    ? rejectInput('The pump cannot run this slowly.')
    : acceptInput(ratePercent);
}

export function formatRateInput(
  ratePercent: number,
  { unit, maxFlowMlPerHour }: RateScale,
): string {
  return formatExactNumber(
    unit === '%'
      ? ratePercent
      : roundNumber(calculateFlowMlPerHour(ratePercent, maxFlowMlPerHour), 3),
    0,
  );
}

/** Formats a typed rate in the other unit, or returns undefined if it is invalid. */
export function formatOtherUnit(text: string, scale: RateScale): string | undefined {
  const rate = parseRate(text, scale);
  if (!rate.isValid) {
    return undefined;
  }
  return scale.unit === '%'
    ? formatFlow(calculateFlowMlPerHour(rate.value, scale.maxFlowMlPerHour))
    : formatStepRate(rate.value);
}
