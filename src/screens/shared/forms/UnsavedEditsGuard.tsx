import type { ReactNode } from 'react';

import { Text } from '../../../ui/Text';
import { LeaveGuard } from './LeaveGuard';

export function UnsavedEditsGuard({ hasUnsavedEdits }: { hasUnsavedEdits: boolean }): ReactNode {
  return (
    <LeaveGuard isActive={hasUnsavedEdits} title="Discard your edits?" stayLabel="Keep editing">
      <Text>This screen will forget what you entered.</Text>
    </LeaveGuard>
  );
}
