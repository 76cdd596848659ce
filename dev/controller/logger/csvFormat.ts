import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { Timestamp } from '../../../src/domain/time';

export const HEADER = 'time,parameter,value';
export const HEADER_ROW = `${HEADER}\n`;

/** Values have a fixed width, so that a file's size is known without formatting its rows. */
export const VALUE_WIDTH = 6;

const MAX_DECIMAL_COUNT = VALUE_WIDTH - '0.'.length;

/** The result is ASCII, so its length is its size in bytes. */
export function formatRow(time: Timestamp, key: ParameterKey, value: number | null): string {
  return `${time},${key},${value === null ? '' : formatValue(value)}\n`;
}

/** Never shorter than `VALUE_WIDTH`; longer if the integer part needs it, as in 12345.0. */
function formatValue(value: number): string {
  const excessWidth = value.toFixed(MAX_DECIMAL_COUNT).length - VALUE_WIDTH;
  return value.toFixed(Math.max(MAX_DECIMAL_COUNT - excessWidth, 1));
}
