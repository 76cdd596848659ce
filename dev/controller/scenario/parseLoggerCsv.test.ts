import { parseLoggerCsv } from './parseLoggerCsv';

const HEADER = 'time,parameter,value';
const TIME = '1970-01-01T00:00:05Z';

test.each([
  ["the logger's format", `${HEADER}\n${TIME},pH,6.98\n`],
  ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${TIME},pH,6.98\r\n`],
  ['mixed line endings', `${HEADER}\r\n${TIME},pH,6.98\n,,\n`],
  ['another letter case', `Time,Parameter,Value\n${TIME},PH,6.98\n`],
  ['quoted fields', `"time","parameter","value"\n"${TIME}","pH","6.98"\n`],
  ['blank rows', `${HEADER}\n\n${TIME},pH,6.98\n,,\n`],
  ['a blank row above the header', `;;\ntime;parameter;value\n${TIME};pH;6,98\n`],
  ['semicolons with decimal commas', `time;parameter;value\n${TIME};pH;6,98\n`],
  ['reordered and additional columns', `value,remark,time,parameter\n6.98,ok,${TIME},pH\n`],
])('parses %s', (_description, text) => {
  expect(parseLoggerCsv(text)).toEqual([{ timeMs: 5000, key: 'pH', value: 6.98 }]);
});

test('parses an empty value as null', () => {
  expect(parseLoggerCsv(`${HEADER}\n${TIME},pH,`)).toMatchObject([{ value: null }]);
});

test('sorts the rows by time', () => {
  const rows = parseLoggerCsv(`${HEADER}\n${TIME},pH,7\n1970-01-01T00:00:01Z,pH,7`);

  expect(rows).toMatchObject([{ timeMs: 1000 }, { timeMs: 5000 }]);
});

test.each([
  ['header must have', `time,pH\n${TIME},7`],
  ['must have a row', HEADER],
  ['row must have 3 fields', `${HEADER}\n${TIME},pH,6,98`],
  ['time must be', `${HEADER}\n01.02.2027 08:00,pH,7`],
  ['time must be', `${HEADER}\n2027-02-30T08:00Z,pH,7`],
  ['at most 3360 h', `${HEADER}\n2027-01-07T08:00Z,pH,7\n2037-01-07T08:01Z,pH,7`],
  ['parameter must be', `${HEADER}\n${TIME},redox,7`],
  ['thousands separator', `${HEADER}\n${TIME},pH,6.98\n${TIME},stirrer,"1,200"`],
])('throws "%s" for %j', (expectedMessage, text) => {
  expect(() => parseLoggerCsv(text)).toThrow(expectedMessage);
});
