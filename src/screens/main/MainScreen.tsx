import type { ReactNode } from 'react';

import { SessionScreen } from '../shared/layout/SessionScreen';
import { RestartNotice } from './RestartNotice';
import { StorageNotice } from './StorageNotice';
import { TileGrid } from './TileGrid';

export function MainScreen(): ReactNode {
  return (
    <SessionScreen isFullWidth>
      <RestartNotice />
      <StorageNotice />
      <TileGrid />
    </SessionScreen>
  );
}
