import type { AlarmDirection } from '../alarms/alarm';
import { type AlarmLimit, findReachedLimit, isAtSetpoint } from '../alarms/alarmLimit';
import type { Parameter, ParameterKey } from '../parameters/parameter';
import { getMinChartSpan, getValueFormat } from '../parameters/parameterTraits';
import { isEqualAsFloat32, roundNumber } from '../quantity';

/** One alarm limit following a change of its parameter's setpoint. */
export interface LimitMove {
  key: ParameterKey;
  side: AlarmDirection;
  oldLimit: number;
  newLimit: number;
  setpoint: number;
}

/**
 * Moves each enabled limit as far as the setpoint moves. `pendingMoves` are those that an earlier
 * change of the setpoint has left open.
 */
export function planLimitMoves(
  parameter: Parameter,
  limit: AlarmLimit,
  setpoint: number,
  pendingMoves: readonly LimitMove[],
): LimitMove[] {
  const intendedLimit = {
    ...limit,
    ...Object.fromEntries(pendingMoves.map(({ side, newLimit }) => [side, newLimit])),
  };
  return (['low', 'high'] as const)
    .filter((side) => limit[`${side}Enabled`])
    .map((side) => ({
      key: parameter.key,
      side,
      oldLimit: limit[side],
      newLimit: calculateLimit(
        parameter,
        side,
        setpoint,
        getLimitDistance(parameter, intendedLimit, side),
      ),
      setpoint,
    }))
    .filter(({ oldLimit, newLimit }) => !isEqualAsFloat32(oldLimit, newLimit));
}

function getLimitDistance(parameter: Parameter, limit: AlarmLimit, side: AlarmDirection): number {
  if (findReachedLimit(parameter.setpoint, limit) === null) {
    return Math.abs(limit[side] - parameter.setpoint);
  }
  // The limits belong to an earlier setpoint.
  return limit.lowEnabled && limit.highEnabled
    ? (limit.high - limit.low) / 2
    : getMinChartSpan(parameter);
}

/** A limit at or beyond the end of the vessel's range might never raise an alarm. */
function calculateLimit(
  parameter: Parameter,
  side: AlarmDirection,
  setpoint: number,
  distance: number,
): number {
  const { decimalCount } = getValueFormat(parameter);
  const remainingDistance = side === 'low' ? setpoint - parameter.min : parameter.max - setpoint;
  const halfDistance = roundNumber(remainingDistance / 2, decimalCount);
  const offset = distance < remainingDistance || halfDistance === 0 ? distance : halfDistance;
  return roundNumber(
    Math.max(0, side === 'low' ? setpoint - offset : setpoint + offset),
    decimalCount,
  );
}

export function applyLimitMove(limit: AlarmLimit, { side, newLimit }: LimitMove): AlarmLimit {
  const moved = { ...limit, [side]: newLimit };
  if (moved.low < moved.high) {
    return moved;
  }
  // The controller requires `low < high` even if the other limit is disabled.
  return side === 'low' ? { ...moved, high: 2 * newLimit } : { ...moved, low: 0 };
}

/** Returns false once anyone has changed the setpoint or the limit. */
export function isLimitMovePending(
  move: LimitMove,
  parameter: Parameter,
  limit: AlarmLimit,
): boolean {
  return (
    move.key === parameter.key &&
    limit[`${move.side}Enabled`] &&
    isEqualAsFloat32([move.setpoint, move.oldLimit], [parameter.setpoint, limit[move.side]])
  );
}

export function isLimitMoveDue(
  { side, newLimit }: LimitMove,
  parameter: Parameter,
  limit: AlarmLimit,
): boolean {
  return (
    parameter.value !== null &&
    isAtSetpoint(parameter, limit) &&
    findReachedLimit(parameter.value, { ...limit, [side]: newLimit }) === null
  );
}
