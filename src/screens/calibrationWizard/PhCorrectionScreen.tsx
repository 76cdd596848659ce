import type { ReactNode } from 'react';

import { SessionScreen } from '../shared/SessionScreen';
import { PhCorrectionWizard } from './PhCorrectionWizard';

export function PhCorrectionScreen(): ReactNode {
  return (
    <SessionScreen>
      <PhCorrectionWizard />
    </SessionScreen>
  );
}
