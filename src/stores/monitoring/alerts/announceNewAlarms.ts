import { reaction } from 'mobx';

import { formatAlarmTitle } from '../../../domain/alarms/alarmFormat';
import type { DeviceStore } from '../../app/DeviceStore';
import type { MonitoredState } from './MonitoredState';

/** Has the screen reader speak new alarms until `signal` aborts, also with notifications off. */
export function announceNewAlarms(
  { alarmStore, parameterStore }: MonitoredState,
  deviceStore: DeviceStore,
  signal: AbortSignal,
): void {
  reaction(
    () => alarmStore.unacknowledgedGroups.map((group) => group.leadAlarm),
    (alarms, previousAlarms) => {
      const titles = alarms
        .filter((alarm) => !previousAlarms.some(({ id }) => id === alarm.id))
        .map((alarm) => formatAlarmTitle(alarm, parameterStore.findParameter(alarm.parameterKey)));
      if (titles.length > 0) {
        deviceStore.announceToScreenReader(`Alarm: ${titles.join(', ')}`);
      }
    },
    { signal },
  );
}
