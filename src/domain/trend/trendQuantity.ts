import { isParameterKey, type ParameterDescriptor } from '../parameters/parameter';
import { formatReadingWithUnit } from '../parameters/parameterFormat';
import { getMinChartSpan, isContactSensor } from '../parameters/parameterTraits';
import { formatExactQuantity } from '../quantity';
import { SAMPLE_QUANTITIES, type SampleKey } from '../samples/cultureSample';
import type { TrendKey } from './trendSelection';

/** A parameter or a sampled quantity, as a chart needs it. */
export interface TrendQuantity {
  key: TrendKey;
  label: string;
  isSampled: boolean;
  minSpan: number;
  formatValue: (value: number) => string;
}

/** Omits a key that `parameters` lacks. */
export function listTrendQuantities(
  keys: readonly TrendKey[],
  parameters: readonly ParameterDescriptor[],
): TrendQuantity[] {
  return keys.flatMap((key) => {
    if (!isParameterKey(key)) {
      return describeSampledQuantity(key);
    }
    return parameters.filter((parameter) => parameter.key === key).map(describeParameter);
  });
}

function describeParameter(parameter: ParameterDescriptor): TrendQuantity {
  const { key, label } = parameter;
  return {
    key,
    label,
    isSampled: false,
    minSpan: getMinChartSpan(parameter),
    formatValue: (value) =>
      formatReadingWithUnit({
        ...parameter,
        value: isContactSensor(key) ? Math.round(value) : value,
      }),
  };
}

function describeSampledQuantity(key: SampleKey): TrendQuantity {
  const { label, unit } = SAMPLE_QUANTITIES[key];
  return {
    key,
    label,
    isSampled: true,
    minSpan: 1,
    formatValue: (value) => formatExactQuantity(value, { decimalCount: 0, unit }),
  };
}
