import { observer } from 'mobx-react-lite';

import type { Alarm } from '../../domain/alarms/alarm';
import {
  formatAcknowledgement,
  formatAlarmDuration,
  formatAlarmTitle,
} from '../../domain/alarms/alarmFormat';
import { formatDateTime } from '../../domain/timeFormat';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { useSessionNavigation } from '../routes';
import { useSessionStores } from '../shared/storeContexts';

/** Observes nothing that changes with each poll, because a hundred of these can be mounted. */
export const HistoryRow = observer(function HistoryRow({ alarm }: { alarm: Alarm }) {
  const navigation = useSessionNavigation();
  const { controllerClock, parameterStore } = useSessionStores();
  const { startOfTodayMs } = controllerClock;
  return (
    <List>
      <ListRow
        title={formatAlarmTitle(alarm, parameterStore.findDescriptor(alarm.parameterKey))}
        value={formatDateTime(Date.parse(alarm.raisedAt), startOfTodayMs)}
        detail={`${formatAlarmDuration(alarm)} · ${formatAcknowledgement(alarm, startOfTodayMs)}`}
        onPress={() => navigation.navigate('AlarmDetail', { alarm })}
      />
    </List>
  );
});
