import ChartLine from 'lucide-react-native/icons/chart-line';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { TREND_WINDOWS, type TrendWindow } from '../../domain/trend/trendSelection';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SessionScreen } from '../shared/layout/SessionScreen';
import { ClockNotice } from '../shared/session/ClockNotice';
import { useSessionStores } from '../shared/storeContexts';
import { ParameterSelectionSheet } from './ParameterSelectionSheet';
import { TrendChart } from './TrendChart';

const WINDOW_LABELS: Record<TrendWindow, string> = {
  '15min': '15 min',
  '1h': '1 h',
  '8h': '8 h',
  '24h': '24 h',
  run: 'Whole run',
};

export const TrendScreen = observer(function TrendScreen() {
  const { trendSelectionStore } = useSessionStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { selection } = trendSelectionStore;
  if (selection === null) {
    return null;
  }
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
        <>
          <SegmentedControl
            accessibleName="Time window"
            values={TREND_WINDOWS}
            labels={WINDOW_LABELS}
            selectedValue={selection.window}
            onSelect={(trendWindow) => trendSelectionStore.setWindow(trendWindow)}
          />
          <TrendChart selection={selection} />
        </>
      )}
      <Button variant="secondary" label="Select parameters" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ParameterSelectionSheet selection={selection} onClose={() => setIsSheetOpen(false)} />
      )}
    </SessionScreen>
  );
});
