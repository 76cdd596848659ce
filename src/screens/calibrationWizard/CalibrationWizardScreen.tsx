import { type ReactNode, useState } from 'react';

import { isPump, isPumpKey } from '../../domain/parameters/parameter';
import type { SessionScreenProps } from '../routes';
import { ParameterScreen } from '../shared/layout/ParameterScreen';
import { SessionScreen } from '../shared/layout/SessionScreen';
import { useSessionStores } from '../shared/storeContexts';
import { PumpWizard } from './PumpWizard';
import { RunWarning } from './RunWarning';
import { TwoPointWizard } from './TwoPointWizard';

export function CalibrationWizardScreen({
  route,
}: SessionScreenProps<'CalibrationWizard'>): ReactNode {
  const { parameterKey: probeKey } = route.params;
  const { runStore } = useSessionStores();
  const [needsWarning, setNeedsWarning] = useState(runStore.isRunInProgress);
  if (needsWarning && (probeKey === 'pH' || probeKey === 'DO')) {
    return (
      <SessionScreen>
        <RunWarning probeKey={probeKey} onContinue={() => setNeedsWarning(false)} />
      </SessionScreen>
    );
  }

  return (
    <ParameterScreen parameterKey={probeKey}>
      {(parameter) => {
        if (isPumpKey(probeKey)) {
          return isPump(parameter) && <PumpWizard pump={parameter} />;
        }
        return <TwoPointWizard probeKey={probeKey} parameter={parameter} />;
      }}
    </ParameterScreen>
  );
}
