import type { ReactNode } from 'react';

import { TREND_WINDOWS, type TrendWindow } from '../../domain/trend/trendSelection';
import { SegmentedControl } from '../../ui/SegmentedControl';

const WINDOW_LABELS: Record<TrendWindow, string> = {
  '15min': '15 min',
  '1h': '1 h',
  '8h': '8 h',
  '24h': '24 h',
  run: 'Whole run',
};

export function WindowPicker({
  selectedWindow,
  onSelect,
}: {
  selectedWindow: TrendWindow | null;
  onSelect: (trendWindow: TrendWindow) => void;
}): ReactNode {
  return (
    <SegmentedControl
      accessibleName="Time window"
      values={TREND_WINDOWS}
      labels={WINDOW_LABELS}
      selectedValue={selectedWindow}
      onSelect={onSelect}
    />
  );
}
