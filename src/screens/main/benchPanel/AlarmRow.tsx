import { observer } from 'mobx-react-lite';

import type { Alarm } from '../../../domain/alarms/alarm';
import { formatAlarmCause, formatAlarmTitle } from '../../../domain/alarms/alarmFormat';
import { getAlarmSeverity } from '../../../domain/alarms/severity';
import { Banner } from '../../../ui/Banner';
import { GuardedPressable } from '../../../ui/GuardedPressable';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { getRowAccessibleName } from '../../../ui/ListRowContent';
import { PRESSED_STYLE } from '../../../ui/theme';
import { useSessionNavigation } from '../../routes';
import { useSessionStores } from '../../shared/storeContexts';

/** Lower than an `AlarmCard`, so that several alarms fit below the tiles. */
export const AlarmRow = observer(function AlarmRow({ alarm }: { alarm: Alarm }) {
  const navigation = useSessionNavigation();
  const parameter = useSessionStores().parameterStore.findDescriptor(alarm.parameterKey);
  const text = {
    title:
      formatAlarmTitle(alarm, parameter) + (alarm.acknowledgedAt === null ? '' : ' (acknowledged)'),
    detail: formatAlarmCause(alarm, parameter),
  };
  const openDetails = (): void => navigation.navigate('AlarmDetail', { alarm });
  if (alarm.clearedAt !== null) {
    return (
      <List>
        <ListRow {...text} onPress={openDetails} />
      </List>
    );
  }
  return (
    <GuardedPressable
      role="button"
      aria-label={getRowAccessibleName(text)}
      onPress={openDetails}
      style={({ pressed }) => pressed && PRESSED_STYLE}
    >
      <Banner severity={getAlarmSeverity(alarm.type)} {...text} />
    </GuardedPressable>
  );
});
