import { observer } from 'mobx-react-lite';

import { toTimestamp } from '../../domain/time';
import { formatSince } from '../../domain/timeFormat';
import { Text } from '../../ui/Text';
import type { SessionScreenProps } from '../routes';
import { ExtentList } from '../shared/runs/ExtentList';
import { TimelineScreen } from '../shared/runs/TimelineScreen';
import { useSessionStores } from '../shared/storeContexts';

export const AbsenceScreen = observer(function AbsenceScreen({
  route,
}: SessionScreenProps<'Absence'>) {
  const { controllerClock, runStore } = useSessionStores();
  const { fromMs } = route.params;

  return (
    <TimelineScreen
      run={runStore.run}
      from={toTimestamp(fromMs)}
      header={
        <>
          <Text role="heading" variant="title">
            {formatSince(fromMs, controllerClock.startOfTodayMs)}
          </Text>
          <ExtentList fromMs={fromMs} />
        </>
      }
    />
  );
});
