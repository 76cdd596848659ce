import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { CalibrationPoint } from '../../domain/calibration/calibration';
import { getOxygenZeroWarning } from '../../domain/calibration/oxygenCalibration';
import { parseQuantity } from '../../domain/input/numberInput';
import type { Parameter } from '../../domain/parameters/parameter';
import { ControlOffStep } from './ControlOffStep';
import { MeasureStep } from './MeasureStep';
import { NumberStep } from './NumberStep';
import {
  createProbeProcedure,
  DEFAULT_BUFFER_CELSIUS,
  type TwoPointProbeKey,
} from './probeProcedures';
import { ReferenceStep } from './ReferenceStep';
import { requireStepValue } from './requireStepValue';
import { ResultStep } from './ResultStep';
import { STEP_TEXTS } from './stepTexts';
import { useWizard } from './useWizard';

const PH_STEPS = [
  'controlOff',
  'bufferTemperature',
  'firstReference',
  'firstReading',
  'secondReference',
  'secondReading',
  'result',
] as const;
const STEPS_WITHOUT_BUFFERS = PH_STEPS.filter((step) => step !== 'bufferTemperature');

const BUFFER_TEMPERATURE_RANGE = { min: 0, max: 60, decimalCount: 1, unit: '°C' };

/** A `CalibrationPoint` whose fields are null until their steps are complete. */
interface PointDraft {
  ref: number | null;
  raw: number | null;
}

const UNMEASURED_POINT: PointDraft = { ref: null, raw: null };

export const TwoPointWizard = observer(function TwoPointWizard({
  probeKey,
  parameter,
}: {
  probeKey: TwoPointProbeKey;
  parameter: Parameter;
}) {
  const { wizard, step, goToStep } = useWizard(
    probeKey,
    probeKey === 'pH' ? PH_STEPS : STEPS_WITHOUT_BUFFERS,
  );
  const [bufferCelsius, setBufferCelsius] = useState(DEFAULT_BUFFER_CELSIUS);
  const [firstPoint, setFirstPoint] = useState(UNMEASURED_POINT);
  const [secondPoint, setSecondPoint] = useState(UNMEASURED_POINT);
  const procedure = createProbeProcedure(
    probeKey,
    wizard.store.probe.value?.saved ?? null,
    bufferCelsius,
  );
  const [firstInstructions, secondInstructions] = procedure.points;

  switch (step) {
    case 'controlOff':
      return (
        <ControlOffStep
          wizard={wizard}
          parameter={parameter}
          initialReferenceValue={firstInstructions.ref}
        />
      );
    case 'bufferTemperature':
      return (
        <NumberStep
          wizard={wizard}
          {...STEP_TEXTS.prepareBuffers}
          label="Buffer temperature"
          unit={BUFFER_TEMPERATURE_RANGE.unit}
          initialValue={bufferCelsius}
          parseText={(text) => parseQuantity(text, BUFFER_TEMPERATURE_RANGE)}
          onSubmit={setBufferCelsius}
        />
      );
    case 'firstReference':
      return (
        <ReferenceStep
          wizard={wizard}
          instructions={firstInstructions}
          enteredReferenceValue={firstPoint.ref}
          onStart={(ref) => setFirstPoint({ ...firstPoint, ref })}
        />
      );
    case 'firstReading':
      return (
        <MeasureStep
          wizard={wizard}
          title={firstInstructions.measureTitle}
          procedure={procedure}
          onMeasure={(raw) => setFirstPoint({ ...firstPoint, raw })}
        />
      );
    case 'secondReference':
      return (
        <ReferenceStep
          wizard={wizard}
          instructions={secondInstructions}
          enteredReferenceValue={secondPoint.ref}
          firstReferenceValue={requirePoint(firstPoint).ref}
          onStart={(ref) => setSecondPoint({ ...secondPoint, ref })}
        />
      );
    case 'secondReading':
      return (
        <MeasureStep
          wizard={wizard}
          title={secondInstructions.measureTitle}
          procedure={procedure}
          onMeasure={(raw) => setSecondPoint({ ...secondPoint, raw })}
        />
      );
    default: {
      const evaluation = procedure.evaluatePoints(
        requirePoint(firstPoint),
        requirePoint(secondPoint),
      );
      return (
        <ResultStep
          wizard={wizard}
          evaluation={evaluation}
          warning={evaluation.result && getOxygenZeroWarning(evaluation.result)}
          onRestart={() => goToStep(probeKey === 'pH' ? 'bufferTemperature' : 'firstReference')}
        />
      );
    }
  }
});

function requirePoint({ ref, raw }: PointDraft): CalibrationPoint {
  return { ref: requireStepValue(ref, 'ref'), raw: requireStepValue(raw, 'raw') };
}
