import { observer } from 'mobx-react-lite';

import { Banner } from '../../ui/Banner';
import { SectionTitle } from '../../ui/SectionTitle';
import type { SessionScreenProps } from '../routes';
import { SessionScreen } from '../shared/SessionScreen';
import { useSessionStores } from '../shared/storeContexts';
import { ControlCard } from './ControlCard';
import { ReadingCard } from './ReadingCard';
import { UnconfirmedWriteBanner } from './UnconfirmedWriteBanner';

export const ParameterDetailScreen = observer(function ParameterDetailScreen({
  route,
}: SessionScreenProps<'ParameterDetail'>) {
  const { parameterStore } = useSessionStores();
  const parameter = parameterStore.findParameter(route.params.parameterKey);
  if (!parameter) {
    return (
      <SessionScreen>
        <Banner severity="warning" title="The controller no longer reports this parameter." />
      </SessionScreen>
    );
  }
  return (
    <SessionScreen>
      <ReadingCard parameter={parameter} />
      <SectionTitle title="Control" />
      <UnconfirmedWriteBanner parameter={parameter} />
      <ControlCard parameter={parameter} />
    </SessionScreen>
  );
});
