import { observer } from 'mobx-react-lite';

import type { Parameter } from '../../../domain/parameters/parameter';
import { FIELD_NOUNS, formatChange, formatField } from '../../../domain/parameters/parameterChange';
import { Button } from '../../../ui/Button';
import { ErrorBanner } from '../../../ui/ErrorBanner';
import { useSessionStores } from '../storeContexts';

export const UnconfirmedWriteBanner = observer(function UnconfirmedWriteBanner({
  parameter,
}: {
  parameter: Parameter;
}) {
  const { parameterWriteStore } = useSessionStores();
  const write = parameterWriteStore.findWrite(parameter.key);
  if (write?.status !== 'unconfirmed') {
    return null;
  }
  const { change } = write;
  const message = {
    title: `The change to ${formatChange(parameter, change)} was not confirmed`,
    detail: `The controller last reported the ${FIELD_NOUNS[change.field]} as ${formatField(parameter, change.field)}. Try again, or check the controller.`,
  };
  return (
    <ErrorBanner message={message}>
      <Button
        variant="secondary"
        label="Dismiss"
        onPress={() => parameterWriteStore.removeWrite(parameter.key)}
      />
    </ErrorBanner>
  );
});
