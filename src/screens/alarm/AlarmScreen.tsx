import { observer } from 'mobx-react-lite';

import { useSessionNavigation } from '../routes';
import { AlarmCard } from '../shared/alarms/AlarmCard';
import { PagedListScreen } from '../shared/layout/PagedListScreen';
import { useSessionStores } from '../shared/storeContexts';
import { ActiveHeader } from './ActiveHeader';
import { HistoryHeader } from './HistoryHeader';
import { HistoryRow } from './HistoryRow';

export const AlarmScreen = observer(function AlarmScreen() {
  const navigation = useSessionNavigation();
  const { alarmHistoryStore, alarmStore } = useSessionStores();
  const rows = [
    <ActiveHeader key="active" />,
    ...alarmStore.openGroups.map(({ id, leadAlarm: alarm }) => (
      <AlarmCard
        key={id}
        alarm={alarm}
        onOpenDetails={() => navigation.navigate('AlarmDetail', { alarm })}
      />
    )),
    <HistoryHeader key="history" />,
    ...alarmHistoryStore.alarms.map((alarm) => (
      <HistoryRow key={`history/${alarm.id}`} alarm={alarm} />
    )),
  ];
  return <PagedListScreen pages={alarmHistoryStore.pages} rows={rows} />;
});
