import { type ReactNode, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { MAX_STEP_COUNT } from '../../domain/feed/feedProfile';
import {
  appendEmptyStep,
  getStepFieldName,
  type StepDraft,
} from '../../domain/feed/feedProfileForm';
import { formatOtherUnit, type RateScale } from '../../domain/feed/rateInput';
import type { FieldErrors } from '../../domain/input/formResult';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { Text } from '../../ui/Text';
import { StepRow } from './StepRow';

interface StepTableProps {
  drafts: readonly StepDraft[];
  scale: RateScale;
  errors: FieldErrors;
  /** Until then, a field that is still empty shows no error. */
  isSubmitted: boolean;
  /** A change moves the focus to the first invalid step, which scrolls it into view. */
  submitCount: number;
  isDisabled: boolean;
  onChange: (drafts: StepDraft[]) => void;
}

export function StepTable({
  drafts,
  scale,
  errors,
  isSubmitted,
  submitCount,
  isDisabled,
  onChange,
}: StepTableProps): ReactNode {
  // Stable callbacks let a keystroke re-render one row instead of 50.
  const replaceStep = useLatestCallback((newDraft: StepDraft) =>
    onChange(drafts.map((draft) => (draft.id === newDraft.id ? newDraft : draft))),
  );
  const deleteStep = useLatestCallback((id: number) =>
    onChange(drafts.filter((draft) => draft.id !== id)),
  );
  const getError = (draft: StepDraft, field: 'minute' | 'rate'): string | undefined =>
    isSubmitted || draft[field] !== '' ? errors[getStepFieldName(draft, field)] : undefined;
  const firstInvalidDraft = drafts.find(
    (draft) => getError(draft, 'minute') ?? getError(draft, 'rate'),
  );
  const invalidInput = useRef<Pick<TextInput, 'focus'>>(null);
  useEffect(() => {
    invalidInput.current?.focus();
  }, [submitCount]);
  const isFull = drafts.length >= MAX_STEP_COUNT;
  return (
    <Card>
      <Text variant="caption" color="secondaryText">
        Each step sets the pump’s rate from its minute until the next step.
      </Text>
      {drafts.map((draft, index) => (
        <StepRow
          key={draft.id}
          {...draft}
          stepNumber={index + 1}
          rateUnit={scale.unit}
          rateHint={formatOtherUnit(draft.rate, scale)}
          invalidInputRef={draft === firstInvalidDraft ? invalidInput : undefined}
          minuteError={getError(draft, 'minute')}
          rateError={getError(draft, 'rate')}
          isDisabled={isDisabled}
          onChange={replaceStep}
          onDelete={deleteStep}
        />
      ))}
      <Button
        variant="secondary"
        label="Add step"
        isDisabled={isDisabled || isFull}
        onPress={() => onChange(appendEmptyStep(drafts))}
      />
      <RestrictionNote
        restriction={isFull ? `A profile holds at most ${MAX_STEP_COUNT} steps.` : null}
      />
    </Card>
  );
}
