import Construction from 'lucide-react-native/icons/construction';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/EmptyState';
import { SessionScreen } from '../shared/SessionScreen';

export function UnavailableScreen(): ReactNode {
  return (
    <SessionScreen>
      <EmptyState
        icon={Construction}
        title="Not available in this version"
        detail="Use the controller’s own display for trends."
      />
    </SessionScreen>
  );
}
