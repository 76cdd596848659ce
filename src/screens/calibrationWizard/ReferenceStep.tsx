import type { ReactNode } from 'react';

import { parseBufferPh } from '../../domain/calibration/phCalibration';
import { NumberStep } from './NumberStep';
import type { PointInstructions } from './probeProcedures';
import type { Wizard } from './useWizard';
import { WizardStep } from './WizardStep';

const USUAL_BUFFERS = ['4.01', '7.00', '9.21', '10.01'];

interface ReferenceStepProps {
  wizard: Wizard;
  instructions: PointInstructions;
  /** What the user entered on an earlier visit of this step, or null. */
  enteredReferenceValue: number | null;
  /** For the second point, the reference value of the first. */
  firstReferenceValue?: number;
  onStart: (ref: number) => void;
}

/** Has the user bring the probe to a reference, then starts that point's stability window. */
export function ReferenceStep({
  wizard,
  instructions,
  enteredReferenceValue,
  firstReferenceValue,
  onStart,
}: ReferenceStepProps): ReactNode {
  const stepProps = { wizard, title: instructions.title, instruction: instructions.instruction };

  async function startPoint(ref: number): Promise<void> {
    await wizard.store.startStep(ref);
    onStart(ref);
  }

  if (wizard.store.probeKey !== 'pH') {
    return (
      <WizardStep
        {...stepProps}
        onNext={() => startPoint(instructions.ref).then(wizard.goToNextStep)}
      />
    );
  }
  return (
    <NumberStep
      {...stepProps}
      label="Buffer pH"
      initialValue={enteredReferenceValue ?? instructions.ref}
      presets={USUAL_BUFFERS}
      parseText={(text) => parseBufferPh(text, firstReferenceValue)}
      onSubmit={startPoint}
    />
  );
}
