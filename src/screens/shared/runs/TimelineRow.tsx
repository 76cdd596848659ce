import { observer } from 'mobx-react-lite';

import { formatNumber } from '../../../domain/quantity';
import type { TimelineEntry } from '../../../domain/run/timeline';
import { formatDateTime } from '../../../domain/timeFormat';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { useSessionNavigation } from '../../routes';
import { useSessionStores } from '../storeContexts';

export const TimelineRow = observer(function TimelineRow({
  timeMs,
  title,
  detail,
  statusLabel,
  alarm,
  runHours,
}: TimelineEntry & { runHours: number | null }) {
  const navigation = useSessionNavigation();
  const { startOfTodayMs } = useSessionStores().controllerClock;
  const hourText = runHours === null ? '' : ` · Hour ${formatNumber(runHours, 1)}`;

  return (
    <List>
      <ListRow
        title={title}
        detail={`${formatDateTime(timeMs, startOfTodayMs)}${hourText} · ${detail}`}
        warning={statusLabel}
        onPress={alarm && (() => navigation.navigate('AlarmDetail', { alarm }))}
      />
    </List>
  );
});
