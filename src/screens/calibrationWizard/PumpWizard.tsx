import { type ReactNode, useState } from 'react';

import {
  evaluatePumpCalibration,
  MEASURED_VOLUME_RANGE,
} from '../../domain/calibration/pumpCalibration';
import { getDoseDurationMs } from '../../domain/feed/dose';
import { parseQuantity } from '../../domain/input/numberInput';
import { getFactorWarning } from '../../domain/input/plausibility';
import type { Dose, Pump } from '../../domain/parameters/parameter';
import { formatFlow, formatVolume } from '../../domain/parameters/parameterFormat';
import { SECOND_MS } from '../../domain/time';
import { formatExactDuration } from '../../domain/timeFormat';
import { ControlOffStep } from './ControlOffStep';
import { NumberStep } from './NumberStep';
import { PumpRunStep } from './PumpRunStep';
import { requireStepValue } from './requireStepValue';
import { ResultStep } from './ResultStep';
import { STEP_TEXTS } from './stepTexts';
import { useWizard } from './useWizard';

const STEPS = ['controlOff', 'fillTubing', 'timedRun', 'volume', 'result'] as const;

export function PumpWizard({ pump }: { pump: Pump }): ReactNode {
  const { wizard, step } = useWizard(pump.key, STEPS);
  const [measuredDose, setMeasuredDose] = useState<Dose | null>(null);
  const [enteredVolumeMl, setEnteredVolumeMl] = useState<number | null>(null);

  switch (step) {
    case 'controlOff':
      return <ControlOffStep wizard={wizard} parameter={pump} initialReferenceValue={0} />;
    case 'fillTubing':
      return (
        <PumpRunStep
          key={step}
          wizard={wizard}
          pump={pump}
          {...STEP_TEXTS.fillTubing}
          initialDurationSec={30}
        />
      );
    case 'timedRun':
      return (
        <PumpRunStep
          key={step}
          wizard={wizard}
          pump={pump}
          {...STEP_TEXTS.timedRun}
          initialDurationSec={120}
          measurement={{
            dose: measuredDose,
            onChange: (dose) => {
              setMeasuredDose(dose);
              setEnteredVolumeMl(null);
            },
          }}
        />
      );
    case 'volume':
      return (
        <NumberStep
          wizard={wizard}
          {...STEP_TEXTS.readCylinder}
          label="Measured volume"
          initialValue={enteredVolumeMl}
          canGoBack
          unit={MEASURED_VOLUME_RANGE.unit}
          parseText={(text) => parseQuantity(text, MEASURED_VOLUME_RANGE)}
          onSubmit={setEnteredVolumeMl}
        />
      );
    default: {
      const durationSec =
        getDoseDurationMs(requireStepValue(measuredDose, 'measuredDose')) / SECOND_MS;
      const volumeMl = requireStepValue(enteredVolumeMl, 'enteredVolumeMl');
      const evaluation = evaluatePumpCalibration(volumeMl, durationSec);
      return (
        <ResultStep
          wizard={wizard}
          evaluation={evaluation}
          warning={
            evaluation.result &&
            getFactorWarning('flow', pump.maxFlowMlPerHour, evaluation.result.slope, 2)
          }
          note={`From ${formatVolume(volumeMl)} in ${formatExactDuration(durationSec * SECOND_MS)}. The controller now assumes ${formatFlow(pump.maxFlowMlPerHour)}.`}
        />
      );
    }
  }
}
