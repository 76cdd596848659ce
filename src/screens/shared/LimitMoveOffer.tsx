import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { formatField } from '../../domain/parameters/parameterChange';
import { getValueFormat } from '../../domain/parameters/parameterTraits';
import { formatExactQuantity, formatQuantity } from '../../domain/quantity';
import { applyLimitMove, type LimitMove } from '../../domain/setup/limitMove';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { usePressGuard } from '../../ui/PressGuard';
import { Text } from '../../ui/Text';
import { useReloadWhenLive } from './loading/useReloadWhenLive';
import { useSessionStores } from './storeContexts';
import { AlarmLimitSheet } from './writes/AlarmLimitSheet';
import { useWriteRestriction } from './writes/useWriteRestriction';

/** Offers to move the other alarm limit once a value has reached its new setpoint. */
export const LimitMoveOffer = observer(function LimitMoveOffer() {
  const { alarmLimitStore, parameterStore, pendingSetupStore } = useSessionStores();
  const restriction = useWriteRestriction('changeAlarmLimits');
  const [proposedMove, setProposedMove] = useState<LimitMove | null>(null);
  useReloadWhenLive(pendingSetupStore.hasLimitMoves ? alarmLimitStore.limits : null);
  const move = pendingSetupStore.dueLimitMove;
  const parameter = move && parameterStore.findParameter(move.key);
  const limit = move && alarmLimitStore.findLimit(move.key);
  usePressGuard(move?.key);
  if (!parameter || !limit) {
    return null;
  }
  const format = getValueFormat(parameter);

  return (
    <Card>
      <Text>
        {parameter.label} has reached {formatField(parameter, 'setpoint')}. Its {move.side} alarm
        limit is still {formatExactQuantity(move.oldLimit, format)}.
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label="Keep it"
          onPress={() => pendingSetupStore.removeLimitMove(move)}
        />
        <Button
          label={`Move it to ${formatQuantity(move.newLimit, format)}`}
          isDisabled={restriction !== null}
          onPress={() => setProposedMove(move)}
        />
      </ButtonRow>
      {proposedMove === move && (
        <AlarmLimitSheet
          parameter={parameter}
          savedLimit={limit}
          newLimit={applyLimitMove(limit, move)}
          onApplied={() => pendingSetupStore.removeLimitMove(move)}
          onClose={() => setProposedMove(null)}
        />
      )}
    </Card>
  );
});
