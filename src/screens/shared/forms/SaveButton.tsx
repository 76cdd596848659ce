import type { ReactNode } from 'react';

import { Button } from '../../../ui/Button';
import { IconLabel } from '../../../ui/IconLabel';
import { RestrictionNote } from '../../../ui/RestrictionNote';
import { SEVERITY_ICONS } from '../../../ui/severityIcons';
import { UnsavedEditsGuard } from './UnsavedEditsGuard';
import type { Form } from './useForm';

interface SaveButtonProps {
  form: Pick<Form<unknown, unknown>, 'hasEdits' | 'errors' | 'submitForm'>;
  restriction: string | null;
}

/** Submits a screen's form, and guards its edits against going back. */
export function SaveButton({ form, restriction }: SaveButtonProps): ReactNode {
  const disabledReason = restriction ?? (form.hasEdits ? null : 'No unsaved changes.');
  return (
    <>
      {Object.keys(form.errors).length > 0 && (
        <IconLabel
          icon={SEVERITY_ICONS.critical}
          label="Correct the marked fields."
          color="critical"
        />
      )}
      <Button label="Save" isDisabled={disabledReason !== null} onPress={form.submitForm} />
      <RestrictionNote restriction={disabledReason} />
      <UnsavedEditsGuard hasUnsavedEdits={form.hasEdits} />
    </>
  );
}
