import { reaction } from 'mobx';

import { formatAlarmTitle } from '../../../domain/alarms/alarmFormat';
import type { DeviceStore } from '../../app/DeviceStore';
import type { AlertSources } from './AlertSources';

/** Has the screen reader speak new alarms until `signal` aborts, also with notifications off. */
export function announceNewAlarms(
  { alarmStore, parameterStore }: AlertSources,
  deviceStore: DeviceStore,
  signal: AbortSignal,
): void {
  reaction(
    () => alarmStore.unacknowledgedGroups.map((group) => group.newestAlarm),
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
