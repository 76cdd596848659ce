import type { ReactNode } from 'react';

import { PARAMETER_EXPLANATIONS } from '../../domain/parameters/parameterExplanations';
import { MODE_LABELS } from '../../domain/parameters/parameterFormat';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import type { SessionScreenProps } from '../routes';
import { SessionScreen } from '../shared/layout/SessionScreen';

export function AboutParameterScreen({ route }: SessionScreenProps<'AboutParameter'>): ReactNode {
  const { parameterKey } = route.params;
  const { definition, importance, modes } = PARAMETER_EXPLANATIONS[parameterKey];
  return (
    <SessionScreen>
      <SectionTitle title="What it is" />
      <Card>
        <Text>{definition}</Text>
      </Card>
      <SectionTitle title="Why it matters" />
      <Card>
        <Text>{importance}</Text>
      </Card>
      <SectionTitle title="Modes" />
      <Card>
        {PARAMETER_TRAITS[parameterKey].modes.map((mode) => (
          <Column key={mode}>
            <Text variant="label">{MODE_LABELS[mode]}</Text>
            <Text>{modes[mode]}</Text>
          </Column>
        ))}
      </Card>
    </SessionScreen>
  );
}
