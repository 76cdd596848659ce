import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { describeRestart } from '../../domain/run/runFormat';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useSessionStores } from '../shared/storeContexts';

/** Each sign-in resets the dismissal, because the next user has not seen the notice. */
export const RestartNotice = observer(function RestartNotice() {
  const { controllerClock, parameterStore, runStore } = useSessionStores();
  const [isDismissed, setIsDismissed] = useState(false);
  const message = describeRestart(
    runStore,
    parameterStore.parameters,
    controllerClock.startOfTodayMs,
  );
  if (isDismissed || message === null) {
    return null;
  }
  return (
    <Banner severity="warning" {...message}>
      <Button variant="secondary" label="Dismiss" onPress={() => setIsDismissed(true)} />
    </Banner>
  );
});
