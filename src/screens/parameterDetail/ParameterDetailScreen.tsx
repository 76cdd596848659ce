import type { ReactNode } from 'react';

import { List } from '../../ui/List';
import { SectionTitle } from '../../ui/SectionTitle';
import type { SessionScreenProps } from '../routes';
import { ParameterScreen } from '../shared/ParameterScreen';
import { AlarmLimitsRow } from './AlarmLimitsRow';
import { ControlCard } from './ControlCard';
import { ReadingCard } from './ReadingCard';
import { UnconfirmedWriteBanner } from './UnconfirmedWriteBanner';

export function ParameterDetailScreen({ route }: SessionScreenProps<'ParameterDetail'>): ReactNode {
  return (
    <ParameterScreen parameterKey={route.params.parameterKey}>
      {(parameter) => (
        <>
          <ReadingCard parameter={parameter} />
          <SectionTitle title="Control" />
          <UnconfirmedWriteBanner parameter={parameter} />
          <ControlCard parameter={parameter} />
          <SectionTitle title="More" />
          <List>
            <AlarmLimitsRow parameter={parameter} />
          </List>
        </>
      )}
    </ParameterScreen>
  );
}
