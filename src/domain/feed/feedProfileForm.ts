import { createFormResult, type FormResult } from '../input/formResult';
import { parseQuantity } from '../input/numberInput';
import { acceptInput, type ParseResult } from '../input/parseResult';
import type { QuantityRange } from '../quantity';
import type { FeedStep } from './feedProfile';
import { formatRateInput, parseRate, type RateScale } from './rateInput';

const STEP_MINUTE_RANGE: QuantityRange = { min: 0, max: 999_999, decimalCount: 0, unit: 'min' };

export interface StepDraft {
  /** Identifies the row while others are added and deleted; a saved step's is its index. */
  id: number;
  minute: string;
  rate: string;
}

export function createStepDrafts(steps: readonly FeedStep[], scale: RateScale): StepDraft[] {
  return steps.map(({ atMinute, ratePercent }, id) => ({
    id,
    minute: String(atMinute),
    rate: formatRateInput(ratePercent, scale),
  }));
}

export function appendEmptyStep(drafts: readonly StepDraft[]): StepDraft[] {
  return [...drafts, { id: Math.max(-1, ...drafts.map(({ id }) => id)) + 1, minute: '', rate: '' }];
}

export function getStepFieldName({ id }: StepDraft, field: 'minute' | 'rate'): string {
  return `${id}/${field}`;
}

/** Returns the steps in ascending order, or errors named by `getStepFieldName`. */
export function parseStepDrafts(
  drafts: readonly StepDraft[],
  savedSteps: readonly FeedStep[],
  scale: RateScale,
): FormResult<FeedStep[]> {
  const steps: FeedStep[] = [];
  const errors: Record<string, string> = {};
  const usedMinutes = new Set<number>();
  for (const draft of drafts) {
    const minute = parseQuantity(draft.minute, STEP_MINUTE_RANGE);
    const rate = parseStepRate(draft, savedSteps, scale);
    if (!rate.isValid) {
      errors[getStepFieldName(draft, 'rate')] = rate.message;
    }
    if (!minute.isValid) {
      errors[getStepFieldName(draft, 'minute')] = minute.message;
      continue;
    }
    if (usedMinutes.has(minute.value)) {
      errors[getStepFieldName(draft, 'minute')] = `Another step starts at minute ${minute.value}.`;
    }
    usedMinutes.add(minute.value);
    if (rate.isValid) {
      steps.push({ atMinute: minute.value, ratePercent: rate.value });
    }
  }
  steps.sort((first, second) => first.atMinute - second.atMinute);
  return createFormResult(steps, errors);
}

/** Empties an invalid rate, whose text would otherwise change its meaning. */
export function convertStepDrafts(
  drafts: readonly StepDraft[],
  savedSteps: readonly FeedStep[],
  oldScale: RateScale,
  newScale: RateScale,
): StepDraft[] {
  return drafts.map((draft) => {
    const rate = parseStepRate(draft, savedSteps, oldScale);
    return { ...draft, rate: rate.isValid ? formatRateInput(rate.value, newScale) : '' };
  });
}

/** Unchanged text keeps the saved rate, even if it could not be typed. */
function parseStepRate(
  { id, rate }: StepDraft,
  savedSteps: readonly FeedStep[],
  scale: RateScale,
): ParseResult<number> {
  const savedRate = savedSteps[id]?.ratePercent;
  return savedRate !== undefined && rate === formatRateInput(savedRate, scale)
    ? acceptInput(savedRate)
    : parseRate(rate, scale);
}
