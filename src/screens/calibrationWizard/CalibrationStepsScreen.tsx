import type { ReactNode } from 'react';

import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import type { SessionScreenProps } from '../routes';
import { SessionScreen } from '../shared/layout/SessionScreen';
import { listStepTexts, STEP_TEXTS, type StepText } from './stepTexts';

/** A wizard's instructions to read, without starting a calibration. */
export function CalibrationStepsScreen({
  route,
}: SessionScreenProps<'CalibrationSteps'>): ReactNode {
  const { parameterKey } = route.params;
  return (
    <SessionScreen>
      <StepList steps={listStepTexts(parameterKey)} />
      {parameterKey === 'pH' && (
        <>
          <SectionTitle title="Correct pH during a run" />
          <StepList steps={[STEP_TEXTS.takeSample, STEP_TEXTS.measureSample, STEP_TEXTS.result]} />
        </>
      )}
    </SessionScreen>
  );
}

function StepList({ steps }: { steps: readonly StepText[] }): ReactNode {
  return (
    <Card>
      {steps.map(({ title, instruction }, index) => (
        <Column key={title}>
          <Text variant="label">
            {index + 1}. {title}
          </Text>
          <Text>{instruction}</Text>
        </Column>
      ))}
    </Card>
  );
}
