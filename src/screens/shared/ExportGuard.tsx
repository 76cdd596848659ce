import type { ReactNode } from 'react';

import { Text } from '../../ui/Text';
import { LeaveGuard } from './forms/LeaveGuard';

export function ExportGuard(): ReactNode {
  return (
    <LeaveGuard isActive title="Cancel the export?" stayLabel="Continue exporting">
      <Text>The export stops when you leave this screen.</Text>
    </LeaveGuard>
  );
}
