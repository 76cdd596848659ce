import { observer } from 'mobx-react-lite';

import { listTrendQuantities } from '../../../domain/trend/trendQuantity';
import {
  addKey,
  MAX_SERIES_COUNT,
  removeKey,
  TREND_KEYS,
  type TrendSelection,
} from '../../../domain/trend/trendSelection';
import { Button } from '../../../ui/Button';
import { CheckboxRow } from '../../../ui/CheckboxRow';
import { List } from '../../../ui/List';
import { Sheet } from '../../../ui/Sheet';
import { useSessionStores } from '../storeContexts';

interface ParameterSelectionSheetProps {
  selection: TrendSelection;
  onClose: () => void;
}

export const ParameterSelectionSheet = observer(function ParameterSelectionSheet({
  selection,
  onClose,
}: ParameterSelectionSheetProps) {
  const { parameterStore, trendSelectionStore } = useSessionStores();
  const isFull = selection.keys.length === MAX_SERIES_COUNT;
  const subtitle = isFull
    ? 'The chart holds six. Remove one to add another.'
    : `${selection.keys.length} of ${MAX_SERIES_COUNT} selected`;
  return (
    <Sheet title="Select parameters" subtitle={subtitle} onClose={onClose}>
      <List>
        {listTrendQuantities(TREND_KEYS, parameterStore.descriptors).map(
          ({ key, label, isSampled }) => {
            const isChecked = selection.keys.includes(key);
            return (
              <CheckboxRow
                key={key}
                title={isSampled ? `${label} (samples)` : label}
                isChecked={isChecked}
                restriction={isFull && !isChecked ? 'Chart is full' : null}
                onToggle={() =>
                  trendSelectionStore.saveSelection(
                    isChecked ? removeKey(selection, key) : addKey(selection, key),
                  )
                }
              />
            );
          },
        )}
      </List>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
});
