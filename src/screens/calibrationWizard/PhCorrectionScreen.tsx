import type { ReactNode } from 'react';

import { SessionScreen } from '../shared/layout/SessionScreen';
import { PhCorrectionWizard } from './PhCorrectionWizard';

export function PhCorrectionScreen(): ReactNode {
  return (
    <SessionScreen>
      <PhCorrectionWizard />
    </SessionScreen>
  );
}
