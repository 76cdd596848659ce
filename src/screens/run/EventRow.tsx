import { observer } from 'mobx-react-lite';

import type { ControllerEvent } from '../../domain/run/event';
import { formatDateTime } from '../../domain/timeFormat';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { useSessionStores } from '../shared/storeContexts';

export const EventRow = observer(function EventRow({ event }: { event: ControllerEvent }) {
  const { startOfTodayMs } = useSessionStores().controllerClock;
  const author = `${event.type === 'note' ? 'Note by' : 'By'} ${event.userName ?? 'the controller'}`;
  return (
    <List>
      <ListRow
        title={event.text}
        detail={`${formatDateTime(Date.parse(event.createdAt), startOfTodayMs)} · ${author}`}
      />
    </List>
  );
});
