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

            <DoseForm pump={pump} />
          </>
        )
      }
    </ParameterScreen>
  );
}
