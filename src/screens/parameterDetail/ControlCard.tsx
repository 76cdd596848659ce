import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { ControlMode, Parameter } from '../../domain/parameters/parameter';
import {
  getEditableFields,
  type NumericField,
  type ParameterChange,
} from '../../domain/parameters/parameterChange';
import { MODE_LABELS } from '../../domain/parameters/parameterFormat';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { Card } from '../../ui/Card';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { UnsavedEditsGuard } from '../shared/forms/UnsavedEditsGuard';
import { useSessionStores } from '../shared/storeContexts';
import { ParameterChangeSheet } from '../shared/writes/ParameterChangeSheet';
import { useIsReadOnly, useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { NumericFieldEditor } from './NumericFieldEditor';

export const ControlCard = observer(function ControlCard({ parameter }: { parameter: Parameter }) {
  const { parameterWriteStore } = useSessionStores();
  const [drafts, setDrafts] = useState<Partial<Record<NumericField, string>>>({});
  const [proposedChange, setProposedChange] = useState<ParameterChange | null>(null);

  const write = parameterWriteStore.findWrite(parameter.key);
  const isPending = write?.status === 'pending';
  const isReadOnly = useIsReadOnly('operator');
  const restriction =
    useWriteRestriction('operator') ??
    (isPending ? 'Waiting for the controller to confirm.' : null);

  async function sendChange(change: ParameterChange): Promise<void> {
    await parameterWriteStore.sendChange(parameter.key, change);
    void parameterWriteStore.waitForEcho(parameter.key).then((isEchoed) => {
      if (isEchoed) {
        setDrafts({ ...drafts, [change.field]: '' });
      }
    });
  }

  // Sending the reported mode again reverses an unconfirmed change that may still be applied.
  function selectMode(mode: ControlMode): void {
    if (mode !== parameter.mode || write?.change.field === 'mode') {
      setProposedChange({ field: 'mode', value: mode });
    }
  }

  return (
    <Card>
      <SegmentedControl<ControlMode>
        accessibleName="Mode"
        values={PARAMETER_TRAITS[parameter.key].modes}
        labels={MODE_LABELS}
        selectedValue={parameter.mode}
        isDisabled={restriction !== null}
        onSelect={selectMode}
      />
      {getEditableFields(parameter).map((field) => (
        <NumericFieldEditor
          key={field}
          parameter={parameter}
          field={field}
          text={drafts[field] ?? ''}
          isReadOnly={isReadOnly || isPending}
          canApply={restriction === null}
          onChangeText={(text) => setDrafts({ ...drafts, [field]: text })}
          onApply={setProposedChange}
        />
      ))}
      <RestrictionNote restriction={restriction} />
      {proposedChange && (
        <ParameterChangeSheet
          parameter={parameter}
          change={proposedChange}
          onConfirm={() => sendChange(proposedChange)}
          onClose={() => setProposedChange(null)}
        />
      )}
      <UnsavedEditsGuard
        hasUnsavedEdits={!write && getEditableFields(parameter).some((field) => drafts[field])}
      />
    </Card>
  );
});
