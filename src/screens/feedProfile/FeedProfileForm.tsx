import { observer } from 'mobx-react-lite';

import type { FeedStep } from '../../domain/feed/feedProfile';
import { createStepDrafts, parseStepDrafts } from '../../domain/feed/feedProfileForm';
import type { Pump } from '../../domain/parameters/parameter';
import { SectionTitle } from '../../ui/SectionTitle';
import { SaveButton } from '../shared/forms/SaveButton';
import { useForm } from '../shared/forms/useForm';
import { useIsReadOnly, useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { FeedGenerator } from './FeedGenerator';
import { FeedProfileSheet } from './FeedProfileSheet';
import { ProfilePreview } from './ProfilePreview';
import { StepTable } from './StepTable';

interface FeedProfileFormProps {
  pump: Pump;
  savedSteps: FeedStep[];
}

export const FeedProfileForm = observer(function FeedProfileForm({
  pump,
  savedSteps,
}: FeedProfileFormProps) {
  const isReadOnly = useIsReadOnly('operator');
  const restriction = useWriteRestriction('operator');
  const form = useForm({ steps: createStepDrafts(savedSteps) }, ({ steps }) =>
    parseStepDrafts(steps, savedSteps),
  );

  return (
    <>
      <ProfilePreview pump={pump} steps={form.value} savedSteps={savedSteps} />
      <FeedGenerator
        pump={pump}
        isDisabled={isReadOnly}
        onGenerate={(steps) => form.editDraft({ steps: createStepDrafts(steps) })}
      />
      {/* Above the steps, because up to 50 rows follow. */}
      <SaveButton form={form} restriction={restriction} />
      <SectionTitle title="Steps" />
      <StepTable
        drafts={form.draft.steps}
        errors={form.draftErrors}
        isSubmitted={Object.keys(form.errors).length > 0}
        isDisabled={isReadOnly}
        onChange={(steps) => form.editDraft({ steps })}
      />
      {form.submittedValue && (
        <FeedProfileSheet
          pump={pump}
          oldSteps={savedSteps}
          newSteps={form.submittedValue}
          onSaved={form.resetForm}
          onClose={form.cancelSubmit}
        />
      )}
    </>
  );
});
