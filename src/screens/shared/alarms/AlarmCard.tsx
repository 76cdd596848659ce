import { observer } from 'mobx-react-lite';

import type { Alarm } from '../../../domain/alarms/alarm';
import { formatAlarmTitle, formatUnacknowledgedCount } from '../../../domain/alarms/alarmFormat';
import { getAlarmSeverity } from '../../../domain/alarms/severity';
import { formatErrorMessage } from '../../../domain/errors/errorMessage';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Card } from '../../../ui/Card';
import { ErrorBanner } from '../../../ui/ErrorBanner';
import { RestrictionNote } from '../../../ui/RestrictionNote';
import { Text } from '../../../ui/Text';
import { useSessionStores } from '../storeContexts';
import { useAsyncAction } from '../useAsyncAction';
import { useWriteRestriction } from '../writes/useWriteRestriction';
import { AlarmSummary } from './AlarmSummary';

interface AlarmCardProps {
  alarm: Alarm;
  /** Omitted on the detail screen. */
  onOpenDetails?: () => void;
}

/** An alarm, which also stands for the earlier unacknowledged ones of its parameter and type. */
export const AlarmCard = observer(function AlarmCard({ alarm, onOpenDetails }: AlarmCardProps) {
  const { alarmStore, parameterStore } = useSessionStores();
  const restriction = useWriteRestriction('operator');
  const coveredAlarms = alarmStore.listCoveredAlarms(alarm);
  const acknowledgement = useAsyncAction(() => alarmStore.acknowledgeAlarm(alarm));
  const isUnacknowledged = coveredAlarms.length > 0;
  const title = formatAlarmTitle(alarm, parameterStore.findDescriptor(alarm.parameterKey));
  return (
    <Card
      severity={
        isUnacknowledged && alarm.clearedAt === null ? getAlarmSeverity(alarm.type) : undefined
      }
    >
      <AlarmSummary alarm={alarm} />
      {coveredAlarms.length > 1 && (
        <Text variant="label">{formatUnacknowledgedCount(coveredAlarms.length)}</Text>
      )}

      {acknowledgement.error !== null && (
        <ErrorBanner message={formatErrorMessage(acknowledgement.error)} />
      )}
      <ButtonRow>
        {onOpenDetails && (
          <Button
            variant="secondary"
            label="Details"
            accessibleHint={title}
            onPress={onOpenDetails}
          />
        )}
        {isUnacknowledged && (
          <Button
            label="Acknowledge"
            accessibleHint={title}
            isDisabled={restriction !== null || alarmStore.isAcknowledgeDebounced}
            isBusy={acknowledgement.isRunning}
            onPress={acknowledgement.runAction}
          />
        )}
      </ButtonRow>
      {isUnacknowledged && <RestrictionNote restriction={restriction} />}
    </Card>
  );
});
