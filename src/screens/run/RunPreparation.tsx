import { observer } from 'mobx-react-lite';

import { createRunStartDraft, parseRunStartDraft } from '../../domain/run/runForm';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { List } from '../../ui/List';
import { NumberField } from '../../ui/NumberField';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { ValueChange } from '../../ui/ValueChange';
import { useForm } from '../shared/forms/useForm';
import { SessionLoadStatus } from '../shared/loading/SessionLoadStatus';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { ChecklistRow } from './ChecklistRow';
import { useChecklist } from './useChecklist';

export const RunPreparation = observer(function RunPreparation() {
  const { controllerClock, runStore, vesselStore } = useSessionStores();
  const restriction = useWriteRestriction('changeRun');

  const { items, resources } = useChecklist();
  const vessel = vesselStore.currentVessel;
  const form = useForm(createRunStartDraft(vessel, null, controllerClock.timeMs), (draft) =>
    parseRunStartDraft(draft, vessel),
  );
  const openItemLines =
    items?.flatMap(({ title, problem }) => (problem === null ? [] : `• ${title}? ${problem}.`)) ??
    [];
  const isReady = items !== null && openItemLines.length === 0;
  return (
    <>
      <SectionTitle title="Before you start" />
      <SessionLoadStatus
        isIncomplete={items === null}
        error={resources.find(({ error }) => error !== null)?.error ?? null}
        onRetry={() => resources.forEach((resource) => void resource.loadValue())}
      />
      {items && (
        <List>
          {items.map((item) => (
            <ChecklistRow key={item.title} item={item} />
          ))}
        </List>
      )}
      <Card>
        <TextField label="Run name" autoCapitalize="sentences" {...form.bindTextField('name')} />
        <NumberField
          label="Start volume"
          unit="mL"
          hint="Medium plus inoculum"
          {...form.bindTextField('startVolumeMl')}
        />
      </Card>
      <Button
        variant={isReady ? 'primary' : 'secondary'}
        label={isReady ? 'Start run' : 'Start anyway'}
        isDisabled={restriction !== null}
        onPress={form.submitForm}
      />
      <RestrictionNote restriction={restriction} />
      {form.submittedValue && (
        <ConfirmationSheet
          title="Start a run?"
          warningResources={resources}
          warnings={
            openItemLines.length === 0
              ? []
              : [['Open on the checklist:', ...openItemLines].join('\n')]
          }
          operation={runStore.createChangeOperation({ state: 'running', ...form.submittedValue })}
          onClose={form.cancelSubmit}
        >
          <ValueChange oldValue="No run" newValue="Running" />
          <Text>The logger starts. Dosed volumes and feed profiles start from zero.</Text>
        </ConfirmationSheet>
      )}
    </>
  );
});
