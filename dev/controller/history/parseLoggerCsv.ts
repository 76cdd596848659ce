import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { HEADER } from '../logger/csvFormat';
import { isParameterKey, PARAMETER_KEYS } from '../simulation/parameterModels';

const FIELD_COUNT = 3;
const UTC_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/;
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

export interface LoggerRow {
  timeMs: number;
  key: ParameterKey;
  /** Null is a sensor fault. */
  value: number | null;
}

/** Returns at least one row, in ascending order of time. The logger's format has no quoting. */
export function parseLoggerCsv(text: string): LoggerRow[] {
  const [header = '', ...lines] = text.trimEnd().split(/\r?\n/);
  // `trim` also removes a byte order mark.
  if (header.trim() !== HEADER) {
    throw createLineError(1, `header must be "${HEADER}", got "${header}"`);
  }
  if (lines.length === 0) {
    throw createLineError(2, 'expected a row, got the end of the file');
  }
  return lines
    .map((line, index) => parseRow(line, index + 2))
    .sort((first, second) => first.timeMs - second.timeMs);
}

function parseRow(line: string, lineNumber: number): LoggerRow {
  const fields = line.split(',');
  if (fields.length !== FIELD_COUNT) {
    throw createLineError(lineNumber, `row must have ${FIELD_COUNT} fields, got "${line}"`);
  }

  const [time, key, value] = fields as [string, string, string];
  const timeMs = Date.parse(time);
  if (!UTC_TIMESTAMP_PATTERN.test(time) || Number.isNaN(timeMs)) {
    throw createLineError(lineNumber, `time must be an ISO 8601 timestamp in UTC, got "${time}"`);
  }
  if (!isParameterKey(key)) {
    const knownKeys = PARAMETER_KEYS.join(', ');
    throw createLineError(lineNumber, `parameter must be one of ${knownKeys}, got "${key}"`);
  }
  if (value !== '' && !DECIMAL_PATTERN.test(value)) {
    throw createLineError(lineNumber, `value must be a decimal number or empty, got "${value}"`);
  }
  return { timeMs, key, value: value === '' ? null : Number(value) };
}

function createLineError(lineNumber: number, message: string): Error {
  return new Error(`CSV line ${lineNumber}: ${message}`);
}
