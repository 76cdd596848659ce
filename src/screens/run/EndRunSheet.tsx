import { observer } from 'mobx-react-lite';

import { formatLabels } from '../../domain/parameters/parameterFormat';
import { Text } from '../../ui/Text';
import { ValueChange } from '../../ui/ValueChange';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';

export const EndRunSheet = observer(function EndRunSheet({
  hasUnsentNote,
  onEnded,
  onClose,
}: {
  hasUnsentNote: boolean;
  onEnded: () => void;
  onClose: () => void;
}) {
  const { parameterStore, runStore } = useSessionStores();
  const runningLabels = formatLabels(parameterStore.runningParameters);

  return (
    <ConfirmationSheet
      title="End the run?"
      operation={runStore.createChangeOperation({ state: 'idle' })}
      restriction={runStore.isRunInProgress ? null : 'The run has ended.'}
      warnings={[
        hasUnsentNote ? 'Your note is not added yet, and would not be part of this run.' : null,
      ]}
      onApplied={onEnded}
      onClose={onClose}
    >
      <ValueChange oldValue="Running" newValue="Ended" />
      {runningLabels !== '' && <Text variant="heading">This switches off {runningLabels}.</Text>}
      <Text>The logger stops, and the run cannot be resumed.</Text>
    </ConfirmationSheet>
  );
});
