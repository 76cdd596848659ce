import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { getDoseDurationMs, getDoseRestriction } from '../../domain/feed/dose';
import type { Pump } from '../../domain/parameters/parameter';
import { SECOND_MS } from '../../domain/time';
import { formatExactDuration } from '../../domain/timeFormat';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { DoseProgress } from '../shared/DoseProgress';
import { useSessionStores } from '../shared/storeContexts';
import { PumpRunForm } from './PumpRunForm';
import type { Wizard } from './useWizard';
import { WizardStep } from './WizardStep';

interface PumpRunStepProps {
  wizard: Wizard;
  pump: Pump;
  title: string;
  instruction: string;
  initialDurationSec: number;
  /** Makes exactly one run required. Receives its duration as the controller reports it. */
  onMeasure?: (durationSec: number) => void;
}

export const PumpRunStep = observer(function PumpRunStep({
  wizard,
  pump,
  title,
  instruction,
  initialDurationSec,
  onMeasure,
}: PumpRunStepProps) {
  const controllerTimeMs = useSessionStores().controllerClock.timeMs;
  const [previousDoseStartedAt] = useState(pump.lastDose?.startedAt);
  const measuredDose =
    onMeasure && pump.lastDose?.startedAt !== previousDoseStartedAt ? pump.lastDose : null;
  const runningRestriction = getDoseRestriction(pump, controllerTimeMs);

  function finishStep(): void {
    if (measuredDose) {
      onMeasure?.(getDoseDurationMs(measuredDose) / SECOND_MS);
    }
    wizard.goToNextStep();
  }

  return (
    <WizardStep
      wizard={wizard}
      title={title}
      instruction={instruction}
      restriction={
        runningRestriction ??
        (onMeasure && !measuredDose ? 'Available once the pump has run.' : null)
      }
      onNext={finishStep}
      canGoBack={onMeasure !== undefined}
    >
      <DoseProgress pump={pump} />
      {runningRestriction === null && measuredDose && (
        <List>
          <ListRow
            title="The pump ran for"
            value={formatExactDuration(getDoseDurationMs(measuredDose))}
          />
        </List>
      )}
      {runningRestriction === null && !measuredDose && (
        <PumpRunForm
          pump={pump}
          initialDurationSec={initialDurationSec}
          wizardRestriction={wizard.store.restriction}
        />
      )}
    </WizardStep>
  );
});
