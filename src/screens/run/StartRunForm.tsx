import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { formatVolume } from '../../domain/parameters/parameterFormat';
import type { ChecklistItem } from '../../domain/run/runChecklist';
import {
  createRunStartDraft,
  getStartVolumeWarning,
  parseRunStartDraft,
} from '../../domain/run/runForm';
import type { Resource } from '../../stores/loading/Resource';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { NumberField } from '../../ui/NumberField';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useForm } from '../shared/forms/useForm';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { useIsReadOnly, useWriteRestriction } from '../shared/writes/useWriteRestriction';

interface StartRunFormProps {
  /** Null until `resources` have loaded. */
  items: ChecklistItem[] | null;
  resources: Resource<unknown>[];
}

export const StartRunForm = observer(function StartRunForm({
  items,
  resources,
}: StartRunFormProps) {
  const { controllerClock, pendingSetupStore, runRecordStore, runStore, vesselStore } =
    useSessionStores();
  const restriction = useWriteRestriction('changeRun');
  const isReadOnly = useIsReadOnly('changeRun');
  const vessel = vesselStore.currentVessel;
  const [openedAtMs] = useState(() => controllerClock.timeMs);
  const form = useForm(
    createRunStartDraft(
      vessel,
      pendingSetupStore.preparedRun ?? runRecordStore.latestRun?.value ?? undefined,
      openedAtMs,
    ),
    (draft) => parseRunStartDraft(draft, vessel),
  );
  const openItemLines =
    items?.flatMap(({ title, problem }) => (problem === null ? [] : `• ${title}: ${problem}.`)) ??
    [];
  const isReady = items !== null && openItemLines.length === 0;
  const parameterItems = items?.filter(({ target }) => target.type === 'parameter') ?? [];
  const runStart = form.submittedValue;

  return (
    <>
      <Card>
        <TextField
          label="Run name"
          autoCapitalize="sentences"
          isDisabled={isReadOnly}
          {...form.bindTextField('name')}
        />
        <NumberField
          label="Start volume"
          unit="mL"
          hint="Medium plus inoculum"
          isDisabled={isReadOnly}
          {...form.bindTextField('startVolumeMl')}
        />
        <Button
          variant={isReady ? 'primary' : 'secondary'}
          label={isReady ? 'Start run' : 'Start anyway'}
          isDisabled={restriction !== null}
          onPress={form.submitForm}
        />
        <RestrictionNote restriction={restriction} />
      </Card>
      {runStart && (
        <ConfirmationSheet
          title={`Start ${runStart.name}?`}
          warningResources={resources}
          warnings={[
            openItemLines.length === 0
              ? null
              : ['Open on the checklist:', ...openItemLines].join('\n'),
            getStartVolumeWarning(runStart.startVolumeMl, vessel),
          ]}
          operation={runStore.createChangeOperation({ state: 'running', ...runStart })}
          onClose={form.cancelSubmit}
        >
          <List>
            <ListRow title="Start volume" value={formatVolume(runStart.startVolumeMl)} />
            {parameterItems.map(({ title, detail, notice }) => (
              <ListRow key={title} title={title} value={detail} notice={notice} />
            ))}
          </List>
          <Text>The logger starts. Dosed volumes and feed profiles start from zero.</Text>
        </ConfirmationSheet>
      )}
    </>
  );
});
