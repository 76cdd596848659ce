export const NO_BREAK_SPACE = '\u00A0';

/** Further digits of a value from the controller can be rounding noise. */
const FLOAT32_DIGIT_COUNT = 6;

export interface QuantityFormat {
  decimalCount: number;
  /** Empty for a dimensionless quantity, such as pH. */
  unit: string;
}

export interface QuantityRange extends QuantityFormat {
  min: number;
  max: number;
}

export function roundNumber(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

export function formatNumber(value: number, decimalCount: number): string {
  // Rounding first turns -0.04 into "0.0" instead of "-0.0".
  return roundNumber(value, decimalCount).toFixed(decimalCount);
}

/** For settings: adds decimals where `minDecimalCount` would show 0.005 as 0.01. */
export function formatExactNumber(value: number, minDecimalCount: number): string {
  const exactValue = Number(value.toPrecision(FLOAT32_DIGIT_COUNT));
  return roundNumber(exactValue, minDecimalCount) === exactValue
    ? formatNumber(exactValue, minDecimalCount)
    : String(exactValue);
}

export function appendUnit(value: string | number, unit: string): string {
  return unit === '' ? String(value) : `${value}${NO_BREAK_SPACE}${unit}`;
}

export function formatQuantity(value: number, { decimalCount, unit }: QuantityFormat): string {
  return appendUnit(formatNumber(value, decimalCount), unit);
}

export function formatExactQuantity(value: number, { decimalCount, unit }: QuantityFormat): string {
  return appendUnit(formatExactNumber(value, decimalCount), unit);
}

export function formatRange(range: QuantityRange): string {
  return `${formatNumber(range.min, range.decimalCount)} to ${formatQuantity(range.max, range)}`;
}
