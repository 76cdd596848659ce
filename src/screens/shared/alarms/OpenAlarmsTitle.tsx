import { observer } from 'mobx-react-lite';

import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { usePressGuard } from '../../../ui/PressGuard';
import { SectionTitle } from '../../../ui/SectionTitle';
import { useSessionStores } from '../storeContexts';

/** Heads a list of the open alarms' cards, and stands in for an empty one. */
export const OpenAlarmsTitle = observer(function OpenAlarmsTitle({ title }: { title: string }) {
  const { alarmStore, connectionStore } = useSessionStores();
  // An acknowledgement moves the next alarm's button under the finger.
  usePressGuard(alarmStore.unacknowledgedGroups.map(({ id }) => id).join());
  return (
    <>
      <SectionTitle title={title} />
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
