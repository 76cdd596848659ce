import { observer } from 'mobx-react-lite';

import type { Alarm } from '../../../domain/alarms/alarm';
import { formatAlarmTitle, formatUnacknowledgedCount } from '../../../domain/alarms/alarmFormat';
import { getAlarmSeverity } from '../../../domain/alarms/severity';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Card } from '../../../ui/Card';
import { RestrictionNote } from '../../../ui/RestrictionNote';
import { Text } from '../../../ui/Text';
import { useSessionStores } from '../storeContexts';
import { useWrite } from '../writes/useWrite';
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
  const restriction = useWriteRestriction('acknowledgeAlarm');
  const coveredAlarms = alarmStore.listCoveredAlarms(alarm);
  const { sendWrite, isSending } = useWrite();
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
            isDisabled={restriction !== null}
            isBusy={isSending}
            onPress={() => sendWrite(alarmStore.createAcknowledgeOperation(alarm, title))}
          />
        )}
      </ButtonRow>
      {isUnacknowledged && <RestrictionNote restriction={restriction} />}
    </Card>
  );
});
