import { parse } from 'papaparse';

import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { PARAMETER_KEYS } from '../parameters';

const REQUIRED_COLUMN_NAMES = ['time', 'parameter', 'value'];
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:?\d\d)$/;
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i;

type CsvRecord = Partial<Record<string, string>>;

export interface LoggerRow {
  timeMs: number;
  key: ParameterKey;
  /** Null is a sensor fault. */
  value: number | null;
}

/** Reads a log file, also as a spreadsheet saves it. Returns its rows in ascending order of time. */
export function parseLoggerCsv(text: string): LoggerRow[] {
  const { data, meta } = parse<CsvRecord>(text, {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
    transform: (field) => field.trim(),
  });
  const columnNames = meta.fields ?? [];
  if (!REQUIRED_COLUMN_NAMES.every((name) => columnNames.includes(name))) {
    throw new Error(
      `CSV header must have ${REQUIRED_COLUMN_NAMES.join()}, got "${columnNames.join()}"`,
    );
  }
  if (data.length === 0) {
    throw new Error('CSV file must have a row after its header');
  }
  const malformedRecord = data.find((record) => Object.keys(record).length !== columnNames.length);
  if (malformedRecord) {
    throw createRowError(malformedRecord, `row must have ${columnNames.length} fields`);
  }
  // In a file with both, either the comma or the point is a thousands separator.
  const isCommaDecimal = !data.some(({ value }) => value?.includes('.'));
  return data
    .map((record) => parseRow(record, isCommaDecimal))
    .sort((first, second) => first.timeMs - second.timeMs);
}

function parseRow(record: CsvRecord, isCommaDecimal: boolean): LoggerRow {
  const { time = '', parameter, value = '' } = record;
  const timeMs = Date.parse(time);
  if (!TIMESTAMP_PATTERN.test(time) || Number.isNaN(timeMs)) {
    throw createRowError(record, 'time must be an ISO 8601 timestamp with Z or a UTC offset');
  }
  const key = PARAMETER_KEYS.find((candidate) => candidate === parameter);
  if (!key) {
    throw createRowError(record, `parameter must be one of ${PARAMETER_KEYS.join(', ')}`);
  }
  const decimalText = isCommaDecimal ? value.replace(',', '.') : value;
  if (value !== '' && !DECIMAL_PATTERN.test(decimalText)) {
    throw createRowError(record, 'values must be empty or numbers without a thousands separator');
  }
  return { timeMs, key, value: value === '' ? null : Number(decimalText) };
}

function createRowError(record: CsvRecord, message: string): Error {
  return new Error(`CSV row ${JSON.stringify(record)}: ${message}`);
}
