import ChartLine from 'lucide-react-native/icons/chart-line';
import { observer } from 'mobx-react-lite';

import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { EmptyState } from '../../ui/EmptyState';
import { CompareButton } from '../shared/historyChart/CompareButton';
import { SelectParametersButton } from '../shared/historyChart/SelectParametersButton';
import { SessionScreen } from '../shared/layout/SessionScreen';
import { ClockNotice } from '../shared/session/ClockNotice';
import { useSessionStores } from '../shared/storeContexts';
import { ChartOptionList } from './ChartOptionList';
import { WindowedChart } from './WindowedChart';

export const TrendScreen = observer(function TrendScreen() {
  const { runStore, trendSelectionStore } = useSessionStores();

  const { selection } = trendSelectionStore;
  if (selection === null) {
    return null;
  }
  const hasRunChart = selection.keys.length > 0 && Boolean(runStore.run?.startedAt);
  return (
    <SessionScreen isFullWidth={selection.keys.length > 0}>
      <ClockNotice />
      {selection.keys.length === 0 ? (
        <EmptyState
          icon={ChartLine}
          title="No parameters selected"
          detail="Compare up to six parameters over time."
        >
          <Button
            label="Show temperature, stirrer, pH and DO"
            onPress={() => trendSelectionStore.saveSelection(trendSelectionStore.nonEmptySelection)}
          />
        </EmptyState>
      ) : (
        <WindowedChart selection={selection} />
      )}
      <ButtonRow>
        <SelectParametersButton selection={selection} />
        {hasRunChart && <CompareButton />}
      </ButtonRow>
      {hasRunChart && <ChartOptionList keys={selection.keys} />}
    </SessionScreen>
  );
});
