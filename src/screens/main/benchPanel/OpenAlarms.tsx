import { observer } from 'mobx-react-lite';

import { Button } from '../../../ui/Button';
import { useSessionNavigation } from '../../routes';
import { OpenAlarmsTitle } from '../../shared/alarms/OpenAlarmsTitle';
import { useSessionStores } from '../../shared/storeContexts';
import { AlarmRow } from './AlarmRow';

const MAX_ROW_COUNT = 3;

export const OpenAlarms = observer(function OpenAlarms() {
  const navigation = useSessionNavigation();
  const { alarmStore } = useSessionStores();
  const hiddenCount = alarmStore.openGroups.length - MAX_ROW_COUNT;
  return (
    <>
      <OpenAlarmsTitle title="Alarms" />
      {alarmStore.openGroups.slice(0, MAX_ROW_COUNT).map(({ id, leadAlarm: alarm }) => (
        <AlarmRow key={id} alarm={alarm} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={`Show ${hiddenCount} more`}
          onPress={() => navigation.navigate('Tabs', { screen: 'ALARM' })}
        />
      )}
    </>
  );
});
