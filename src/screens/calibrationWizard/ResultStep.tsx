import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { CalibrationEvaluation } from '../../domain/calibration/calibration';
import {
  compareCalibrations,
  summarizeCalibration,
} from '../../domain/calibration/calibrationFormat';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { Button } from '../../ui/Button';
import { ChangeList } from '../../ui/ChangeList';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { Text } from '../../ui/Text';
import { WizardLayout } from '../../ui/WizardLayout';
import { useSessionNavigation } from '../routes';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { ControlOffNotice } from './ControlOffNotice';
import type { Wizard } from './useWizard';
import { WizardStep } from './WizardStep';

interface ResultStepProps {
  wizard: Wizard;
  evaluation: CalibrationEvaluation;
  /** Helps the user to judge the result. */
  note?: string;
  /** Replaces the way back to the previous step. */
  onRestart?: () => void;
}

export const ResultStep = observer(function ResultStep({
  wizard,
  evaluation: { result, problem },
  note,
  onRestart,
}: ResultStepProps) {
  const navigation = useSessionNavigation();
  const { store } = wizard;
  const saved = store.probe.value?.saved ?? null;
  const [previousPerformedAt] = useState(saved?.performedAt);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Read from the controller's state, so that a save whose response was lost is recognised too.
  if (
    saved &&
    result &&
    saved.performedAt !== previousPerformedAt &&
    summarizeCalibration(saved) === summarizeCalibration(result)
  ) {
    return (
      <WizardLayout
        stepIndex={wizard.stepIndex}
        stepCount={wizard.stepCount}
        title="Calibration saved"
        instruction={summarizeCalibration(saved)}
        actions={<Button label="Done" onPress={() => navigation.goBack()} />}
      >
        <ControlOffNotice probeKey={store.probeKey} />
      </WizardLayout>
    );
  }

  const comparison = result && <ChangeList changes={compareCalibrations(saved, result)} />;
  return (
    <WizardStep
      wizard={wizard}
      title="Result"
      instruction="The previous calibration stays in force until you save."
      nextLabel="Save"
      restriction={problem && 'This result cannot be saved.'}
      onNext={() => setIsSheetOpen(true)}
      canGoBack={!onRestart}
    >
      {comparison}
      {note !== undefined && <Text>{note}</Text>}
      {problem && <ErrorBanner message={problem} />}
      {onRestart && <Button variant="secondary" label="Start again" onPress={onRestart} />}
      {isSheetOpen && result && (
        <ConfirmationSheet
          title={`Save ${PARAMETER_TRAITS[store.probeKey].noun} calibration?`}
          requiredRole="operator"
          restriction={store.restriction}
          onConfirm={() => store.saveResult(result)}
          onClose={() => setIsSheetOpen(false)}
        >
          {comparison}
        </ConfirmationSheet>
      )}
    </WizardStep>
  );
});
