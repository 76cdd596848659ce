import { observer } from 'mobx-react-lite';

import { summarizeAlarmLimit } from '../../domain/alarms/alarmLimitForm';
import type { Parameter } from '../../domain/parameters/parameter';
import { getValueFormat } from '../../domain/parameters/parameterTraits';
import { formatExactQuantity } from '../../domain/quantity';
import { ListRow } from '../../ui/ListRow';
import { useSessionNavigation } from '../routes';
import { useReloadWhenLive } from '../shared/loading/useReloadWhenLive';
import { useSessionStores } from '../shared/storeContexts';

export const AlarmLimitsRow = observer(function AlarmLimitsRow({
  parameter,
}: {
  parameter: Parameter;
}) {
  const navigation = useSessionNavigation();
  const { alarmLimitStore } = useSessionStores();
  useReloadWhenLive(alarmLimitStore.limits);
  const limit = alarmLimitStore.findLimit(parameter.key);
  const overshootBand = limit?.overshootBand ?? 0;
  return (
    <ListRow
      title="Alarm limits"
      value={limit && summarizeAlarmLimit(limit, parameter)}
      detail={
        overshootBand > 0
          ? `Overshoot beyond ±${formatExactQuantity(overshootBand, getValueFormat(parameter))}`
          : undefined
      }
      onPress={() => navigation.navigate('AlarmLimits', { parameterKey: parameter.key })}
    />
  );
});
