import type { ReactNode } from 'react';

import { isPump, isPumpKey } from '../../domain/parameters/parameter';
import type { SessionScreenProps } from '../routes';
import { ParameterScreen } from '../shared/layout/ParameterScreen';
import { PumpWizard } from './PumpWizard';
import { TwoPointWizard } from './TwoPointWizard';

export function CalibrationWizardScreen({
  route,
}: SessionScreenProps<'CalibrationWizard'>): ReactNode {
  const { parameterKey: probeKey } = route.params;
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
