import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { findReachedLimit } from '../../domain/alarms/alarmLimit';
import type { Parameter } from '../../domain/parameters/parameter';
import { getValueFormat } from '../../domain/parameters/parameterTraits';
import { formatExactNumber, formatQuantity } from '../../domain/quantity';
import { applyLimitMove, planLimitMoves } from '../../domain/setup/limitMove';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { useSessionStores } from '../shared/storeContexts';
import { ParameterChangeSheet } from '../shared/writes/ParameterChangeSheet';

interface SetpointSheetProps {
  parameter: Parameter;
  setpoint: number;
  onApplied: () => void;
  onClose: () => void;
}

/** Offers to move an alarm limit that `setpoint` lies beyond. The user has to choose that. */
export const SetpointSheet = observer(function SetpointSheet({
  parameter,
  setpoint,
  onApplied,
  onClose,
}: SetpointSheetProps) {
  const { alarmLimitStore, pendingSetupStore } = useSessionStores();
  const [movesLimit, setMovesLimit] = useState(false);
  const limit = alarmLimitStore.findLimit(parameter.key);
  const side = limit && findReachedLimit(setpoint, limit)?.type;
  const pendingMoves = limit ? pendingSetupStore.listPendingMoves(parameter, limit) : [];
  const moves = limit ? planLimitMoves(parameter, limit, setpoint, pendingMoves) : [];
  const move = limit && moves.find((candidate) => candidate.side === side);
  const format = getValueFormat(parameter);

  function finishChange(): void {
    const remainingMoves = moves.filter((candidate) => !movesLimit || candidate !== move);
    pendingSetupStore.setLimitMoves(
      parameter.key,
      movesLimit || pendingMoves.length > 0 ? remainingMoves : [],
    );
    onApplied();
  }

  const option = move && {
    addition: movesLimit ? { alarmLimit: applyLimitMove(limit, move) } : null,
    element: (
      <>
        <List>
          <CheckboxRow
            title={`Also move the ${move.side} alarm limit from ${formatExactNumber(move.oldLimit, format.decimalCount)} to ${formatQuantity(move.newLimit, format)}`}
            isChecked={movesLimit}
            restriction={null}
            onToggle={() => setMovesLimit(!movesLimit)}
          />
        </List>
        {limit.overshootBand > 0 && (
          <Text color="secondaryText">
            Expect an overshoot warning if the value takes over a minute to arrive.
          </Text>
        )}
      </>
    ),
  };

  return (
    <ParameterChangeSheet
      parameter={parameter}
      change={{ field: 'setpoint', value: setpoint }}
      option={option}
      onApplied={finishChange}
      onClose={onClose}
    />
  );
});
