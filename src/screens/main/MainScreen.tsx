import type { ReactNode } from 'react';

import { SessionScreen } from '../shared/layout/SessionScreen';
import { LimitMoveOffer } from '../shared/LimitMoveOffer';
import { ClockNotice } from '../shared/session/ClockNotice';
import { AbsenceNotice } from './AbsenceNotice';
import { ForecastNotice } from './ForecastNotice';
import { RestartNotice } from './RestartNotice';
import { StorageNotice } from './StorageNotice';
import { TileGrid } from './TileGrid';

export function MainScreen(): ReactNode {
  return (
    <SessionScreen isFullWidth>
      <RestartNotice />
      <ClockNotice />
      <StorageNotice />
      <ForecastNotice />
      <LimitMoveOffer />
      <AbsenceNotice />
      <TileGrid />
    </SessionScreen>
  );
}
