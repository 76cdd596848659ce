import { observer } from 'mobx-react-lite';

import type { Alarm } from '../../domain/alarms/alarm';
import { describeControlState, listAlarmChecks } from '../../domain/alarms/alarmAdvice';
import type { ParameterKey } from '../../domain/parameters/parameter';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useSessionStores } from '../shared/storeContexts';

export const AlarmAdvice = observer(function AlarmAdvice({
  alarm,
  parameterKey,
}: {
  alarm: Alarm;
  parameterKey: ParameterKey;
}) {
  const { parameterStore } = useSessionStores();
  const parameter = parameterStore.findParameter(parameterKey);
  const controlState =
    parameter && parameterStore.isCurrent(parameter)
      ? describeControlState(alarm, parameter)
      : null;
  const checks = listAlarmChecks(alarm, parameterKey);
  if (controlState === null && checks.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="What to check" />
      <Card>
        <Column>
          {controlState !== null && <Text variant="heading">{controlState}</Text>}
          {checks.map((check) => (
            <Text key={check}>• {check}</Text>
          ))}
        </Column>
      </Card>
    </>
  );
});
