import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SessionScreen } from '../shared/layout/SessionScreen';
import { LimitMoveOffer } from '../shared/LimitMoveOffer';
import { ClockNotice } from '../shared/session/ClockNotice';
import { AbsenceNotice } from './AbsenceNotice';
import { BenchPanel } from './benchPanel/BenchPanel';
import { ForecastNotice } from './ForecastNotice';
import { RestartNotice } from './RestartNotice';
import { StorageNotice } from './StorageNotice';
import { TileGrid } from './TileGrid';

const MIN_TABLET_SIDE_LENGTH = 600;

export function MainScreen(): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  return (
    <SessionScreen isFullWidth>
      <RestartNotice />
      <ClockNotice />
      <StorageNotice />
      <ForecastNotice />
      <LimitMoveOffer />
      <AbsenceNotice />
      <TileGrid />
      {Math.min(width, height) / fontScale >= MIN_TABLET_SIDE_LENGTH && <BenchPanel />}
    </SessionScreen>
  );
}
