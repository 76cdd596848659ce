import { observer } from 'mobx-react-lite';

import type { Parameter } from '../../domain/parameters/parameter';
import { formatChange, formatField } from '../../domain/parameters/parameterChange';
import {
  formatOutput,
  formatReading,
  formatUnreadableFields,
  getDisplayedAlarmState,
} from '../../domain/parameters/parameterFormat';
import { isContactSensor } from '../../domain/parameters/parameterTraits';
import { Card } from '../../ui/Card';
import { ParameterReading } from '../../ui/ParameterReading';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useSessionStores } from '../shared/storeContexts';
import { LastHourChart } from './LastHourChart';

export const ReadingCard = observer(function ReadingCard({
  parameter,
  plotHeight,
}: {
  parameter: Parameter;
  plotHeight: number;
}) {
  const { connectionStore, parameterStore, parameterWriteStore } = useSessionStores();
  const write = parameterWriteStore.findWrite(parameter.key);
  return (
    <Card>
      <ParameterReading
        variant="largeValue"
        {...formatReading(parameter)}
        alarmState={getDisplayedAlarmState(parameter)}
        unreadableText={formatUnreadableFields(parameter)}
        isFrozen={parameterStore.isFrozen(parameter)}
        isLive={connectionStore.isLive}
      />
      <Row>
        <Text variant="detail" color="secondaryText">
          {formatTarget(parameter)}
        </Text>
        {write?.status === 'pending' && (
          <Text variant="label" color="accent">
            {formatChange(parameter, write.change)} pending
          </Text>
        )}
        <Text variant="detail" color="secondaryText">
          {formatOutput({ ...parameter, outputLabel: parameter.outputLabel || 'Output' })}
        </Text>
      </Row>
      <LastHourChart parameterKey={parameter.key} plotHeight={plotHeight} />
    </Card>
  );
});

function formatTarget(parameter: Parameter): string {
  if (isContactSensor(parameter.key)) {
    return `Dose time ${formatField(parameter, 'doseTimeSec')}`;
  }
  return parameter.mode === 'profile'
    ? 'Follows the feed profile'
    : `Set ${formatField(parameter, 'setpoint')}`;
}
