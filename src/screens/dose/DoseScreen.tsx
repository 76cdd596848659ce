import type { ReactNode } from 'react';

import { isPump } from '../../domain/parameters/parameter';
import type { SessionScreenProps } from '../routes';
import { DoseProgress } from '../shared/DoseProgress';
import { ParameterScreen } from '../shared/layout/ParameterScreen';
import { DoseForm } from './DoseForm';

export function DoseScreen({ route }: SessionScreenProps<'Dose'>): ReactNode {
  return (
    <ParameterScreen parameterKey={route.params.parameterKey}>
      {(pump) =>
        isPump(pump) && (
          <>
            <DoseProgress pump={pump} />
            {/* A new dose resets the form, so one whose response was lost cannot be confirmed again. */}
            <DoseForm key={pump.lastDose?.startedAt} pump={pump} />
          </>
        )
      }
    </ParameterScreen>
  );
}
