import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import type { Parameter, ParameterKey } from '../../../domain/parameters/parameter';
import { Banner } from '../../../ui/Banner';
import { useSessionStores } from '../storeContexts';
import { SessionScreen } from './SessionScreen';

interface ParameterScreenProps {
  parameterKey: ParameterKey;
  isFullWidth?: boolean;
  children: (parameter: Parameter) => ReactNode;
}

/** A screen about one parameter, rendered with its latest reported state. */
export const ParameterScreen = observer(function ParameterScreen({
  parameterKey,
  isFullWidth,
  children,
}: ParameterScreenProps) {
  const reportedParameter = useSessionStores().parameterStore.findParameter(parameterKey);
  // One unreadable poll must not unmount a form or cancel a calibration.
  const [parameter, setParameter] = useState(reportedParameter);
  if (reportedParameter && reportedParameter !== parameter) {
    setParameter(reportedParameter);
  }
  return (
    <SessionScreen isFullWidth={isFullWidth}>
      {!reportedParameter && (
        <Banner severity="warning" title="The controller does not report this parameter." />
      )}
      {parameter && children(parameter)}
    </SessionScreen>
  );
});
