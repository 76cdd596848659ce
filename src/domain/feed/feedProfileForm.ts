import { createFormResult, type FormResult } from '../input/formResult';
import { parseEditedQuantity, parseQuantity } from '../input/numberInput';
import { formatExactNumber, type QuantityRange } from '../quantity';
import { type FeedStep, STEP_RATE_RANGE } from './feedProfile';

const STEP_MINUTE_RANGE: QuantityRange = { min: 0, max: 999_999, decimalCount: 0, unit: 'min' };

export interface StepDraft {
  /** Identifies the row while others are added and deleted; a saved step's is its index. */
  id: number;
  minute: string;
  rate: string;
}

export function createStepDrafts(steps: readonly FeedStep[]): StepDraft[] {
  return steps.map(({ atMinute, ratePercent }, id) => ({
    id,
    minute: String(atMinute),
    rate: formatExactNumber(ratePercent, 0),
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
): FormResult<FeedStep[]> {
  const steps: FeedStep[] = [];
  const errors: Record<string, string> = {};
  const usedMinutes = new Set<number>();
  for (const draft of drafts) {
    const minute = parseQuantity(draft.minute, STEP_MINUTE_RANGE);
    const rate = parseEditedQuantity(
      draft.rate,
      savedSteps[draft.id]?.ratePercent ?? 0,
      STEP_RATE_RANGE,
    );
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
