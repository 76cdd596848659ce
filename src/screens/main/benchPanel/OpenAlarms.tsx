import { observer } from 'mobx-react-lite';

import { Button } from '../../../ui/Button';
import { useSessionNavigation } from '../../routes';
import { AlarmCard } from '../../shared/alarms/AlarmCard';
import { OpenAlarmsTitle } from '../../shared/alarms/OpenAlarmsTitle';
import { useSessionStores } from '../../shared/storeContexts';

const MAX_CARD_COUNT = 2;

export const OpenAlarms = observer(function OpenAlarms() {
  const navigation = useSessionNavigation();
  const { alarmStore } = useSessionStores();
  const hiddenCount = alarmStore.openGroups.length - MAX_CARD_COUNT;
  return (
    <>
      <OpenAlarmsTitle title="Alarms" />
      {alarmStore.openGroups.slice(0, MAX_CARD_COUNT).map(({ id, leadAlarm: alarm }) => (
        <AlarmCard
          key={id}
          alarm={alarm}
          onOpenDetails={() => navigation.navigate('AlarmDetail', { alarm })}
        />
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
