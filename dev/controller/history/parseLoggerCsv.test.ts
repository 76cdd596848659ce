import { parseLoggerCsv } from './parseLoggerCsv';

function createCsv(...rows: string[]): string {
  return ['time,parameter,value', ...rows, ''].join('\n');
}

test('parses a row', () => {
  const rows = parseLoggerCsv(createCsv('2027-01-15T08:00:00Z,pH,6.98'));

  expect(rows).toEqual([{ timeMs: 1_800_000_000_000, key: 'pH', value: 6.98 }]);
});

test('parses an empty value as null', () => {
  const rows = parseLoggerCsv(createCsv('2027-01-15T08:00:00Z,pH,'));

  expect(rows).toMatchObject([{ value: null }]);
});

test('sorts rows by time', () => {
  const rows = parseLoggerCsv(createCsv('2027-01-15T09:00:00Z,pH,7', '2027-01-15T08:00:00Z,DO,30'));

  expect(rows).toMatchObject([{ key: 'DO' }, { key: 'pH' }]);
});

test('accepts a byte order mark and CRLF line endings', () => {
  const rows = parseLoggerCsv(
    '\uFEFFtime,parameter,value\r\n2027-01-15T08:00:00Z,pH,7\r\n2027-01-15T08:00:00Z,DO,30\r\n',
  );

  expect(rows).toMatchObject([{ value: 7 }, { value: 30 }]);
});

test('refuses another header', () => {
  expect(() => parseLoggerCsv('time;pH\n')).toThrow(
    'CSV line 1: header must be "time,parameter,value", got "time;pH"',
  );
});

test('refuses a file without rows', () => {
  expect(() => parseLoggerCsv(createCsv())).toThrow('CSV line 2: expected a row');
});

test.each([
  ['2027-01-15T08:00:05Z,pH,7,01', 'row must have 3 fields'],
  ['2027-01-15T08:00:05,pH,7', 'time must be an ISO 8601 timestamp in UTC'],
  ['2027-13-15T08:00:05Z,pH,7', 'time must be an ISO 8601 timestamp in UTC'],
  ['2027-01-15T08:00:05Z,redox,7', 'parameter must be one of temp, stirrer'],
  ['2027-01-15T08:00:05Z,pH,NaN', 'value must be a decimal number or empty, got "NaN"'],
])('refuses the row %s with its line number', (row, message) => {
  const csv = createCsv('2027-01-15T08:00:00Z,pH,7', row);

  expect(() => parseLoggerCsv(csv)).toThrow(`CSV line 3: ${message}`);
});
