import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { formatLabels } from '../../domain/parameters/parameterFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { Text } from '../../ui/Text';
import { ValueChange } from '../../ui/ValueChange';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';

export const ActiveRunCard = observer(function ActiveRunCard() {
  const { parameterStore, runStore } = useSessionStores();
  const restriction = useWriteRestriction('changeRun');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const runningLabels = formatLabels(parameterStore.runningParameters);
  return (
    <Card>
      <Text variant="title">{runStore.runSummary}</Text>
      <Button
        variant="destructive"
        label="End run"
        isDisabled={restriction !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <RestrictionNote restriction={restriction} />
      {isSheetOpen && (
        <ConfirmationSheet
          title="End the run?"

          operation={runStore.createStateOperation('idle')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ValueChange oldValue="Running" newValue="Ended" />
          {runningLabels !== '' && (
            <Text variant="heading">This switches off {runningLabels}.</Text>
          )}
          <Text>The logger stops, and the run cannot be resumed.</Text>
        </ConfirmationSheet>
      )}
    </Card>
  );
});
