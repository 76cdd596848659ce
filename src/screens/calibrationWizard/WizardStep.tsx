import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { formatErrorMessage } from '../../domain/errors/errorMessage';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { Text } from '../../ui/Text';
import { WizardLayout } from '../../ui/WizardLayout';
import { useSessionNavigation } from '../routes';
import { LeaveGuard } from '../shared/forms/LeaveGuard';
import { useSessionStores } from '../shared/storeContexts';
import { useAsyncAction } from '../shared/useAsyncAction';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { ControlOffNotice } from './ControlOffNotice';
import type { Wizard } from './useWizard';

interface WizardStepProps {
  wizard: Wizard;
  title: string;
  instruction: string;
  nextLabel?: string;
  /** Why this step cannot be completed yet. */
  restriction?: string | null;
  onNext: () => Promise<void> | void;
  canGoBack?: boolean;
  children?: ReactNode;
}

export const WizardStep = observer(function WizardStep({
  wizard,
  title,
  instruction,
  nextLabel = 'Next',
  restriction = null,
  onNext,
  canGoBack = false,
  children,
}: WizardStepProps) {
  const navigation = useSessionNavigation();
  const { parameterStore, parameterWriteStore } = useSessionStores();
  const { probeKey } = wizard.store;
  const hasChangedMode =
    parameterStore.findParameter(probeKey)?.mode !== wizard.initialMode ||
    parameterWriteStore.findWrite(probeKey)?.status === 'pending';
  const nextRestriction =
    useWriteRestriction('calibrate') ?? wizard.store.restriction ?? restriction;
  const nextAction = useAsyncAction(async () => onNext());
  const error = nextAction.error ?? wizard.store.readError;
  return (
    <WizardLayout
      stepIndex={wizard.stepIndex}
      stepCount={wizard.stepCount}
      title={title}
      instruction={instruction}
      actions={
        <>
          {error !== null && <ErrorBanner message={formatErrorMessage(error)} />}
          <RestrictionNote restriction={nextRestriction} />
          <Button
            label={nextLabel}
            isDisabled={nextRestriction !== null}
            isBusy={nextAction.isRunning}
            onPress={nextAction.runAction}
          />
          <ButtonRow>
            {canGoBack && (
              <Button variant="secondary" label="Previous step" onPress={wizard.goToPreviousStep} />
            )}
            <Button
              variant="secondary"
              label="Cancel calibration"
              onPress={() => navigation.goBack()}
            />
          </ButtonRow>
          <LeaveGuard
            isActive={wizard.stepIndex > 0 || hasChangedMode}
            title="Cancel the calibration?"
            stayLabel="Continue calibrating"
          >
            {(leaveScreen) => (
              <>
                <Text>This screen will forget its readings.</Text>
                <ControlOffNotice wizard={wizard} onRestore={leaveScreen} />
              </>
            )}
          </LeaveGuard>
        </>
      }
    >
      {children}
    </WizardLayout>
  );
});
