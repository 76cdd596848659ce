import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { CalibrationEvaluation } from '../../domain/calibration/calibration';
import {
  compareCalibrations,
  summarizeCalibration,
} from '../../domain/calibration/calibrationFormat';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import type { SettingChange } from '../../domain/settings/settingChange';
import { Button } from '../../ui/Button';
import { ChangeList } from '../../ui/ChangeList';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { Text } from '../../ui/Text';
import { WizardLayout } from '../../ui/WizardLayout';
import { useSessionNavigation } from '../routes';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { ControlOffNotice } from './ControlOffNotice';
import { STEP_TEXTS } from './stepTexts';
import type { Wizard } from './useWizard';
import { WizardStep } from './WizardStep';

interface ResultStepProps {
  wizard: Wizard;
  evaluation: CalibrationEvaluation;
  /** Replaces the comparison with the saved calibration. */
  changes?: SettingChange[];
  /** Helps the user to judge the result. */
  note?: string;
  warning?: string | null;
  /** Replaces the way back to the previous step. */
  onRestart?: () => void;
}

export const ResultStep = observer(function ResultStep({
  wizard,
  evaluation: { result, problem },
  changes,
  note,
  warning = null,
  onRestart,
}: ResultStepProps) {
  const navigation = useSessionNavigation();
  const { store } = wizard;
  const { calibrationStore } = useSessionStores();
  const saved = store.probe.value?.calibratedAt ? store.probe.value.saved : null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const isCorrection = result?.type === 'pH1pt';

  if (isSaved && result) {
    return (
      <WizardLayout
        stepIndex={wizard.stepIndex}
        stepCount={wizard.stepCount}
        title={isCorrection ? 'Correction saved' : 'Calibration saved'}
        instruction={summarizeCalibration(result)}
        actions={<Button label="Done" onPress={() => navigation.goBack()} />}
      >
        <ControlOffNotice wizard={wizard} onRestore={() => navigation.goBack()} />
      </WizardLayout>
    );
  }

  const comparison = result && (
    <ChangeList changes={changes ?? compareCalibrations(saved, result)} />
  );
  return (
    <WizardStep
      wizard={wizard}
      {...STEP_TEXTS.result}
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
          title={`Save ${PARAMETER_TRAITS[store.probeKey].noun} ${isCorrection ? 'correction' : 'calibration'}?`}
          restriction={store.restriction}
          warnings={[warning]}
          operation={calibrationStore.createSaveOperation(store.probeKey, result)}
          onApplied={() => setIsSaved(true)}
          onClose={() => setIsSheetOpen(false)}
        >
          {comparison}
        </ConfirmationSheet>
      )}
    </WizardStep>
  );
});
