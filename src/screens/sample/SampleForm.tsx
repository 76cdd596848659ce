import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { getRunRange, type RunDetail } from '../../domain/run/runRecord';
import { getGrowthKey } from '../../domain/samples/cultureSample';
import {
  createEmptySample,
  createSampleDraft,
  parseSampleDraft,
  SAMPLE_RANGES,
} from '../../domain/samples/sampleForm';
import { listSampleWarnings } from '../../domain/samples/sampleWarnings';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldPair } from '../../ui/FieldPair';
import { NumberField } from '../../ui/NumberField';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { Text } from '../../ui/Text';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { useSessionNavigation } from '../routes';
import { UnsavedEditsGuard } from '../shared/forms/UnsavedEditsGuard';
import { useForm } from '../shared/forms/useForm';
import { useLeaveAfterRender } from '../shared/forms/useLeaveAfterRender';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { useWrite } from '../shared/writes/useWrite';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';

export const SampleForm = observer(function SampleForm({
  run,
  eventId,
}: {
  run: RunDetail;
  eventId: string | undefined;
}) {
  const navigation = useSessionNavigation();
  const { controllerClock, runRecordStore } = useSessionStores();
  const restriction = useWriteRestriction('addEvent');
  const runRange = getRunRange(run, controllerClock.timeMs);
  const original = run.sampleEvents.find(({ id }) => id === eventId);
  const [initialSample] = useState(original?.sample ?? createEmptySample(runRange.toMs));
  const form = useForm(createSampleDraft(initialSample), (draft) =>
    parseSampleDraft(draft, initialSample, runRange),
  );
  const { sendWrite, isSending } = useWrite();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const openSampleTable = useLeaveAfterRender(() =>
    navigation.popTo('RunRecord', { runId: run.id, section: 'samples' }),
  );

  const warnings = form.value ? listSampleWarnings(form.value, run, eventId) : [];
  const [isConfirming, setIsConfirming] = useState(false);

  function finishEditing(): void {
    form.resetForm();
    openSampleTable();
  }

  function saveSample(): void {
    form.submitForm();
    if (warnings.length > 0) {
      setIsConfirming(true);
    } else if (form.value) {
      sendWrite(runRecordStore.createSampleOperation(run, form.value, eventId), finishEditing);
    }
  }

  const bindField = (name: keyof typeof SAMPLE_RANGES): Partial<TextFieldProps> => ({
    unit: SAMPLE_RANGES[name].unit,
    placeholder: 'Optional',
    ...form.bindTextField(name),
  });

  return (
    <>
      <Card>
        {getGrowthKey(run.vesselId) === 'od600' ? (
          <FieldPair>
            <NumberField label="OD600" hint="As measured" {...bindField('od600')} />
            <NumberField
              label="Dilution factor"
              hint="10 for 1 part in 10"
              {...bindField('dilutionFactor')}
            />
          </FieldPair>
        ) : (
          <NumberField label="Cell density" {...bindField('cellDensity')} />
        )}
        <FieldPair>
          <NumberField label="Glucose" {...bindField('glucose')} />
          <NumberField label="Volume removed" {...bindField('volumeMl')} />
        </FieldPair>
      </Card>
      <Card>
        <FieldPair>
          <TextField
            label="Time drawn"
            keyboardType="numbers-and-punctuation"
            {...form.bindTextField('time')}
          />
          <TextField
            label="Date"
            keyboardType="numbers-and-punctuation"
            {...form.bindTextField('date')}
          />
        </FieldPair>
      </Card>
      <Button
        label="Save"
        isDisabled={restriction !== null}
        isBusy={isSending}
        onPress={saveSample}
      />
      {original && (
        <Button
          variant="destructive"
          label="Withdraw sample"
          isDisabled={restriction !== null}
          onPress={() => setIsWithdrawing(true)}
        />
      )}
      <RestrictionNote restriction={restriction} />
      <UnsavedEditsGuard hasUnsavedEdits={form.hasEdits} />
      {isConfirming && form.value && (
        <ConfirmationSheet
          title="Save this sample?"
          warnings={warnings}
          operation={runRecordStore.createSampleOperation(run, form.value, eventId)}
          onApplied={finishEditing}
          onClose={() => setIsConfirming(false)}
        >
          <Text>You can correct or withdraw it later.</Text>
        </ConfirmationSheet>
      )}
      {original && isWithdrawing && (
        <ConfirmationSheet
          title="Withdraw this sample?"
          operation={runRecordStore.createSampleOperation(run, null, eventId)}
          onApplied={finishEditing}
          onClose={() => setIsWithdrawing(false)}
        >
          <Text variant="heading">{original.text}</Text>
          <Text>It stays visible as withdrawn, and no longer counts.</Text>
        </ConfirmationSheet>
      )}
    </>
  );
});
