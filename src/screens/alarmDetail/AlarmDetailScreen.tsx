import { observer } from 'mobx-react-lite';

import { isParameterKey } from '../../domain/parameters/parameter';
import type { SessionScreenProps } from '../routes';
import { AlarmCard } from '../shared/alarms/AlarmCard';
import { SessionScreen } from '../shared/layout/SessionScreen';
import { useSessionStores } from '../shared/storeContexts';
import { AlarmAdvice } from './AlarmAdvice';
import { AlarmChart } from './AlarmChart';
import { RelatedParameters } from './RelatedParameters';
import { useLatestAlarm } from './useLatestAlarm';

export const AlarmDetailScreen = observer(function AlarmDetailScreen({
  route,
}: SessionScreenProps<'AlarmDetail'>) {
  const { parameterStore } = useSessionStores();
  const alarm = useLatestAlarm(route.params.alarm);
  const { parameterKey } = alarm;
  return (
    <SessionScreen>
      <AlarmCard alarm={alarm} />
      {isParameterKey(parameterKey) && !parameterStore.isAbsent(parameterKey) && (
        <>
          <AlarmAdvice alarm={alarm} parameterKey={parameterKey} />
          <RelatedParameters parameterKey={parameterKey} />
          <AlarmChart alarm={alarm} parameterKey={parameterKey} />
        </>
      )}
    </SessionScreen>
  );
});
