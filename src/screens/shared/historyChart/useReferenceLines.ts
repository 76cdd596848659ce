import { getValueFormat, isContactSensor } from '../../../domain/parameters/parameterTraits';
import { formatExactNumber } from '../../../domain/quantity';
import type { ReferenceLine } from '../../../ui/chart/chartModel';
import { useSessionStores } from '../storeContexts';

/**
 * Returns the setpoint and the enabled alarm limits of `key`. The calling component must be an
 * observer, and its screen must load the limits.
 */
export function useReferenceLines(key: string | null): ReferenceLine[] {
  const { alarmLimitStore, parameterStore } = useSessionStores();
  const parameter = key === null ? undefined : parameterStore.findParameter(key);

  if (!parameter || isContactSensor(parameter.key)) {
    return [];
  }
  const limit = alarmLimitStore.findLimit(parameter.key);
  const createLine = (kind: ReferenceLine['kind'], name: string, value: number): ReferenceLine => ({
    kind,
    value,
    label: `${name} ${formatExactNumber(value, getValueFormat(parameter).decimalCount)}`,
  });
  return [
    parameter.mode !== 'profile' && createLine('setpoint', 'Setpoint', parameter.setpoint),
    limit?.lowEnabled === true && createLine('limit', 'Low', limit.low),
    limit?.highEnabled === true && createLine('limit', 'High', limit.high),
  ].filter((line) => line !== false);
}
