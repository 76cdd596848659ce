import { observer } from 'mobx-react-lite';

import type { Alarm } from '../../domain/alarm';
import { formatErrorMessage } from '../../domain/errorMessage';
import { getAlarmSeverity } from '../../domain/severity';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { useSessionStores } from '../shared/storeContexts';
import { useAsyncAction } from '../shared/useAsyncAction';
import { useWriteRestriction } from '../shared/useWriteRestriction';
import { AlarmSummary } from './AlarmSummary';

export const AlarmCard = observer(function AlarmCard({ alarm }: { alarm: Alarm }) {
  const { alarmStore } = useSessionStores();
  const restriction = useWriteRestriction('operator');
  const acknowledgement = useAsyncAction(() => alarmStore.acknowledgeAlarm(alarm.id));
  const isUnacknowledged = alarm.acknowledgedAt === null;
  return (
    <Card severity={isUnacknowledged ? getAlarmSeverity(alarm.type) : undefined}>
      <AlarmSummary alarm={alarm} />
      {isUnacknowledged && (
        <>
          {acknowledgement.error !== null && (
            <ErrorBanner message={formatErrorMessage(acknowledgement.error)} />
          )}
          <Button
            label="Acknowledge"
            isDisabled={restriction !== null || alarmStore.isAcknowledgeDebounced}
            isBusy={acknowledgement.isRunning}
            onPress={acknowledgement.runAction}
          />
          <RestrictionNote restriction={restriction} />
        </>
      )}
    </Card>
  );
});
