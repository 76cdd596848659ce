import { compareStructural } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';

import { getDoseDurationMs, getDoseRestriction } from '../../domain/feed/dose';
import type { Dose, Pump } from '../../domain/parameters/parameter';
import { formatExactDuration } from '../../domain/timeFormat';
import { ActionRow } from '../../ui/ActionRow';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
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
  /** Makes one run required. The wizard holds it, so that it outlasts this step. */
  measurement?: { dose: Dose | null; onChange: (dose: Dose | null) => void };
}

export const PumpRunStep = observer(function PumpRunStep({
  wizard,
  pump,
  title,
  instruction,
  initialDurationSec,
  measurement,
}: PumpRunStepProps) {
  const controllerTimeMs = useSessionStores().controllerClock.timeMs;
  const [ignoredDoseStartedAt, setIgnoredDoseStartedAt] = useState(pump.lastDose?.startedAt);
  const runningRestriction = getDoseRestriction(pump, controllerTimeMs);
  const measuredDose = measurement?.dose ?? null;
  const newDose =
    runningRestriction === null && pump.lastDose?.startedAt !== ignoredDoseStartedAt
      ? pump.lastDose
      : null;

  // A dose that someone stopped during an outage gets its real end with the next poll.
  useEffect(() => {
    if (newDose && !compareStructural(newDose, measuredDose)) {
      measurement?.onChange(newDose);
    }
  }, [measuredDose, measurement, newDose]);

  function discardRun(): void {
    setIgnoredDoseStartedAt(pump.lastDose?.startedAt);
    measurement?.onChange(null);
  }

  return (
    <WizardStep
      wizard={wizard}
      title={title}
      instruction={instruction}
      restriction={
        runningRestriction ??
        (measurement && !measuredDose ? 'Available once the pump has run.' : null)
      }
      onNext={wizard.goToNextStep}
      canGoBack={measurement !== undefined && runningRestriction === null}
    >
      <DoseProgress pump={pump} />
      {runningRestriction === null && measuredDose && (
        <List>
          <ActionRow
            title="The pump ran for"
            button={<Button variant="secondary" label="Repeat" onPress={discardRun} />}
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
