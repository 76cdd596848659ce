import type { Parameter } from '../parameters/parameter';
import { getMinChartSpan } from '../parameters/parameterTraits';
import { roundNumber } from '../quantity';
import type { AlarmDirection } from './alarm';

const MIN_HALVED_OXYGEN_PERCENT = 2;
/** Removes the binary rounding error of a difference such as 5.3 - 5.1. */
const DIFFERENCE_DECIMAL_COUNT = 6;

/** Returns whether `value` is so much further beyond a limit than `baseline` that it needs attention. */
export function hasWorsened(
  parameter: Pick<Parameter, 'key' | 'max'>,
  direction: AlarmDirection,
  baseline: number,
  value: number,
): boolean {
  const hasOxygenHalved =
    parameter.key === 'DO' &&
    direction === 'low' &&
    baseline >= MIN_HALVED_OXYGEN_PERCENT &&
    value <= baseline / 2;
  const difference = direction === 'low' ? baseline - value : value - baseline;
  return (
    hasOxygenHalved ||
    roundNumber(difference, DIFFERENCE_DECIMAL_COUNT) >= getMinChartSpan(parameter)
  );
}
