import { observer } from 'mobx-react-lite';

import type { Alarm } from '../../domain/alarms/alarm';
import { findAlarmEvidence, listAlarmChecks } from '../../domain/alarms/alarmAdvice';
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
  const evidence =
    parameter && parameterStore.isCurrent(parameter) ? findAlarmEvidence(alarm, parameter) : null;
  const checks = listAlarmChecks(alarm, parameterKey);
  if (evidence === null && checks.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="What to check" />
      <Card>
        <Column>
          {evidence !== null && <Text variant="heading">{evidence}</Text>}
          {checks.map((check) => (
            <Text key={check}>• {check}</Text>
          ))}
        </Column>
      </Card>
    </>
  );
});
