import { autorun } from 'mobx';
import { useEffect, useState } from 'react';

import type { Alarm } from '../../domain/alarms/alarm';
import { useSessionStores } from '../shared/storeContexts';

/** Returns `initialAlarm` with the changes that polls have reported since. */
export function useLatestAlarm(initialAlarm: Alarm): Alarm {
  const { alarmStore } = useSessionStores();
  const [alarm, setAlarm] = useState(initialAlarm);
  useEffect(
    () =>
      autorun(() => {
        const changedAlarm = alarmStore.changedAlarms.find(({ id }) => id === initialAlarm.id);
        if (changedAlarm) {
          setAlarm(changedAlarm);
        }
      }),
    [alarmStore, initialAlarm.id],
  );
  return alarm.id === initialAlarm.id ? alarm : initialAlarm;
}
