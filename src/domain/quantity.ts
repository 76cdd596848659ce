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

/** Pads at most two decimals, because 500.000 reads as half a million in some regions. */
export function formatRange({ min, max, decimalCount, unit }: QuantityRange): string {
  const formatEnd = (value: number): string =>
    decimalCount > 2 ? String(roundNumber(value, decimalCount)) : formatNumber(value, decimalCount);
  return appendUnit(`${formatEnd(min)} to ${formatEnd(max)}`, unit);
}

/** Compares structurally, and allows for a controller that stores 7.1 as the float32 7.099999904. */
export function isEqualAsFloat32(first: unknown, second: unknown): boolean {
  if (typeof first === 'number' && typeof second === 'number') {
    return Math.abs(first - second) <= Math.abs(first) / 10 ** FLOAT32_DIGIT_COUNT;
  }
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) {
    return first === second;
  }
  const secondValuesByName = new Map(Object.entries(second));
  return (
    Object.keys(first).length === secondValuesByName.size &&
    Object.entries(first).every(([name, value]) =>
      isEqualAsFloat32(value, secondValuesByName.get(name)),
    )
  );
}

/** Formats as "Temperature (°C)". */
export function formatColumnTitle({ label, unit }: { label: string; unit: string }): string {
  return unit === '' ? label : `${label} (${unit})`;
}
