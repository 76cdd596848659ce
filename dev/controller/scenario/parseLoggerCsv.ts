import { parse } from 'papaparse';

import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { PARAMETER_KEYS } from '../parameters';
import { formatTimestamp, HOUR_MS } from '../time';

const COLUMN_NAMES = ['time', 'parameter', 'value'];
const TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\d)[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/;
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i;
const MAX_DURATION_HOURS = 3360;

export interface LoggerRow {
  timeMs: number;
  key: ParameterKey;
  /** Null is a sensor fault. */
  value: number | null;
}

/** Reads a log file, also as a spreadsheet saves it. Returns its rows in ascending order of time. */
export function parseLoggerCsv(text: string): LoggerRow[] {
  const options = { skipEmptyLines: 'greedy', transform: (field: string) => field.trim() } as const;
  const [header = [], ...records] = parse<string[]>(text.replaceAll('\r\n', '\n'), options).data;
  const headerNames = header.map((name) => name.toLowerCase());
  const indexes = COLUMN_NAMES.map((name) => headerNames.indexOf(name));
  if (indexes.includes(-1)) {
    throw createRowError(header, `header must have ${COLUMN_NAMES.join(', ')}`);
  }
  if (records.length === 0) {
    throw new Error('CSV file must have a row after its header');
  }
  const malformedRecord = records.find((record) => record.length !== header.length);
  if (malformedRecord) {
    throw createRowError(malformedRecord, `row must have ${header.length} fields`);
  }
  const fieldLists = records.map((record) => indexes.map((index) => record[index] ?? ''));
  // In a file with both, either the comma or the point is a thousands separator.
  const isCommaDecimal = !fieldLists.some(([, , value]) => value?.includes('.'));
  const rows = fieldLists
    .map((fields) => parseRow(fields, isCommaDecimal))
    .sort((first, second) => first.timeMs - second.timeMs);
  assertDurationAllowed(rows);
  return rows;
}

function parseRow(fields: string[], isCommaDecimal: boolean): LoggerRow {
  const [time = '', parameter = '', value = ''] = fields;
  if (!isValidTimestamp(time)) {
    throw createRowError(fields, 'time must be a valid ISO 8601 timestamp with Z or a UTC offset');
  }
  const key = PARAMETER_KEYS.find((name) => name.toLowerCase() === parameter.toLowerCase());
  if (!key) {
    throw createRowError(fields, `parameter must be one of ${PARAMETER_KEYS.join(', ')}`);
  }
  const decimalText = isCommaDecimal ? value.replace(',', '.') : value;
  if (value !== '' && !DECIMAL_PATTERN.test(decimalText)) {
    throw createRowError(fields, 'values must be empty or numbers without a thousands separator');
  }
  return { timeMs: Date.parse(time), key, value: value === '' ? null : Number(decimalText) };
}

function isValidTimestamp(text: string): boolean {
  const date = TIMESTAMP_PATTERN.exec(text)?.[1];
  // `Date.parse` turns 30 February into a day in March.
  return !!date && !isNaN(Date.parse(text)) && formatTimestamp(Date.parse(date)).startsWith(date);
}

function assertDurationAllowed(rows: LoggerRow[]): void {
  const [firstMs = 0, lastMs = 0] = [rows[0]?.timeMs, rows.at(-1)?.timeMs];
  if (lastMs - firstMs > MAX_DURATION_HOURS * HOUR_MS) {
    const range = `${formatTimestamp(firstMs)} to ${formatTimestamp(lastMs)}`;
    throw new Error(`CSV file must cover at most ${MAX_DURATION_HOURS} h, got ${range}`);
  }
}

function createRowError(fields: string[], message: string): Error {
  return new Error(`CSV row ${JSON.stringify(fields)}: ${message}`);
}
