import type { ReactNode } from 'react';

import { combineFields } from '../../domain/input/formResult';
import type { ParseResult } from '../../domain/input/parseResult';
import { Card } from '../../ui/Card';
import { NumberField } from '../../ui/NumberField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useForm } from '../shared/forms/useForm';
import type { Wizard } from './useWizard';
import { WizardStep } from './WizardStep';

interface NumberStepProps {
  wizard: Wizard;
  title: string;
  instruction: string;
  label: string;
  unit?: string;
  /** Null leaves the field empty. */
  initialValue: number | null;
  canGoBack?: boolean;
  /** Usual values, offered for one tap. */
  presets?: readonly string[];
  parseText: (text: string) => ParseResult<number>;
  onSubmit: (value: number) => Promise<void> | void;
}

/** A step that asks for one number. */
export function NumberStep({
  wizard,
  title,
  instruction,
  label,
  unit,
  initialValue,
  canGoBack,
  presets,
  parseText,
  onSubmit,
}: NumberStepProps): ReactNode {
  const initialText =
    initialValue === null
      ? ''
      : (presets?.find((preset) => Number(preset) === initialValue) ?? String(initialValue));
  const form = useForm({ number: initialText }, ({ number }) =>
    combineFields({ number: parseText(number) }),
  );

  async function submitNumber(): Promise<void> {
    form.submitForm();
    if (form.value) {
      await onSubmit(form.value.number);
      wizard.goToNextStep();
    }
  }

  return (
    <WizardStep
      wizard={wizard}
      title={title}
      instruction={instruction}
      canGoBack={canGoBack}
      onNext={submitNumber}
    >
      <Card>
        {presets && (
          <SegmentedControl
            accessibleName="Usual values"
            values={presets}
            labels={Object.fromEntries(presets.map((preset) => [preset, preset]))}
            selectedValue={form.draft.number}
            onSelect={(number) => form.editDraft({ number })}
          />
        )}
        <NumberField label={label} unit={unit} {...form.bindTextField('number')} />
      </Card>
    </WizardStep>
  );
}
