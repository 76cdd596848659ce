import type { ReactNode } from 'react';

import { isPump } from '../../domain/parameters/parameter';
import type { SessionScreenProps } from '../routes';
import { ParameterScreen } from '../shared/layout/ParameterScreen';
import { ResourceView } from '../shared/loading/ResourceView';
import { useSessionStores } from '../shared/storeContexts';
import { FeedProfileForm } from './FeedProfileForm';

export function FeedProfileScreen({ route }: SessionScreenProps<'FeedProfile'>): ReactNode {
  const { feedStore } = useSessionStores();
  return (
    <ParameterScreen parameterKey={route.params.parameterKey}>
      {(pump) =>
        isPump(pump) && (
          <ResourceView resource={feedStore.profiles.getResource(pump.key)}>
            {({ steps }) => <FeedProfileForm pump={pump} savedSteps={steps} />}
          </ResourceView>
        )
      }
    </ParameterScreen>
  );
}
