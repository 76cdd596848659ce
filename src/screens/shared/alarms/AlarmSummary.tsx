import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';

import type { Alarm } from '../../../domain/alarms/alarm';
import {
  formatAcknowledgement,
  formatAlarmCause,
  formatAlarmTitle,
} from '../../../domain/alarms/alarmFormat';
import { getAlarmSeverity, SEVERITY_LABELS } from '../../../domain/alarms/severity';
import { formatReadingWithUnit } from '../../../domain/parameters/parameterFormat';
import { formatDateTime, formatDuration } from '../../../domain/timeFormat';
import { Column } from '../../../ui/Column';
import { IconLabel } from '../../../ui/IconLabel';
import { Row } from '../../../ui/Row';
import { SEVERITY_ICONS } from '../../../ui/severityIcons';
import { Text } from '../../../ui/Text';
import { useSessionStores } from '../storeContexts';

export const AlarmSummary = observer(function AlarmSummary({ alarm }: { alarm: Alarm }) {
  const { controllerClock, parameterStore } = useSessionStores();
  const controllerTimeMs = controllerClock.timeMs;
  const parameter = parameterStore.findParameter(alarm.parameterKey);
  const severity = getAlarmSeverity(alarm.type);
  const raisedAtMs = Date.parse(alarm.raisedAt);

  const sentences = [formatAlarmCause(alarm, parameter)];
  if (alarm.clearedAt !== null) {
    sentences.push(`Cleared after ${formatDuration(Date.parse(alarm.clearedAt) - raisedAtMs)}.`);
  }
  if (parameter && parameter.value !== null) {
    sentences.push(
      `${parameterStore.isCurrent(parameter) ? 'Now' : 'Last known'}: ${formatReadingWithUnit(parameter)}.`,
    );
  }

  return (
    <Column>
      <Row>
        {alarm.clearedAt === null ? (
          <IconLabel
            icon={SEVERITY_ICONS[severity]}
            label={SEVERITY_LABELS[severity]}
            color={severity}
          />
        ) : (
          <IconLabel icon={Check} label="Cleared" color="secondaryText" />
        )}
        <Text variant="detail" color="secondaryText">
          {formatDateTime(raisedAtMs, controllerTimeMs)} ·{' '}
          {formatDuration(controllerTimeMs - raisedAtMs)} ago
        </Text>
      </Row>
      <Text role="heading" variant="heading">
        {formatAlarmTitle(alarm, parameter)}
      </Text>
      <Text variant="detail" color="secondaryText">
        {sentences.join(' ')}
      </Text>
      {alarm.acknowledgedAt !== null && (
        <IconLabel
          icon={Check}
          label={formatAcknowledgement(alarm, controllerTimeMs)}
          color="secondaryText"
        />
      )}
    </Column>
  );
});
