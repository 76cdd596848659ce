import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { describeClockOffset, isClockWrong } from '../../../domain/connection/clockOffset';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { Banner } from '../../../ui/Banner';
import { useSessionStores } from '../storeContexts';
import { usePhoneTimeMs } from '../usePhoneTimeMs';

export const ClockNotice = observer(function ClockNotice() {
  const offsetMs = useSessionStores().controllerClock.offsetMinutes * MINUTE_MS;
  return isClockWrong(offsetMs) && <ClockBanner offsetMs={offsetMs} />;
});

/** Separate, because a frozen tab queues each update of the timer. */
function ClockBanner({ offsetMs }: { offsetMs: number }): ReactNode {
  const phoneTimeMs = usePhoneTimeMs(10 * SECOND_MS);
  return <Banner severity="warning" {...describeClockOffset(offsetMs, phoneTimeMs)} />;
}
