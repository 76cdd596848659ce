import { observer } from 'mobx-react-lite';

import { STABILITY_WINDOW_MS } from '../../domain/calibration/stability';
import { SECOND_MS } from '../../domain/time';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { ReadingText } from '../../ui/ReadingText';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { ProbeProcedure } from './probeProcedures';
import { SampleChart } from './SampleChart';
import { MEASURE_INSTRUCTION } from './stepTexts';
import type { Wizard } from './useWizard';
import { WizardStep } from './WizardStep';

const STABLE_TEXT = 'The reading is stable';

interface MeasureStepProps {
  wizard: Wizard;
  title: string;
  procedure: ProbeProcedure;
  onMeasure: (raw: number) => void;
}

export const MeasureStep = observer(function MeasureStep({
  wizard,
  title,
  procedure,
  onMeasure,
}: MeasureStepProps) {
  const { readings } = wizard.store;
  const currentRawReading = readings?.currentRawReading ?? null;
  const steadyMs = readings?.getSteadyDurationMs(procedure.maxDrift) ?? 0;
  const isStable = steadyMs >= STABILITY_WINDOW_MS;
  useAnnouncement(isStable ? STABLE_TEXT : null);

  function acceptReading(): void {
    if (currentRawReading !== null) {
      onMeasure(currentRawReading);
      wizard.goToNextStep();
    }
  }

  return (
    <WizardStep
      wizard={wizard}
      title={title}
      instruction={MEASURE_INSTRUCTION}
      restriction={isStable ? null : 'Available once the reading is stable.'}
      onNext={acceptReading}
      canGoBack
    >
      <Card>
        {currentRawReading === null ? (
          <Text color="secondaryText">
            Waiting for a reading. If none comes while connected, check the probe’s cable.
          </Text>
        ) : (
          <Row>
            <ReadingText
              {...procedure.formatRaw(currentRawReading)}
              variant="largeValue"
              color="text"
            />
            <Text color="secondaryText">{procedure.formatEstimate?.(currentRawReading)}</Text>
          </Row>
        )}
        <SampleChart samples={readings?.samples ?? []} maxDrift={procedure.maxDrift} />
        <ProgressBar percent={(100 * steadyMs) / STABILITY_WINDOW_MS} color="accent" />
        <Text variant="detail" color={isStable ? 'accent' : 'secondaryText'}>
          {isStable
            ? STABLE_TEXT
            : `Steady for ${Math.floor(steadyMs / SECOND_MS)} of ${STABILITY_WINDOW_MS / SECOND_MS} s`}
        </Text>
      </Card>
    </WizardStep>
  );
});
