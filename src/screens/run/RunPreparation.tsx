import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { ValueChange } from '../../ui/ValueChange';
import { SessionLoadStatus } from '../shared/loading/SessionLoadStatus';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { ChecklistRow } from './ChecklistRow';
import { useChecklist } from './useChecklist';

export const RunPreparation = observer(function RunPreparation() {
  const { runStore } = useSessionStores();
  const restriction = useWriteRestriction('changeRun');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { items, resources } = useChecklist();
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
      <Button
        variant={isReady ? 'primary' : 'secondary'}
        label={isReady ? 'Start run' : 'Start anyway'}
        isDisabled={restriction !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <RestrictionNote restriction={restriction} />
      {isSheetOpen && (
        <ConfirmationSheet
          title="Start a run?"
          warningResources={resources}
          warnings={
            openItemLines.length === 0
              ? []
              : [['Open on the checklist:', ...openItemLines].join('\n')]
          }
          operation={runStore.createStateOperation('running')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ValueChange oldValue="No run" newValue="Running" />
          <Text>The logger starts. Dosed volumes and feed profiles start from zero.</Text>
        </ConfirmationSheet>
      )}
    </>
  );
});
