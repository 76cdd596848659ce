import type { ReactNode } from 'react';

import { SessionScreen } from '../shared/SessionScreen';
import { AlertSettings } from './AlertSettings';

export function AppSettingsScreen(): ReactNode {
  return (
    <SessionScreen>
      <AlertSettings />
    </SessionScreen>
  );
}
