import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { Parameter, ParameterKey } from '../../../domain/parameters/parameter';
import { Banner } from '../../../ui/Banner';
import { useSessionStores } from '../storeContexts';
import { SessionScreen } from './SessionScreen';

interface ParameterScreenProps {
  parameterKey: ParameterKey;
  children: (parameter: Parameter) => ReactNode;
}

/** A screen about one parameter, rendered with its latest reported state. */
export const ParameterScreen = observer(function ParameterScreen({
  parameterKey,
  children,
}: ParameterScreenProps) {
  const parameter = useSessionStores().parameterStore.findParameter(parameterKey);
  return (
    <SessionScreen>
      {parameter ? (
        children(parameter)
      ) : (
        <Banner severity="warning" title="The controller does not report this parameter." />
      )}
    </SessionScreen>
  );
});
