import { observer } from 'mobx-react-lite';

import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { usePressGuard } from '../../ui/PressGuard';
import { SectionTitle } from '../../ui/SectionTitle';
import { useSessionNavigation } from '../routes';
import { AlertStatusCard } from '../shared/alarms/AlertStatusCard';
import { ClockNotice } from '../shared/session/ClockNotice';
import { useSessionStores } from '../shared/storeContexts';

export const ActiveHeader = observer(function ActiveHeader() {
  const navigation = useSessionNavigation();
  const { alarmStore, connectionStore } = useSessionStores();
  // An acknowledgement moves the next alarm's button under the finger.
  usePressGuard(alarmStore.unacknowledgedGroups.map(({ id }) => id).join());

  return (
    <>
      <ClockNotice />
      <AlertStatusCard onFixSettings={() => navigation.navigate('AppSettings')} />
      <SectionTitle title="Active" />
      {alarmStore.openAlarms.length === 0 && (
        <List>
          <ListRow
            title={
              connectionStore.areAlarmsLive
                ? 'No active alarms'
                : 'Unknown until the controller answers'
            }
          />
        </List>
      )}
    </>
  );
});
