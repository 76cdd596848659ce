import type { ReactNode } from 'react';

import type { SessionScreenProps } from '../routes';
import { ParameterScreen } from '../shared/layout/ParameterScreen';
import { ResourceView } from '../shared/loading/ResourceView';
import { useSessionStores } from '../shared/storeContexts';
import { PidForm } from './PidForm';

export function PidScreen({ route }: SessionScreenProps<'Pid'>): ReactNode {
  const { pidStore } = useSessionStores();
  return (
    <ParameterScreen parameterKey={route.params.parameterKey}>
      {(parameter) => (
        <ResourceView resource={pidStore.settings.getResource(parameter.key)}>
          {(settings) => <PidForm parameter={parameter} savedSettings={settings} />}
        </ResourceView>
      )}
    </ParameterScreen>
  );
}
