import { calculateFlowMlPerHour } from '../feed/feedProfile';
import { isPump, type Parameter, type ParameterKey } from '../parameters/parameter';
import { formatFlow, formatReading, formatReadingWithUnit } from '../parameters/parameterFormat';
import { getValueFormat } from '../parameters/parameterTraits';
import { formatQuantity } from '../quantity';

/** For each parameter, the others that cause its alarms or that they affect. */
export const RELATED_KEYS: Record<ParameterKey, readonly ParameterKey[]> = {
  temp: ['stirrer', 'substrateA', 'substrateB'],
  stirrer: ['DO', 'foam'],
  pH: ['substrateA', 'substrateB', 'DO', 'stirrer'],
  DO: ['stirrer', 'gasFlow', 'substrateA', 'substrateB'],
  gasFlow: ['DO', 'foam'],
  foam: ['gasFlow', 'stirrer', 'level'],
  level: ['substrateA', 'substrateB', 'foam'],
  substrateA: ['DO', 'pH', 'level'],
  substrateB: ['DO', 'pH', 'level'],
};

/** Formats a pump as its flow, and the stirrer and the gas flow with their maximum. */
export function formatRelatedReading(parameter: Parameter): string {
  const { key, value, max } = parameter;
  if (value !== null && isPump(parameter)) {
    return formatFlow(calculateFlowMlPerHour(value, parameter.maxFlowMlPerHour));
  }
  if (value !== null && (key === 'stirrer' || key === 'gasFlow')) {
    return `${formatReading(parameter).text} of ${formatQuantity(max, getValueFormat(parameter))}`;
  }
  return formatReadingWithUnit(parameter);
}
