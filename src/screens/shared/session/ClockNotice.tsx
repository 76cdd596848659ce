import { observer } from 'mobx-react-lite';

import { describeClockOffset } from '../../../domain/connection/clockOffset';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { Banner } from '../../../ui/Banner';
import { useSessionStores } from '../storeContexts';
import { usePhoneTimeMs } from '../usePhoneTimeMs';

export const ClockNotice = observer(function ClockNotice() {
  const { offsetMinutes } = useSessionStores().controllerClock;
  const message = describeClockOffset(offsetMinutes * MINUTE_MS, usePhoneTimeMs(10 * SECOND_MS));
  return message && <Banner severity="warning" {...message} />;
});
