import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import {
  type FeedStep,
  getProfileMinute,
  mergeSteps,
  scaleRemainingSteps,
} from '../../domain/feed/feedProfile';
import { combineFields } from '../../domain/input/formResult';
import { parseQuantity } from '../../domain/input/numberInput';
import type { Pump } from '../../domain/parameters/parameter';
import { Button } from '../../ui/Button';
import { NumberField } from '../../ui/NumberField';
import { useForm } from '../shared/forms/useForm';
import { useSessionStores } from '../shared/storeContexts';
import { FeedProfileSheet } from '../shared/writes/FeedProfileSheet';
import { useIsReadOnly } from '../shared/writes/useWriteRestriction';

const SCALE_RANGE = { min: 1, max: 500, decimalCount: 0, unit: '%' };

/** Replaces the setpoint field while a profile runs, since the setpoint has no effect then. */
export const ProfileScaleEditor = observer(function ProfileScaleEditor({
  pump,
  canApply,
}: {
  pump: Pump;
  canApply: boolean;
}) {
  const steps = useSessionStores().feedStore.profiles.getResource(pump.key).value?.steps;
  const isReadOnly = useIsReadOnly('changeFeed');
  const form = useForm({ percent: '' }, ({ percent }) =>
    combineFields({ percent: parseQuantity(percent, SCALE_RANGE) }),
  );
  // Fixed at Apply, so that a repeated Confirm does not scale steps that are already scaled.
  const [proposal, setProposal] = useState<{ baseSteps: FeedStep[]; newSteps: FeedStep[] } | null>(
    null,
  );

  function proposeSteps(): void {
    form.submitForm();
    if (form.value && steps) {
      setProposal({
        baseSteps: steps,
        newSteps: scaleRemainingSteps(steps, getProfileMinute(pump), form.value.percent / 100),
      });
    }
  }

  return (
    <>
      <NumberField
        label="Scale the remaining steps"
        unit={SCALE_RANGE.unit}
        placeholder="New value"
        hint="80 cuts the feed by a fifth from now on; 120 raises it."
        isDisabled={isReadOnly}
        accessory={<Button label="Apply" isDisabled={!canApply || !steps} onPress={proposeSteps} />}
        {...form.bindTextField('percent')}
      />
      {proposal && steps && (
        <FeedProfileSheet
          pump={pump}
          oldSteps={steps}
          newSteps={mergeSteps(proposal.baseSteps, proposal.newSteps, steps)}
          onSaved={form.resetForm}
          onClose={() => setProposal(null)}
        />
      )}
    </>
  );
});
