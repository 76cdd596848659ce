import type { AlarmDirection } from '../alarms/alarm';
import { type AlarmLimit, findViolatedLimit, isAtSetpoint } from '../alarms/alarmLimit';
import type { Parameter, ParameterKey } from '../parameters/parameter';
import { getMinChartSpan, getValueFormat, PARAMETER_TRAITS } from '../parameters/parameterTraits';
import { isEqualAsFloat32, roundNumber } from '../quantity';

/** One alarm limit following a change of its parameter's setpoint. */
export interface LimitMove {
  key: ParameterKey;
  side: AlarmDirection;
  oldLimit: number;
  newLimit: number;
  setpoint: number;
}

/** Moves the limit on `side` as far as the setpoint moves. Returns null if that limit is disabled. */
export function planLimitMove(
  parameter: Parameter,
  limit: AlarmLimit,
  side: AlarmDirection,
  setpoint: number,
): LimitMove | null {
  if (!limit[`${side}Enabled`]) {
    return null;
  }
  const sign = side === 'low' ? -1 : 1;
  const oldDistance = sign * (limit[side] - parameter.setpoint);
  const distance = oldDistance > 0 ? oldDistance : getMinChartSpan(parameter);
  // A limit at or beyond the end of the sensor's range could never raise an alarm.
  const distanceToRangeEnd =
    side === 'low' ? setpoint : PARAMETER_TRAITS[parameter.key].maxAlarmLimit - setpoint;
  const newLimit =
    setpoint + sign * (distance < distanceToRangeEnd ? distance : distanceToRangeEnd / 2);
  return {
    key: parameter.key,
    side,
    oldLimit: limit[side],
    newLimit: roundNumber(newLimit, getValueFormat(parameter).decimalCount),
    setpoint,
  };
}

export function applyLimitMove(limit: AlarmLimit, { side, newLimit }: LimitMove): AlarmLimit {
  const moved = { ...limit, [side]: newLimit };
  if (moved.low < moved.high) {
    return moved;
  }
  // The controller requires `low < high` even if the other limit is disabled.
  return side === 'low' ? { ...moved, high: 2 * newLimit } : { ...moved, low: 0 };
}

export function isLimitMoveDue(move: LimitMove, parameter: Parameter, limit: AlarmLimit): boolean {
  const isUnchanged = isEqualAsFloat32(
    [move.setpoint, move.oldLimit],
    [parameter.setpoint, limit[move.side]],
  );
  return (
    isUnchanged &&
    parameter.value !== null &&
    isAtSetpoint(parameter, limit) &&
    findViolatedLimit(parameter.value, applyLimitMove(limit, move)) === null
  );
}
